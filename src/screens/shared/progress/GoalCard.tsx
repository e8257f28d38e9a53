import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { TappableCard } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Typography } from '@/components/common/Typography';
import { type GoalStatus, goalStatus } from '@/domain/progress/goal';
import type { Tally } from '@/domain/progress/tally';
import { formatDay } from '@/i18n/format';
import { useDeferredLiveState, useToday } from '../hooks/useLiveState';

function statusText(status: GoalStatus) {
  if (status.phase !== 'running') return t(`progress.goal.${status.phase}`);
  const { lead, perDay } = status;
  const pace =
    lead === 0
      ? t('progress.goal.onPace')
      : t(lead > 0 ? 'progress.goal.ahead' : 'progress.goal.behind', { count: Math.abs(lead) });
  return `${pace} · ${t('progress.goal.perDay', { count: perDay })}`;
}

const GoalSummary = memo(function GoalSummary({ record, count }: NonNullable<Tally['goal']>) {
  const navigation = useNavigation();
  const name = t('progress.goal.name', { target: record.target, day: formatDay(record.endDay) });
  const figures = t('common.xOfY', { x: count, y: record.target });
  const status = statusText(goalStatus(record, count, useToday()));
  return (
    <TappableCard
      testID="goal"
      label={`${name}. ${figures}. ${status}`}
      onPress={() => navigation.navigate('Goal')}
    >
      <Heading inCard title={t('progress.goal.heading')} aside={figures} />
      <Typography kind="label">{name}</Typography>
      <ProgressBar fraction={count / record.target} />
      <Typography kind="caption" tone="muted">
        {status}
      </Typography>
    </TappableCard>
  );
});

/** The personal goal, if one is set. */
export function GoalCard() {
  const goal = useDeferredLiveState(({ tally }) => tally.goal);
  return goal && <GoalSummary {...goal} />;
}
