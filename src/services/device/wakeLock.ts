import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLock } from '../types/wakeLock';

const TAG = 'sprint';

export function createWakeLock(): WakeLock {
  // In order, so that a release never overtakes the request that it ends.
  let line = Promise.resolve();
  const enqueue = (call: (tag: string) => Promise<void>) => () => {
    line = line.then(() => call(TAG)).catch(() => {});
  };
  return { hold: enqueue(activateKeepAwakeAsync), release: enqueue(deactivateKeepAwake) };
}
