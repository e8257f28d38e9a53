import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { earlierVersions } from '@/application/journal/versions';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LoadingView } from '@/components/common/LoadingView';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { hasText } from '@/domain/journal/content';
import { excerptOf } from '@/domain/journal/search';
import type { Version } from '@/domain/journal/versions';
import { DELETED_KEPT_DAYS } from '@/domain/recentlyDeleted';
import { formatTime } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useCalendar, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { useEditorState } from '../hooks/useEditorState';
import { OWN_DIRECTION } from '../logic/direction';
import { RowPhotos } from './RowPhotos';

function VersionCard({ version, onRestore }: { version: Version; onRestore?(): void }) {
  const calendar = useCalendar();
  const { keptAt, text, photos } = version;
  const keptOn = dayName(calendar.dayOf(keptAt), useToday());
  const opening = excerptOf(text, []).after;
  const [whole, setWhole] = useState(!opening.endsWith('…'));
  return (
    <Card testID="journal-version" style={styles.card}>
      <Typography kind="label">
        {t('journal.versions.until', { day: keptOn, time: formatTime(keptAt, calendar) })}
      </Typography>
      {photos.length > 0 && <RowPhotos photos={photos.map((name) => ({ name }))} />}
      {hasText(version) && (
        <Typography selectable style={OWN_DIRECTION}>
          {whole ? text : opening}
        </Typography>
      )}
      {!whole && (
        <Button
          variant="plain"
          label={t('journal.versions.readAll')}
          onPress={() => setWhole(true)}
        />
      )}
      {onRestore && (
        <Button
          variant="outline"
          testID="journal-version-restore"
          label={t('journal.versions.restore')}
          onPress={onRestore}
        />
      )}
    </Card>
  );
}

interface Props {
  editor: EntryEditor;
  writable: boolean;
  onClose(): void;
}

export function VersionsDialog({ editor, writable, onClose }: Props) {
  const { clock, notices } = useApp();
  const attempt = useAttempt({ overlap: true });
  const current = useEditorState(editor, ({ content }) => content);
  const { data, error, refetch } = useRead(['journal', 'versions', editor.id, current], (tables) =>
    earlierVersions(tables, editor.id, current, clock.now()),
  );

  function restore(version: Version) {
    onClose();
    void attempt(async () => {
      await editor.restore(version);
      notices.show({ kind: 'info', text: t('journal.versions.restored') });
    });
  }

  return (
    <ModalDialog title={t('journal.versions.title')} onClose={onClose}>
      {(!data || error) && <LoadingView error={error} onRetry={refetch} />}
      {data?.length === 0 && <Typography>{t('journal.versions.none')}</Typography>}
      {data?.map((version) => (
        <VersionCard
          key={version.seq}
          version={version}
          onRestore={writable ? () => restore(version) : undefined}
        />
      ))}
      <Typography kind="caption" tone="muted">
        {t('journal.versions.about', { days: DELETED_KEPT_DAYS })}
      </Typography>
    </ModalDialog>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
