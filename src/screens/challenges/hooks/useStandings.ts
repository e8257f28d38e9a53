import { useMemo } from 'react';
import type { RunType } from '@/domain/challenges/facts';
import { isInPlay, isSummaryDue, type StandingOf, standingOf } from '@/domain/challenges/standing';
import { useMoment } from '../../shared/challenges/useSprintClock';
import { useBoard } from '../../shared/hooks/useBoard';

/** Every run that is not closed. */
export function useStandings() {
  const runs = useBoard((board) => board.tally.runs);
  const moment = useMoment(runs);
  return useMemo(() => runs.map((facts) => standingOf(facts, moment)), [runs, moment]);
}

/** The run that a type's own screen shows. It stays until its summary has been seen. */
export function useCurrentRun<T extends RunType>(type: T): StandingOf<T> | undefined {
  const facts = useBoard((board) => board.tally.runs.filter(({ run }) => run.type === type).at(-1));
  const moment = useMoment(facts ? [facts] : []);
  return useMemo(() => {
    const standing = facts && (standingOf(facts, moment) as StandingOf<T>);
    return standing && (isInPlay(standing) || isSummaryDue(standing)) ? standing : undefined;
  }, [facts, moment]);
}
