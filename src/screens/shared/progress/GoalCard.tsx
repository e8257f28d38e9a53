import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { TappableCard } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { Meter } from '@/components/common/Meter';
import { type GoalStanding, goalStanding } from '@/domain/progress/goal';
import type { Tally } from '@/domain/progress/tally';
import { formatDay } from '@/i18n/format';
import { useBoardTrailing, useToday } from '../hooks/useBoard';

function standingText(standing: GoalStanding) {
  if (standing.phase !== 'running') return t(`progress.goal.${standing.phase}`);
  const { lead, perDay } = standing;
  const pace =
    lead === 0
      ? t('progress.goal.onPace')
      : t(lead > 0 ? 'progress.goal.ahead' : 'progress.goal.behind', { count: Math.abs(lead) });
  return `${pace} · ${t('progress.goal.perDay', { count: perDay })}`;
}

const Standing = memo(function Standing({ record, count }: NonNullable<Tally['goal']>) {
  const navigation = useNavigation();
  const name = t('progress.goal.name', { target: record.target, day: formatDay(record.endDay) });
  const figures = t('common.xOfY', { x: count, y: record.target });
  const standing = standingText(goalStanding(record, count, useToday()));
  return (
    <TappableCard
      testID="goal"
      label={`${name}. ${figures}. ${standing}`}
      onPress={() => navigation.navigate('Goal')}
    >
      <Heading inCard title={t('progress.goal.heading')} aside={figures} />
      <Copy kind="label">{name}</Copy>
      <Meter fraction={count / record.target} />
      <Copy kind="caption" tone="muted">
        {standing}
      </Copy>
    </TappableCard>
  );
});

/** The personal goal, if one is set. */
export function GoalCard() {
  const goal = useBoardTrailing(({ tally }) => tally.goal);
  return goal && <Standing {...goal} />;
}
