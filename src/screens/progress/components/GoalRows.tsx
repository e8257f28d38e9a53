import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { LinkRow } from '@/components/common/LinkRow';
import type { Day } from '@/domain/days';
import { goalStatus, type GoalProgress } from '@/domain/progress/goal';
import { nextYear } from '@/domain/progress/goalPresets';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { goalName } from '../../shared/progress/goalText';
import { RepaceChoices } from '../goal/RepaceChoices';
import { NEW_GOAL, useGoals } from '../goal/useGoals';

function whatIsLeft(goal: GoalProgress, today: Day) {
  const status = goalStatus(goal, today);
  if (status.phase !== 'running') return t('challenges.seeSummary');
  const { share, perDay } = status;
  if (perDay === null) return t('goals.lastDay', { count: goal.record.target - goal.count });
  const done = goal.todayCount;
  const todays = done < share ? t('goals.share', { done, share }) : t('ring.met.share');
  // Before today's first thing, the days after would seem to owe today's share as well.
  return done ? `${todays} · ${t('goals.perDay', { count: perDay })}` : todays;
}

/** The ways to set, change and re-pace the goal, to see its ending and to plan the next. */
export function GoalRows({ goal }: { goal: GoalProgress | null }) {
  const navigation = useNavigation();
  const today = useToday();
  const planned = useGoals('progress').data?.planned;
  const year = nextYear(today)?.target;
  return (
    <>
      <LinkRow
        testID={goal ? 'goal' : 'goal-set'}
        icon="golf-outline"
        title={goal ? goalName(goal.record) : t('progress.goal.offer')}
        detail={goal ? whatIsLeft(goal, today) : t('progress.goal.offerDetail')}
        onPress={() =>
          goal && goalStatus(goal, today).phase !== 'running'
            ? navigation.navigate('GoalEnding', { id: goal.record.id })
            : navigation.navigate('Goal')
        }
      />
      {planned?.map((next) => (
        <LinkRow
          key={next.id}
          testID="goal-planned"
          icon="calendar-outline"
          title={goalName(next)}
          detail={t('goals.begins', { date: formatDay(next.startDay) })}
          onPress={() => navigation.navigate('Goal', { id: next.id })}
        />
      ))}
      {goal && year && planned?.length === 0 && (
        <LinkRow
          testID="goal-plan"
          icon="calendar-outline"
          title={t('goals.planYear', { year: String(year) })}
          detail={t('goals.planYearDetail')}
          onPress={() => navigation.navigate('Goal', { id: NEW_GOAL })}
        />
      )}
      <RepaceChoices />
    </>
  );
}
