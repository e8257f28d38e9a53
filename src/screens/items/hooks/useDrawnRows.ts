import { useDeferredValue } from 'react';
import { useInView } from '@/components/layout/inView';
import type { ListedItem } from './useItemPages';

/** Enough to fill a phone's screen. */
export const FIRST_ROWS = 9;

/**
 * The rows to hand to the list now. After a change of filter it would draw as many at once as it
 * had before, so it first gets one screenful. Out of view, rows are drawn in the background.
 */
export function useDrawnRows(rows: ListedItem[], answered: string | undefined) {
  const isNew = useDeferredValue(answered) !== answered;
  const earlier = useDeferredValue(rows);
  if (!useInView()) return earlier;
  return isNew ? rows.slice(0, FIRST_ROWS) : rows;
}
