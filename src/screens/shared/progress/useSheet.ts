import { readSheet } from '@/application/wall';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { useDeferredLiveState } from '../hooks/useLiveState';
import { useRead } from '../hooks/useRead';
import { useTileColor } from './useTileColor';

/** One sheet from the database, with the colours of its filled tiles. */
export function useSheet(number: number) {
  const colorOf = useTileColor();
  // Things past its end change nothing in it.
  const total = useDeferredLiveState(({ tally }) => Math.min(tally.total, number * SHEET_SIZE));
  const startingCount = useDeferredLiveState(({ tally }) => tally.startingCount);
  const { data, error, refetch } = useRead(['sheet', number, total, startingCount], (tables) =>
    readSheet(tables, number, { total, startingCount }),
  );
  const colors = data?.categoryIds.map((categoryId) => colorOf({ categoryId }));
  return { data, colors, error, refetch };
}
