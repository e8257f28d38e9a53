import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { advise } from '@/domain/decide';
import type { KeepDecision } from '@/domain/records';
import { formatDay } from '@/i18n/format';
import { space } from '@/theme';
import { useCalendar } from '../../shared/hooks/useLiveState';
import { Reasons } from './Reasons';

export function KeptCard({ decision, onDelete }: { decision: KeepDecision; onDelete(): void }) {
  const calendar = useCalendar();
  const name = decision.label || t('decide.unnamed');
  return (
    <Card testID="kept-row">
      <View style={styles.top}>
        <View accessible style={styles.texts}>
          <Typography kind="label">{name}</Typography>
          <Typography kind="caption" tone="muted">
            {t('decide.keptOn', { day: formatDay(calendar.dayOf(decision.decidedAt)) })}
          </Typography>
        </View>
        <IconButton
          variant="bare"
          icon="trash-outline"
          label={t('logging.deleteItem', { name })}
          onPress={onDelete}
          style={styles.remove}
        />
      </View>
      <Reasons reasons={advise(decision.answers).reasons} />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  texts: { flex: 1 },
  remove: { marginTop: -space.sm, marginRight: -space.sm },
});
