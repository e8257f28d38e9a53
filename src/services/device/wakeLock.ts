import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createQueue } from '@/domain/queue';
import type { WakeLock } from '../types/wakeLock';

/** The screen stays on while a lock of any name is held. */
export function createWakeLock(name: string): WakeLock {
  // In order, so that a release never overtakes the request that it ends.
  const enqueue = createQueue();
  const request = (call: (tag: string) => Promise<void>) => () =>
    void enqueue(() => call(name)).catch(() => {});
  return { hold: request(activateKeepAwakeAsync), release: request(deactivateKeepAwake) };
}
