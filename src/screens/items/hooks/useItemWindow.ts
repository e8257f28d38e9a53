import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useInView } from '@/components/layout/inView';
import type { ItemCriteria } from '@/domain/itemFilter';
import type { ItemKey } from '@/services/types/queries/items';
import { useApp } from '../../shared/hooks/useApp';
import { BLOCK_ROWS, blocksOf, type Span, spanAt } from '../logic/blocks';

interface Window extends Span {
  criteriaKey: string;
  after: ItemKey | null;
}

const topOf = (criteriaKey: string): Window => ({ criteriaKey, first: 0, count: 1, after: null });

/**
 * The rows near the scroll position, as one read by key. Blocks that have been scrolled past leave
 * only a key and a height, so memory and the cost of a change are the same at any depth. An
 * infinite query would keep every page, and read them all again after each edit.
 */
export function useItemWindow(criteria: ItemCriteria) {
  const { store } = useApp();
  const screenHeight = useWindowDimensions().height;
  const criteriaKey = JSON.stringify(criteria);
  const [wanted, setWanted] = useState(() => topOf(criteriaKey));
  const [above, setAbove] = useState<readonly number[]>([]);
  if (wanted.criteriaKey !== criteriaKey) setWanted(topOf(criteriaKey));

  const { data, error, refetch } = useQuery({
    queryKey: ['items', wanted],
    queryFn: async () => ({
      ...wanted,
      ...(await store.read(({ items }) =>
        items.page(criteria, wanted.after, wanted.count * BLOCK_ROWS),
      )),
    }),
    subscribed: useInView(),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const blocks = useMemo(() => (data ? blocksOf(data.rows, data.first, data.after) : []), [data]);

  const seen = useRef({ offset: 0, heights: [] as number[], keys: [] as (ItemKey | null)[] });

  function follow() {
    if (data?.criteriaKey !== criteriaKey) return;
    const { offset, heights, keys } = seen.current;
    if (blocks.some(({ index }) => !heights[index])) return;
    for (const { index, after } of blocks) keys[index] = after;
    const known = heights.slice(0, data.first + blocks.length);
    const { first, count } = spanAt(known, data.more, offset, screenHeight);
    if (first === wanted.first && count === wanted.count) return;
    if (first > wanted.first) setAbove((earlier) => [...known, ...earlier.slice(known.length)]);
    setWanted({ criteriaKey, first, count, after: keys[first] ?? null });
  }
  // New rows may leave room for more without any scrolling.
  useEffect(follow);

  return {
    page: data,
    error,
    retry: refetch,
    blocks,
    /** The height of the blocks above the first one drawn. */
    spaceAbove: above.slice(0, data?.first).reduce((sum, height) => sum + height, 0),
    onScroll(offset: number) {
      seen.current.offset = offset;
      follow();
    },
    onMeasure(index: number, height: number) {
      // A browser measures a hidden screen as nothing.
      if (height === 0) return;
      seen.current.heights[index] = height;
      follow();
    },
  };
}
