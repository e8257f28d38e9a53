import type { Clock } from '@/services/types/device';
import { createAlarm } from './alarm';

const WAIT_MS = {
  /** Longer than most gaps in a bout of taps. */
  afterTap: 2500,
  /** Lets the screen that allowed the work arrive first. */
  afterAllow: 300,
  /** Lets a touch in. */
  betweenJobs: 10,
};

type IdleJob = () => unknown;

/** Work that makes later screens open sooner. It runs a job at a time, while nothing else happens. */
export interface IdleQueue {
  /** Returns a function that withdraws the job. One that is already waiting is not added twice. */
  add(job: IdleJob): () => void;
  /** Something was logged, so the next job waits in case more follows. */
  postpone(): void;
  /** Jobs run only between this call and a call to the function that it returns. */
  allow(): () => void;
}

export function createIdleQueue(clock: Clock): IdleQueue {
  const jobs = new Set<IdleJob>();
  let allowed = false;
  let running = false;
  const alarm = createAlarm(clock, runNext);
  /** A wait that has already begun stands. */
  const wait = (ms: number) => allowed && alarm.set(ms);

  function waitAnew(ms: number) {
    alarm.clear();
    wait(ms);
  }

  async function runNext() {
    const [job] = jobs;
    if (!job || running) return;
    jobs.delete(job);
    running = true;
    // What a job failed to prepare is done when its screen opens, which can show the failure.
    await Promise.resolve()
      .then(job)
      .catch(() => {});
    running = false;
    wait(WAIT_MS.betweenJobs);
  }

  return {
    add(job) {
      jobs.add(job);
      wait(WAIT_MS.betweenJobs);
      return () => void jobs.delete(job);
    },
    postpone: () => waitAnew(WAIT_MS.afterTap),
    allow() {
      allowed = true;
      waitAnew(WAIT_MS.afterAllow);
      return () => {
        allowed = false;
        alarm.clear();
      };
    },
  };
}
