import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Item } from '@/domain/records';
import type { Device } from '@/services/types/device';
import type { LiveStateStore } from './liveState/liveState';
import { readStashed, writeStashed } from './stashed';
import type { Writes } from './writes';

const STASH_KEY = 'taps';
const RETRY_DELAYS_MS = [50, 250];

export interface TapQueue {
  /** Set while taps cannot be stored. They are then left out of every count. */
  failure: StoreApi<{ count: number; error: unknown } | null>;
  /** Shows the item at once and stores it next. Any job queued after this call sees it. */
  add(item: Item): void;
  /** Resolves to true when the tap had not been stored, and now never will be. */
  cancel(id: string): Promise<boolean>;
  retry(): void;
  /** Sets the waiting taps aside, in case the app is about to be closed. */
  stash(): void;
}

export async function openTapQueue(
  { writeOnce, showWrites }: Writes,
  liveState: LiveStateStore,
  device: Device,
): Promise<TapQueue> {
  const failure: TapQueue['failure'] = createStore(() => null);
  let waiting = readStashed<Item>(device.stash, STASH_KEY);
  let stashed = waiting.length > 0;
  let writeQueued = false;
  let lastWrite = Promise.resolve();
  let failures = 0;

  function stash() {
    if (waiting.length === 0 && !stashed) return;
    if (writeStashed(device.stash, STASH_KEY, waiting)) stashed = waiting.length > 0;
  }

  function report(error: unknown) {
    liveState.withdraw(waiting);
    failure.setState(waiting.length ? { count: waiting.length, error } : null, true);
    stash();
  }

  async function write() {
    let batch: Item[] | undefined;
    try {
      await writeOnce(async ({ records }) => {
        writeQueued = false;
        batch = [...waiting];
        // A tap brought back from the stash may have been stored after all, and edited since.
        const stored = await records.get('item', stashed ? batch.map(({ id }) => id) : []);
        const known = new Set(stored.map(({ id }) => id));
        await records.put(
          'item',
          batch.filter(({ id }) => !known.has(id)),
        );
      });
    } catch (error) {
      if (!batch) writeQueued = false;
      const delay = RETRY_DELAYS_MS[failures++];
      if (delay === undefined) report(error);
      else device.clock.after(delay, drain);
      return;
    }
    const saved = new Set(batch);
    waiting = waiting.filter((item) => !saved.has(item));
    failures = 0;
    if (failure.getState()) {
      failure.setState(null, true);
      waiting.forEach(liveState.show);
    }
    if (stashed) stash();
  }

  function drain() {
    if (writeQueued || waiting.length === 0) return;
    writeQueued = true;
    lastWrite = write();
  }

  if (stashed) {
    drain();
    await lastWrite;
    await showWrites();
  }
  return {
    failure,
    stash,
    retry: drain,
    add(item) {
      waiting.push(item);
      if (!failure.getState()) liveState.show(item);
      drain();
    },
    async cancel(id) {
      await lastWrite;
      const unsaved = waiting.filter((item) => item.id === id);
      if (unsaved.length === 0) return false;
      waiting = waiting.filter((item) => item.id !== id);
      liveState.withdraw(unsaved);
      const failed = failure.getState();
      if (failed) report(failed.error);
      return true;
    },
  };
}
