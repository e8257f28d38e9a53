import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Period } from '@/application/insights/reads';
import { announce } from '@/components/announce';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { useToday } from '../../shared/hooks/useLiveState';

interface Props {
  unit: 'weeks' | 'month';
  title: string;
  period: Period;
  onMove(direction: -1 | 1): void;
}

/** Names the period on show with its total, and steps through history. */
export function PeriodPager({ unit, title, period, onMove }: Props) {
  const today = useToday();
  const total = t('common.items', { count: period.total });
  const spoken = t('common.labelled', { label: title, value: total });

  const stepped = useRef(false);
  useEffect(() => {
    if (stepped.current) announce(spoken);
    stepped.current = false;
  }, [spoken]);

  function step(direction: -1 | 1) {
    stepped.current = true;
    onMove(direction);
  }

  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t(`insights.earlier.${unit}`)}
        disabled={!period.hasEarlier && period.from <= today}
        onPress={() => step(-1)}
      />
      <View accessible testID={`${unit}-period`} style={styles.texts}>
        <Typography kind="label" centered>
          {title}
        </Typography>
        <Typography kind="caption" tone="muted" centered>
          {total}
        </Typography>
      </View>
      <IconButton
        icon="chevron-forward"
        label={t(`insights.later.${unit}`)}
        disabled={!period.hasLater && period.to >= today}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
