import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupReport } from '@/application/transfer/inspectBackup';
import { Chip, Chips } from '@/components/common/Chip';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import { countRecords } from '@/domain/transfer/backupFormat';
import { formatDay, formatTime } from '@/i18n/format';
import { useCalendar } from '@/screens/shared/hooks/useLiveState';
import { space } from '@/theme';
import { amountsText } from '../../../shared/transfer/backupResultText';

const LISTED = [
  'item',
  'photo',
  'journal',
  'run',
  'category',
  'tag',
  'keep',
  'goal',
  'startingCount',
] as const;

interface Props {
  findings: BackupReport;
  onRestore(options: { bringBack: boolean }): void;
  onDecline(): void;
}

function LostPhotos({ count, first }: BackupReport['lostPhotos']) {
  return (
    <View testID="backup-lost-photos" style={styles.group}>
      <Typography>{t('transfer.found.lostPhotos', { count })}</Typography>
      {first.map(({ file, kind, name, day }) => (
        <Typography key={file} kind="caption" tone="muted">
          {t('transfer.found.lostPhoto', {
            owner: name || t(`transfer.kinds.${kind}`),
            day: formatDay(day),
            file,
          })}
        </Typography>
      ))}
      {count > first.length && (
        <Typography kind="caption" tone="muted">
          {t('transfer.found.moreLostPhotos', { count: count - first.length })}
        </Typography>
      )}
    </View>
  );
}

export function RestoreQuestion({ findings, onRestore, onDecline }: Props) {
  const calendar = useCalendar();
  const [bringBack, setBringBack] = useState(false);
  const { createdAt } = findings;
  const deletedHere = amountsText(findings.deletedHere);
  const deletedThere = amountsText(findings.deletedThere);
  const counts = { ...findings.holds, photo: findings.photos };
  return (
    <ModalDialog
      title={t('transfer.found.title')}
      onClose={onDecline}
      confirm={{ label: t('transfer.found.confirm'), onPress: () => onRestore({ bringBack }) }}
    >
      <View testID="backup-contents" style={styles.group}>
        <Typography tone="muted">
          {t('transfer.found.made', {
            day: formatDay(calendar.dayOf(createdAt)),
            time: formatTime(createdAt, calendar),
          })}
        </Typography>
        {LISTED.filter((kind) => kind === 'item' || counts[kind] > 0).map((kind) => (
          <Typography key={kind} kind="label">
            {t(`transfer.holds.${kind}`, { count: counts[kind] })}
          </Typography>
        ))}
      </View>
      <Typography tone="muted">{t('transfer.found.merge')}</Typography>
      {findings.lostPhotos.count > 0 && <LostPhotos {...findings.lostPhotos} />}
      {(['unknown', 'fromFuture'] as const).map(
        (note) =>
          findings[note] > 0 && (
            <Typography key={note}>
              {t(`transfer.found.${note}`, { count: findings[note] })}
            </Typography>
          ),
      )}
      {findings.rivalRun && <Typography>{t('transfer.found.rivalRun')}</Typography>}
      {deletedThere !== '' && (
        <Typography>{t('transfer.found.deletedThere', { list: deletedThere })}</Typography>
      )}
      {deletedHere !== '' && (
        <View style={styles.group}>
          <Typography>{t('transfer.found.deletedHere', { list: deletedHere })}</Typography>
          <Chips>
            <Chip
              role="checkbox"
              testID="backup-bring-back"
              icon={bringBack ? undefined : 'square-outline'}
              label={t('transfer.found.bringBack', { count: countRecords(findings.deletedHere) })}
              selected={bringBack}
              onPress={() => setBringBack(!bringBack)}
            />
          </Chips>
        </View>
      )}
    </ModalDialog>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
