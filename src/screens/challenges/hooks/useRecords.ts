import { useInfiniteQuery } from '@tanstack/react-query';
import { useInView } from '@/components/layout/inView';
import { nearestEdition } from '@/domain/challenges/events';
import type { RunKey } from '@/services/types/queries/runs';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';

const PAGE_SIZE = 10;

export const useBests = () => useRead(['runs', 'bests'], ({ runs }) => runs.bests()).data;

export function usePastRuns() {
  const { store } = useApp();
  return useInfiniteQuery({
    queryKey: ['runs', 'past'],
    // One more than a page tells whether another page follows.
    queryFn: ({ pageParam }) => store.read(({ runs }) => runs.past(pageParam, PAGE_SIZE + 1)),
    initialPageParam: null as RunKey | null,
    getNextPageParam: (page) => (page.length > PAGE_SIZE ? page[PAGE_SIZE - 1] : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.slice(0, PAGE_SIZE)),
    subscribed: useInView(),
  });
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
