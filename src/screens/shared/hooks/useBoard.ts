import { startTransition, useEffect, useReducer, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { BoardState } from '@/application/board/board';
import { useInView } from '@/components/layout/inView';
import { useApp } from './useApp';

const ignore = () => () => {};

/**
 * Part of a store, in the same frame as its change. A screen that is out of view does not listen.
 * `select` must return a primitive or a stored object; wrap one that builds its result in
 * zustand's `useShallow`.
 */
export function useLive<S, T>(store: StoreApi<S>, select: (state: S) => T): T {
  return useSyncExternalStore(useInView() ? store.subscribe : ignore, () =>
    select(store.getState()),
  );
}

/**
 * Like `useLive`, but just after the frame that shows the change. For all that a tap moves besides
 * its count, so that the count paints first.
 */
export function useTrailing<S, T>(store: StoreApi<S>, select: (state: S) => T): T {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const inView = useInView();
  const value = select(store.getState());
  useEffect(() => {
    if (!inView) return;
    const check = () => {
      if (!Object.is(select(store.getState()), value)) startTransition(renderAgain);
    };
    check();
    return store.subscribe(check);
  });
  return value;
}

export const useBoardTrailing = <T>(select: (board: BoardState) => T) =>
  useTrailing(useApp().board, select);

export const useBoard = <T>(select: (board: BoardState) => T) => useLive(useApp().board, select);

export const useToday = () => useBoard((board) => board.today);
export const useCatalog = () => useBoard((board) => board.catalog);
export const useIsPremium = () => useBoard((board) => board.settings.entitlement.premium);
