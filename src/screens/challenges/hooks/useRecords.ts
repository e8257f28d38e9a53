import { readBest, readClosedRuns } from '@/application/liveState/readRuns';
import type { RunType } from '@/domain/challenges/counts';
import { nearestEdition } from '@/domain/challenges/events';
import type { RunStatus } from '@/domain/challenges/rules';
import { bestOf, isInPlay } from '@/domain/challenges/status';
import type { Run } from '@/domain/records';
import type { RunKey } from '@/services/types/queries/runs';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { usePages, useRead } from '../../shared/hooks/useRead';
import { useRunStatuses } from './useRunStatuses';

const PAGE_SIZE = 10;

const beganBefore = (runs: readonly RunStatus[], before?: Run) =>
  runs.filter(({ run }) => run.startedAt < (before?.startedAt ?? Infinity));

/** Latest first. A read can trail the live state, and list as closed a run that was just carried on. */
const endedRuns = (closed: readonly RunStatus[], open: readonly RunStatus[]) =>
  [...closed.filter(({ run }) => !open.some((one) => one.run.id === run.id)), ...open]
    .filter((status) => !isInPlay(status))
    .sort((a, b) => b.run.startedAt - a.run.startedAt);

/** A type's personal best, or the best of the runs before one. 0 for none, and undefined until it is read. */
export function useBest(type: RunType, before?: Run) {
  const { data } = useRead(['runs', 'best', type, before?.id], (tables) =>
    readBest(tables, type, before),
  );
  const open = beganBefore(useRunStatuses(type), before);
  return data === undefined ? undefined : Math.max(data, bestOf(open));
}

/** The latest runs of a type that were not given up, before one if it is given; oldest first. */
export function useRecentRuns(type: RunType, before?: Run): RunStatus[] {
  const { data = [] } = useRead(['runs', 'recent', type, before?.id], (tables) =>
    readClosedRuns(tables, before ?? null, 2 * PAGE_SIZE, type),
  );
  return beganBefore(endedRuns(data, useRunStatuses(type)), before)
    .filter(({ state }) => state !== 'abandoned')
    .reverse();
}

export function usePastRuns() {
  const { pages, ...list } = usePages(
    ['runs', 'past'],
    PAGE_SIZE,
    async (tables, after: RunKey | null, size) => {
      // One more than a page tells whether another page follows.
      const runs = await readClosedRuns(tables, after, size + 1);
      return { runs: runs.slice(0, size), next: runs[size] && runs[size - 1]?.run };
    },
  );
  const closed = pages?.flatMap(({ runs }) => runs);
  const open = useRunStatuses();
  return { ...list, runs: closed && endedRuns(closed, open) };
}

/** The event in season, or else the next one. */
export function useEdition() {
  const today = useToday();
  const edition = nearestEdition(today, useApp().region.country());
  const done = useRecentRuns('seasonal').some(
    ({ run, state }) => run.eventId === edition.id && state === 'completed',
  );
  const phase = today < edition.firstDate ? 'ahead' : done ? 'done' : 'open';
  return { edition, phase } as const;
}
