import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Findings } from '@/application/transfer/inspectBackup';
import { Chip, Chips } from '@/components/common/Chip';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';
import { RECORD_KINDS } from '@/domain/records';
import { countRecords } from '@/domain/transfer/backupFormat';
import { formatDay, formatTime } from '@/i18n/format';
import { useApp } from '@/screens/shared/hooks/useApp';
import { space } from '@/theme';

const LISTED = ['item', 'photo', 'journal', 'run', 'category', 'tag', 'keep', 'goal'] as const;

interface Props {
  findings: Findings;
  onRestore(options: { bringBack: boolean }): void;
  onDecline(): void;
}

export function RestoreQuestion({ findings, onRestore, onDecline }: Props) {
  const { t } = useTranslation();
  const { calendar } = useApp();
  const [bringBack, setBringBack] = useState(false);
  const { createdAt } = findings;
  const listOf = (amounts: Findings['holds']) =>
    RECORD_KINDS.filter((kind) => amounts[kind] > 0)
      .map((kind) => t(`transfer.holds.${kind}`, { count: amounts[kind] }))
      .join(', ');
  const deletedHere = listOf(findings.deletedHere);
  const deletedThere = listOf(findings.deletedThere);
  const counts = { ...findings.holds, photo: findings.photos };
  return (
    <Sheet
      title={t('transfer.found.title')}
      onClose={onDecline}
      confirm={{ label: t('transfer.found.confirm'), onPress: () => onRestore({ bringBack }) }}
    >
      <View testID="backup-contents" style={styles.group}>
        <Copy tone="muted">
          {t('transfer.found.made', {
            day: formatDay(calendar.dayOf(createdAt)),
            time: formatTime(createdAt, calendar),
          })}
        </Copy>
        {LISTED.filter((kind) => kind === 'item' || counts[kind] > 0).map((kind) => (
          <Copy key={kind} kind="label">
            {t(`transfer.holds.${kind}`, { count: counts[kind] })}
          </Copy>
        ))}
      </View>
      <Copy tone="muted">{t('transfer.found.merge')}</Copy>
      {findings.rivalRun && <Copy>{t('transfer.found.rivalRun')}</Copy>}
      {deletedThere !== '' && (
        <Copy>{t('transfer.found.deletedThere', { list: deletedThere })}</Copy>
      )}
      {deletedHere !== '' && (
        <View style={styles.group}>
          <Copy>{t('transfer.found.deletedHere', { list: deletedHere })}</Copy>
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
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });
