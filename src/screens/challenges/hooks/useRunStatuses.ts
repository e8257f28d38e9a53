import type { RunType } from '@/domain/challenges/counts';
import type { StatusOf } from '@/domain/challenges/rules';
import { isInPlay, isSummaryDue, statusOf } from '@/domain/challenges/status';
import { useCurrentTime } from '../../shared/challenges/useSprintClock';
import { useLiveState } from '../../shared/hooks/useLiveState';

/** Every run that is not closed. */
export function useRunStatuses() {
  const runs = useLiveState((liveState) => liveState.tally.runs);
  const moment = useCurrentTime(runs);
  return runs.map((counts) => statusOf(counts, moment));
}

/**
 * The run that a type's own screen shows. It stays until its summary has been seen, so that
 * Start never appears under a tapping thumb, unless it ran out at the end of its last day.
 */
export function useCurrentRun<T extends RunType>(type: T): StatusOf<T> | undefined {
  const counts = useLiveState((liveState) =>
    liveState.tally.runs.filter(({ run }) => run.type === type).at(-1),
  );
  const moment = useCurrentTime(counts ? [counts] : []);
  const status = counts && (statusOf(counts, moment) as StatusOf<T>);
  const ranOut = status?.state === 'failed' && status.run.endDay !== null;
  return status && (isInPlay(status) || (isSummaryDue(status) && !ranOut)) ? status : undefined;
}
