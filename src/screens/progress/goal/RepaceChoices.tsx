import { t } from 'i18next';
import { repaceGoal } from '@/application/progress/commands';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { Typography } from '@/components/common/Typography';
import { needsRepacing, repaced, REPACINGS } from '@/domain/progress/goal';
import { useLiveState, useToday } from '../../shared/hooks/useLiveState';
import { useUndoable } from '../../shared/hooks/useUndoable';
import { rateUntilText } from './rateText';

/** The two ways to start afresh, with their figures, while the running goal is far behind. */
export function RepaceChoices({ onChosen }: { onChosen?(): void }) {
  const undoable = useUndoable();
  const today = useToday();
  const goal = useLiveState(({ tally }) => tally.goal);
  if (!goal || !needsRepacing(goal, today)) return null;
  const ways = { date: repaced(goal, 'date', today), rate: repaced(goal, 'rate', today) };
  return (
    <>
      <Heading title={t('goals.repace.title')} />
      <Typography kind="caption" tone="muted">
        {t('goals.repace.detail')}
      </Typography>
      {REPACINGS.map((keeping) => (
        <LinkRow
          key={keeping}
          testID={`goal-keep-${keeping}`}
          icon={keeping === 'date' ? 'calendar-outline' : 'footsteps-outline'}
          trailingIcon={null}
          title={t(`goals.repace.${keeping}`)}
          detail={rateUntilText(ways[keeping], keeping === 'date' ? ways.rate : ways.date)}
          onPress={() =>
            undoable((app) => repaceGoal(app, keeping), t('goals.repace.done'), onChosen)
          }
        />
      ))}
    </>
  );
}
