import { createStore } from 'zustand/vanilla';
import type { SyncLoop } from './loop';
import type { SyncState } from './status';

/** The loop of a device without iCloud. It listens to nothing and sets no timer. */
export const withoutSync = (): SyncLoop => ({
  state: createStore<SyncState>(() => ({
    status: { kind: 'unavailable' },
    held: false,
    setAside: { newer: 0, invalid: 0 },
  })),
  isCatchingUp: () => false,
  syncNow: async () => {},
  resume: async () => {},
  stop() {},
});
