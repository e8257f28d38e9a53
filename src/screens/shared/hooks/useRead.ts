import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { useInView } from '@/components/layout/inView';
import type { Job } from '@/services/types/store';
import { useApp } from './useApp';
import { useCatchUp } from './useCatchUp';

/** Forgets a result with its screen, for one that must never open on what an earlier visit read. */
export const UNCACHED = { gcTime: 0 };

/**
 * Reads from the database, and again after any change while the screen is in view. The key must
 * hold everything that the job depends on. A job must not resolve to undefined.
 */
export function useRead<T>(queryKey: QueryKey, job: Job<T>, options?: typeof UNCACHED) {
  const { store } = useApp();
  const query = useQuery({
    queryKey,
    queryFn: () => store.read(job),
    subscribed: useInView(),
    placeholderData: keepPreviousData,
    ...options,
  });
  useCatchUp(query);
  return query;
}
