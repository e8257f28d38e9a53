import { use, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { LiveState } from '@/application/liveState/liveState';
import { InViewContext } from '@/components/layout/inView';
import { afterPaint, cancelAfterPaint } from './afterPaint';
import { useApp } from './useApp';

/** A screen that is out of view hears of no change until it is back. */
function useListening<S, T>(store: StoreApi<S>, select: (state: S) => T, deferred: boolean): T {
  const inView = use(InViewContext);
  function subscribe(notify: () => void) {
    const stops = [
      store.subscribe(() => inView.getState() && (deferred ? afterPaint(notify) : notify())),
      inView.subscribe((isBack) => isBack && notify()),
      () => cancelAfterPaint(notify),
    ];
    return () => stops.forEach((stop) => stop());
  }
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/**
 * Part of a store, in the same frame as its change. `select` must return a primitive or a stored
 * object; wrap one that builds its result in zustand's `useShallow`.
 */
export const useStoreValue = <S, T>(store: StoreApi<S>, select: (state: S) => T) =>
  useListening(store, select, false);

/**
 * Like `useStoreValue`, but just after the frame that shows the change. For all that a tap moves besides
 * its count, so that the count paints first.
 */
export const useDeferredStoreValue = <S, T>(store: StoreApi<S>, select: (state: S) => T) =>
  useListening(store, select, true);

export const useDeferredLiveState = <T>(select: (liveState: LiveState) => T) =>
  useDeferredStoreValue(useApp().liveState, select);

export const useLiveState = <T>(select: (liveState: LiveState) => T) =>
  useStoreValue(useApp().liveState, select);

export const useToday = () => useLiveState((liveState) => liveState.today);
/** For showing a time. Unlike the app's own, it renders again when the time zone changes. */
export const useCalendar = () => useLiveState((liveState) => liveState.calendar);
export const useCatalog = () => useLiveState((liveState) => liveState.catalog);
export const useIsPremium = () =>
  useLiveState((liveState) => liveState.settings.entitlement.premium);
