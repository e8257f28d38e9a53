import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import {
  type JournalExported,
  PHOTO_SIZES,
  type PhotoSize,
  suggestedPhotoSize,
} from '@/application/journalExport/journalExport';
import { ALL_DAYS, countPhotos, type DayRange } from '@/application/journalExport/writeJournal';
import type { TaskStatus } from '@/application/transfer/task';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChoiceField } from '@/components/common/ChoiceField';
import { Heading } from '@/components/common/Heading';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { checkDayRange } from '@/domain/dayRangeForm';
import { problemText } from '@/i18n/phrases';
import { space } from '@/theme';
import { DayField } from '../../shared/fields/DayField';
import { useFeatures } from '../../shared/hooks/useApp';
import { useStoreValue, useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { useUnloadWarning } from '../../shared/hooks/useUnloadWarning';
import { Screen } from '../../shared/Screen';
import { TaskReport } from '../../shared/transfer/TaskReport';
import { journalPages } from './journalPages';

function describe(status: TaskStatus<JournalExported>) {
  if (status.phase !== 'exported') return undefined;
  const { fileName, entries, missingPhotos } = status;
  const made = t('journalExport.done', {
    fileName,
    entries: t('journalExport.entries', { count: entries }),
  });
  return missingPhotos ? `${made} ${t('journalExport.missing', { count: missingPhotos })}` : made;
}

export function JournalExportScreen({ route }: StaticScreenProps<{ dates?: boolean } | undefined>) {
  const { journalExport, journal } = useFeatures();
  const today = useToday();
  const [between, setBetween] = useState(!!route.params?.dates);
  const [typed, setTyped] = useState<Partial<DayRange>>({});
  const [photoSize, setPhotoSize] = useState<PhotoSize>();
  const phase = useStoreValue(journalExport.task.status, (status) => status.phase);
  const [working, exported] = [phase === 'working', phase === 'exported'];
  useUnloadWarning(working);
  useEffect(() => journalExport.task.clear, [journalExport]);
  const scroll = useRef<ScrollView>(null);
  const drafts = useStoreValue(journal.held, (held) => held.drafts.length);
  const { data: all } = useRead(['journalOutline'], (tables) =>
    tables.journal.outline(ALL_DAYS.from, ALL_DAYS.to),
  );

  const range = between ? { from: all?.[0]?.day ?? today, to: today, ...typed } : undefined;
  const checked = range && checkDayRange(range);
  const problems = checked && !checked.ok ? checked.problems : undefined;
  const { from, to } = range ?? ALL_DAYS;
  const chosen = (!problems && all?.filter(({ day }) => day >= from && day <= to)) || [];
  const photos = countPhotos(chosen);
  const counts = [
    t('journalExport.entries', { count: chosen.length }),
    ...(photos > 0 ? [t('journalExport.photos', { count: photos })] : []),
  ].join(' · ');
  const nothing = t(range ? 'journalExport.nothing' : 'journalExport.empty');

  function exportChosen() {
    scroll.current?.scrollTo({ y: 0 });
    void journalExport.run(journalPages, { range, photoSize });
  }

  const footer = (
    <Button
      testID="journal-export-run"
      icon="share-outline"
      variant={exported ? 'outline' : 'primary'}
      label={t(exported ? 'journalExport.another' : 'journalExport.confirm')}
      disabled={working || chosen.length === 0}
      onPress={exportChosen}
    />
  );

  return (
    <Screen title={t('journalExport.title')} footer={footer} scrollRef={scroll}>
      <Card style={exported && styles.result}>
        {exported && (
          <>
            <Icon name="checkmark-circle" size={44} tone="success" />
            <Typography kind="title">{t('journalExport.ready')}</Typography>
          </>
        )}
        <TaskReport task={journalExport.task} describe={describe} testID="journal-export-result" />
        <Typography tone="muted">{t('journalExport.about')}</Typography>
      </Card>
      {exported && <Heading title={t('journalExport.another')} />}
      <Card style={styles.form}>
        <ChoiceField
          label={t('journalExport.which')}
          choices={[
            { value: false, label: t('journalExport.all') },
            { value: true, label: t('journalExport.between') },
          ]}
          value={between}
          onChange={setBetween}
        />
        {range &&
          (['from', 'to'] as const).map((end) => (
            <DayField
              key={end}
              testID={`journal-export-${end}`}
              label={t(`journalExport.${end}`)}
              value={range[end]}
              max={today}
              error={problemText(problems?.[end])}
              onChange={(day) => setTyped({ ...typed, [end]: day })}
            />
          ))}
        {all && !problems && (
          <Typography kind="captionStrong" testID="journal-export-count" aria-live="polite">
            {chosen.length > 0 ? counts : nothing}
          </Typography>
        )}
        {photos > 0 && (
          <ChoiceField
            label={t('journalExport.photoSize')}
            hint={t('journalExport.sizeHint')}
            choices={PHOTO_SIZES.map((value) => ({
              value,
              label: t(`journalExport.sizes.${value}`),
            }))}
            value={photoSize ?? suggestedPhotoSize(photos)}
            onChange={setPhotoSize}
          />
        )}
      </Card>
      {drafts > 0 && (
        <Typography kind="captionStrong" tone="danger">
          {t('journalExport.draftsLeftOut', { count: drafts })}
        </Typography>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: space.xl },
  form: { gap: space.lg },
});
