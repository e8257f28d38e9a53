import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { startTransition, use, useEffect, useReducer } from 'react';
import { IsTabContext, useInView } from '@/components/layout/inView';
import { useApp } from './useApp';

/** A tab that is out of view repeats a stale read while the app is idle, so that it opens ready. */
export function useCatchUp(queryKey: QueryKey, refetch: () => Promise<unknown>) {
  const { idle, onChange } = useApp();
  const cache = useQueryClient().getQueryCache();
  const inView = useInView();
  const hidden = use(IsTabContext) && !inView;
  const hash = hashKey(queryKey);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!hidden) return;
    const catchUp = () =>
      (cache.get(hash)?.isStaleByTime(Infinity) ?? true) &&
      refetch().then(() => startTransition(renderAgain));
    const stops = [idle.add(catchUp), onChange(() => idle.add(catchUp))];
    return () => stops.forEach((stop) => stop());
  }, [hidden, cache, hash, refetch, idle, onChange]);
}
