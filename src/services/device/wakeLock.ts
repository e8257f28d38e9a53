import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../types/wakeLock';

/** The screen stays on while a lock of any name is held. */
export function createWakeLock(name: string): WakeLock {
  // In order, so that a release never overtakes the request that it ends.
  let line = Promise.resolve();
  const enqueue = (call: (tag: string) => Promise<void>) => () => {
    line = line.then(() => call(name)).catch(() => {});
  };
  return { hold: enqueue(activateKeepAwakeAsync), release: enqueue(deactivateKeepAwake) };
}
