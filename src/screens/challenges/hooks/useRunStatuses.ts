import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useInView } from '@/components/layout/inView';
import type { RunType } from '@/domain/challenges/counts';
import type { StatusOf } from '@/domain/challenges/rules';
import { isInPlay, isSummaryDue, statusOf } from '@/domain/challenges/status';
import { useCurrentTime } from '../../shared/challenges/useSprintClock';
import { useLiveState } from '../../shared/hooks/useLiveState';

/** Every run that is not closed, or those of one type. */
export function useRunStatuses(type?: RunType) {
  const runs = useLiveState(
    useShallow(({ tally }) => tally.runs.filter(({ run }) => !type || run.type === type)),
  );
  const moment = useCurrentTime(runs);
  return runs.map((counts) => statusOf(counts, moment));
}

/**
 * The run that a type's own screen shows. One that ends in view stays until its summary covers it,
 * so that Start never appears under a tapping thumb.
 */
export function useCurrentRun<T extends RunType>(type: T): StatusOf<T> | undefined {
  const statuses = useRunStatuses(type);
  const inView = useInView();
  const [shownId, setShownId] = useState<string>();
  const status =
    statuses.find(isInPlay) ??
    statuses
      .filter(isSummaryDue)
      .find((one) => inView && one.run.id === shownId && one.state === 'completed');
  if (status?.run.id !== shownId) setShownId(status?.run.id);
  return status as StatusOf<T> | undefined;
}
