import type { Store } from '@/services/types/store';
import type { App } from './app';

/** Screens catch up this often meanwhile. */
const REFRESH_MS = 2000;

/** Runs work that takes many transactions. Taps get their turn between them. */
export async function inSteps<T>(app: App, work: (step: Store['write']) => Promise<T>) {
  let refreshedAt = app.clock.now();
  try {
    return await work(async (job) => {
      const result = await app.store.write(job);
      if (app.clock.now() - refreshedAt >= REFRESH_MS) {
        await app.changed();
        refreshedAt = app.clock.now();
      }
      return result;
    });
  } finally {
    await app.changed();
  }
}
