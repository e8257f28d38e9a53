import type { Clock } from '@/services/types/device';
import type { Job, Store, Topic } from '@/services/types/store';
import { createAlarm } from './alarm';

/** Background writes are shown once they pause, and now and then if they do not. */
const PAUSE_MS = 400;
const LONGEST_UNSHOWN_MS = 3000;

export type Changed = ReadonlySet<Topic>;

/** The one way into the database. Each write is one transaction, and refreshes what it changed. */
export interface Writes {
  /** When it resolves, the live state already shows the change. */
  write<T>(job: Job<T>): Promise<T>;
  /** For writes that come in a stream (taps, keys, batches), which share one refresh. */
  writeInBackground<T>(job: Job<T>): Promise<T>;
  /** A background write of one statement. It goes first, and commits while the screen renders. */
  writeOnce<T>(job: Job<T>): Promise<T>;
  /** Refreshes at once what background writes have changed. */
  showWrites(): Promise<void>;
  /** Refreshes what shows a topic as if it had been written, for a change in how it is read. */
  readAgain(topic: Topic): Promise<void>;
  onChange(listener: (changed: Changed) => void): () => void;
}

export function createWrites(
  store: Store,
  clock: Clock,
  refresh: (changed: Changed) => Promise<void>,
) {
  const listeners = new Set<(changed: Changed) => void>();
  const afterPause = createAlarm(clock, showWrites);
  const atLatest = createAlarm(clock, showWrites);
  let unshown = new Set<Topic>();

  async function commit<T>(job: Job<T>, write = store.write) {
    const changed = new Set<Topic>();
    const result = await write(job, changed);
    for (const topic of changed) unshown.add(topic);
    return result;
  }

  function clearAlarms() {
    afterPause.clear();
    atLatest.clear();
  }

  async function showWrites() {
    clearAlarms();
    const changed = unshown;
    unshown = new Set();
    // Queued first, so that the counts do not wait behind the screens' reads.
    const refreshed = refresh(changed);
    if (changed.size > 0) listeners.forEach((listener) => listener(changed));
    await refreshed;
  }

  function showLater<T>(result: T) {
    if (unshown.size === 0) return result;
    afterPause.clear();
    afterPause.set(PAUSE_MS);
    atLatest.set(LONGEST_UNSHOWN_MS);
    return result;
  }

  const writes: Writes = {
    showWrites,
    async write(job) {
      const result = await commit(job);
      await showWrites();
      return result;
    },
    writeInBackground: (job) => commit(job).then(showLater),
    writeOnce: (job) => commit(job, store.writeOnce).then(showLater),
    readAgain(topic) {
      unshown.add(topic);
      return showWrites();
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { writes, clearAlarms };
}
