import { useInfiniteQuery } from '@tanstack/react-query';
import { useInView } from '@/components/layout/inView';
import type { RunType } from '@/domain/challenges/counts';
import { nearestEdition } from '@/domain/challenges/events';
import { asClosed, canBeBest, isInPlay } from '@/domain/challenges/status';
import type { Run } from '@/domain/records';
import { useCatchUp } from '@/screens/shared/hooks/useCatchUp';
import type { RunKey } from '@/services/types/queries/runs';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { useRunStatuses } from './useRunStatuses';

const PAGE_SIZE = 10;

/** Runs that have ended and are not yet final, as they would be stored. */
const useUnclosedRuns = () =>
  useRunStatuses()
    .filter((status) => !isInPlay(status))
    .map(asClosed);

/** Each type's personal best, leaving out one run if it is named. Undefined until it is read. */
export function useBests(exceptId?: string) {
  const stored = useRead(['runs', 'bests', exceptId], ({ runs }) => runs.bests(exceptId)).data;
  const unclosed = useUnclosedRuns().filter((run) => run.id !== exceptId && canBeBest(run));
  return (
    stored &&
    unclosed.reduce(
      (bests, { type, result }) => ({ ...bests, [type]: Math.max(bests[type], result ?? 0) }),
      stored,
    )
  );
}

/** The latest runs of a type that were not given up, before one if it is given; oldest first. */
export function useRecentRuns(type: RunType, before?: Run): Run[] {
  const { data = [] } = useRead(['runs', 'recent', type, before?.id], ({ runs }) =>
    runs.past(before ?? null, 2 * PAGE_SIZE, type),
  );
  const open = useRunStatuses().map(({ run }) => run.id);
  return [...data.filter(({ id }) => !open.includes(id)), ...useUnclosedRuns()]
    .filter((run) => run.type === type && run.state !== 'abandoned')
    .filter(({ startedAt }) => startedAt < (before?.startedAt ?? Infinity))
    .sort((a, b) => a.startedAt - b.startedAt);
}

export function usePastRuns() {
  const { store } = useApp();
  const query = useInfiniteQuery({
    queryKey: ['runs', 'past'],
    // One more than a page tells whether another page follows.
    queryFn: ({ pageParam }) => store.read(({ runs }) => runs.past(pageParam, PAGE_SIZE + 1)),
    initialPageParam: null as RunKey | null,
    getNextPageParam: (page) => (page.length > PAGE_SIZE ? page[PAGE_SIZE - 1] : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.slice(0, PAGE_SIZE)),
    subscribed: useInView(),
  });
  useCatchUp(query);
  return query;
}

/** The event in season, or else the next one. */
export function useEdition() {
  const today = useToday();
  const edition = nearestEdition(today, useApp().region.country());
  const { data: completedId } = useRead(['runs', 'completed', edition.id], async ({ runs }) =>
    (await runs.ofEvent(edition.id)).some(({ state }) => state === 'completed') ? edition.id : null,
  );
  const phase = today < edition.firstDate ? 'ahead' : completedId === edition.id ? 'done' : 'open';
  return { edition, phase } as const;
}
