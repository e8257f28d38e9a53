import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OnProgress } from './progress';

export type TaskKind =
  | 'exporting'
  | 'saving'
  | 'checking'
  | 'restoring'
  | 'reading'
  | 'importing'
  | 'takingBack'
  | 'exportingJournal';

export interface Working {
  phase: 'working';
  kind: TaskKind;
  percent: number;
}

export type TaskStatus<Result> =
  | Result
  | Working
  | { phase: 'idle' }
  | { phase: 'stopped'; kind: TaskKind }
  | { phase: 'failed'; kind: TaskKind; error: unknown };

/** Long work, one piece at a time, that carries on when the user leaves its screen. */
export interface Task<Result> {
  status: StoreApi<TaskStatus<Result>>;
  /** Does nothing while other work is running. A failure becomes the status. */
  run(kind: TaskKind, work: (onProgress: OnProgress) => Promise<Result>): Promise<void>;
  /** Ends the work at its next report of progress. */
  stop(): void;
  clear(): void;
}

export class Stopped extends Error {}

export function createTask<Result>(): Task<Result> {
  const status = createStore<TaskStatus<Result>>(() => ({ phase: 'idle' }));
  const enter = (next: TaskStatus<Result>) => status.setState(() => next, true);
  let running = false;
  let stopping = false;

  return {
    status,
    async run(kind, work) {
      if (running) return;
      running = true;
      stopping = false;
      let shown = 0;
      enter({ phase: 'working', kind, percent: shown });
      let last: TaskStatus<Result>;
      try {
        last = await work((fraction) => {
          if (stopping) throw new Stopped();
          const percent = Math.floor(fraction * 100);
          if (percent > shown) enter({ phase: 'working', kind, percent: (shown = percent) });
        });
      } catch (error) {
        last =
          error instanceof Stopped ? { phase: 'stopped', kind } : { phase: 'failed', kind, error };
      }
      running = false;
      enter(last);
    },
    stop() {
      stopping = true;
    },
    clear() {
      if (!running) enter({ phase: 'idle' });
    },
  };
}
