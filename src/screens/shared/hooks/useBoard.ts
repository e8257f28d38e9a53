import { createContext, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { BoardState } from '@/application/board/board';
import { useApp } from './useApp';

/** False inside a hidden tab or a covered screen. */
export const InViewContext = createContext(true);

export const useInView = () => useContext(InViewContext);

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

export const useBoard = <T>(select: (board: BoardState) => T) => useLive(useApp().board, select);

export const useToday = () => useBoard((board) => board.today);
export const useCatalog = () => useBoard((board) => board.catalog);
export const useIsPremium = () => useBoard((board) => board.settings.entitlement.premium);
