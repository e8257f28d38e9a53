import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { repaceGoal } from '@/application/progress/commands';
import { LinkRow } from '@/components/common/LinkRow';
import type { Day } from '@/domain/days';
import { type GoalProgress, goalStatus, needsRepacing, repaced } from '@/domain/progress/goal';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { useUndoable } from '../../shared/hooks/useUndoable';
import { goalName, repacedText } from '../../shared/progress/goalText';

function whatIsLeft(goal: GoalProgress, today: Day) {
  const status = goalStatus(goal, today);
  if (status.phase !== 'running') return t(`progress.goal.${status.phase}`);
  const { share, perDay } = status;
  if (perDay === null)
    return t('progress.goal.lastDay', { count: goal.record.target - goal.count });
  const done = goal.todayCount;
  const todays = done < share ? t('progress.goal.share', { done, share }) : t('home.shareMet');
  // Before today's first thing, the days after would seem to owe today's share as well.
  return done ? `${todays} · ${t('progress.goal.perDay', { count: perDay })}` : todays;
}

/** The way to set or change the goal, and to re-pace one that has fallen far behind. */
export function GoalRows({ goal }: { goal: GoalProgress | null }) {
  const undoable = useUndoable();
  const navigation = useNavigation();
  const today = useToday();
  return (
    <>
      {goal && needsRepacing(goal, today) && (
        <LinkRow
          testID="goal-repace"
          icon="refresh-outline"
          trailingIcon={null}
          title={t('progress.goal.repace')}
          detail={t('progress.goal.repaceDetail', { day: formatDay(repaced(goal, today).endDay) })}
          onPress={() => undoable(repaceGoal, repacedText)}
        />
      )}
      <LinkRow
        testID={goal ? 'goal' : 'goal-set'}
        icon="golf-outline"
        title={goal ? goalName(goal.record) : t('progress.goal.offer')}
        detail={goal ? whatIsLeft(goal, today) : t('progress.goal.offerDetail')}
        onPress={() => navigation.navigate('Goal')}
      />
    </>
  );
}
