import type { Clock } from '@/services/types/device';

/** One timer. Setting it again while it runs changes nothing, so nothing can put it off for ever. */
export function createAlarm(clock: Clock, ring: () => void) {
  let cancel: (() => void) | undefined;
  function clear() {
    cancel?.();
    cancel = undefined;
  }
  return {
    clear,
    isSet: () => cancel !== undefined,
    set(delayMs: number) {
      cancel ??= clock.after(delayMs, () => {
        clear();
        ring();
      });
    },
  };
}
