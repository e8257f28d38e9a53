import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import { useInView } from '@/components/layout/inView';
import { overlap, type Job, type Tables, type Topic } from '@/services/types/store';
import { useApp } from './useApp';
import { useCatchUp } from './useCatchUp';

/** Forgets a result with its screen, for one that must never open on what an earlier visit read. */
export const UNCACHED = { gcTime: 0 };

/** Each page is twice as long as the last up to this, so that a long list takes few reads. */
const LARGEST_PAGE = 480;

/** For each cached query, the topics that its jobs have read. */
const topicsRead = new WeakMap<object, Set<Topic>>();

function topicsOf({ client, queryKey }: Pick<QueryFunctionContext, 'client' | 'queryKey'>) {
  const query = client.getQueryCache().find({ queryKey }) ?? {};
  return topicsRead.get(query) ?? topicsRead.set(query, new Set()).get(query);
}

/** Repeats the reads that depend on what has changed. A hidden screen's wait until it is back. */
export function repeatReads(client: QueryClient, changed: ReadonlySet<Topic>) {
  const predicate = (query: object) => overlap(topicsRead.get(query) ?? [], changed);
  // A hidden list that is part of the way through its pages would end up marked as fresh.
  void client.cancelQueries({ type: 'inactive', predicate });
  void client.invalidateQueries({ predicate });
}

/**
 * Reads from the database, and again after a change to what it read. The key must hold everything
 * else that the job depends on. A job must not resolve to undefined.
 */
export function useRead<T>(queryKey: QueryKey, job: Job<T>, options?: typeof UNCACHED) {
  const { store } = useApp();
  const query = useQuery({
    queryKey,
    queryFn: (context) => store.read(job, topicsOf(context)),
    subscribed: useInView(),
    placeholderData: keepPreviousData,
    ...options,
  });
  useCatchUp(queryKey, query.refetch);
  return query;
}

/**
 * Like `useRead`, for a list. Each page follows the `next` key of the one before, also when they
 * are read again, so no row is left out or repeated.
 */
export function usePages<Key, Page extends { next: Key | undefined }>(
  queryKey: QueryKey,
  firstSize: number,
  readPage: (tables: Tables, after: Key | null, size: number) => Promise<Page>,
) {
  const { store } = useApp();
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey,
    initialPageParam: { after: null as Key | null, size: firstSize },
    queryFn: ({ client, pageParam: { after, size } }): Promise<Page> =>
      store.read((tables) => readPage(tables, after, size), topicsOf({ client, queryKey })),
    getNextPageParam: ({ next }, _, { size }) =>
      next === undefined ? undefined : { after: next, size: Math.min(2 * size, LARGEST_PAGE) },
    // Disabled and not unsubscribed, so that a hidden list keeps its pages and so its place.
    enabled: useInView(),
    placeholderData: keepPreviousData,
    ...UNCACHED,
  });

  useCatchUp(queryKey, refetch);

  /**
   * A list must always have this. Without it, the list goes on remembering the last length that it
   * reported, and is silent when that length returns.
   */
  async function onEndReached() {
    // A list reports its end once, and a change can hold up the next page's read or cancel it.
    for (let wanted = hasNextPage || isFetching; wanted;) {
      const read = await fetchNextPage({ cancelRefetch: false });
      wanted = read.hasNextPage && !read.isError && read.data?.pages.length === data?.pages.length;
    }
  }
  /** For a button, which is shown only while there is more. */
  const readMore = hasNextPage ? onEndReached : undefined;
  return { pages: data?.pages, error, refetch, onEndReached, readMore };
}
