import { createStore } from 'zustand/vanilla';
import type { SyncLoop } from './loop';
import type { SyncState } from './status';

/** The loop of a device without iCloud. It listens to nothing and sets no timer. */
export const withoutSync = (): SyncLoop => ({
  state: createStore<SyncState>(() => ({
    status: { kind: 'unavailable' },
    setAside: { newer: 0, invalid: 0 },
  })),
  syncNow: async () => {},
  resume: async () => {},
  stop() {},
});
