import { useEffect, useReducer, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { LiveState } from '@/application/liveState/liveState';
import { useInView } from '@/components/layout/inView';
import { afterPaint, cancelAfterPaint } from './afterPaint';
import { useApp } from './useApp';

const ignore = () => () => {};

/**
 * Part of a store, in the same frame as its change. A screen that is out of view does not listen.
 * `select` must return a primitive or a stored object; wrap one that builds its result in
 * zustand's `useShallow`.
 */
export function useStoreValue<S, T>(store: StoreApi<S>, select: (state: S) => T): T {
  return useSyncExternalStore(useInView() ? store.subscribe : ignore, () =>
    select(store.getState()),
  );
}

/**
 * Like `useStoreValue`, but just after the frame that shows the change. For all that a tap moves besides
 * its count, so that the count paints first.
 */
export function useDeferredStoreValue<S, T>(store: StoreApi<S>, select: (state: S) => T): T {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const inView = useInView();
  const value = select(store.getState());
  useEffect(() => {
    if (!inView) return;
    const check = () => {
      if (!Object.is(select(store.getState()), value)) renderAgain();
    };
    check();
    const unsubscribe = store.subscribe(() => afterPaint(check));
    return () => {
      unsubscribe();
      cancelAfterPaint(check);
    };
  });
  return value;
}

export const useDeferredLiveState = <T>(select: (liveState: LiveState) => T) =>
  useDeferredStoreValue(useApp().liveState, select);

export const useLiveState = <T>(select: (liveState: LiveState) => T) =>
  useStoreValue(useApp().liveState, select);

export const useToday = () => useLiveState((liveState) => liveState.today);
export const useCatalog = () => useLiveState((liveState) => liveState.catalog);
export const useIsPremium = () =>
  useLiveState((liveState) => liveState.settings.entitlement.premium);
