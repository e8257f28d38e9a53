import { secondsLeft, sprintEnd } from '@/domain/challenges/sprint';
import type { WakeLock } from '@/services/types/wakeLock';
import type { App } from '../app';

export type SprintCue = 'lastMinute' | 'timeUp';

const LAST_MINUTE_SECONDS = 60;
/** After a longer sleep, "one minute left" would be untrue. */
const CUE_GRACE_SECONDS = 5;

/** Holds the screen awake while a sprint runs, and buzzes at one minute and at the end. */
export function followSprint(app: App, wakeLock: WakeLock, onCue: (cue: SprintCue) => void) {
  let running: { id: string; seconds: number } | null = null;
  let cancelEnd: (() => void) | undefined;

  function cue(kind: SprintCue) {
    app.haptics.play(kind === 'timeUp' ? 'success' : 'warning');
    onCue(kind);
  }

  function check() {
    const now = app.clock.now();
    const sprints = app.liveState.getState().tally.runs.filter(({ run }) => run.endsAt !== null);
    const run = sprints.filter((sprint) => sprint.run.startedAt <= now).at(-1)?.run;
    const seconds = run ? secondsLeft(sprintEnd(run), now) : 0;
    const before = running;
    running = run && seconds > 0 ? { id: run.id, seconds } : null;

    if (running && !before) wakeLock.hold();
    if (before && !running) wakeLock.release();
    cancelEnd?.();
    if (run && seconds === 1) cancelEnd = app.clock.after(sprintEnd(run) - now, check);
    if (!before || before.id !== run?.id) return;

    const intoLastMinute = LAST_MINUTE_SECONDS - seconds;
    if (seconds === 0) cue('timeUp');
    else if (before.seconds > LAST_MINUTE_SECONDS && intoLastMinute >= 0) {
      if (intoLastMinute < CUE_GRACE_SECONDS) cue('lastMinute');
    }
  }

  check();
  const subscriptions = [
    app.ticker.subscribe(check),
    // A browser drops the lock whenever the page is hidden.
    app.lifecycle.on('resumed', () => {
      if (!running) return;
      wakeLock.release();
      wakeLock.hold();
    }),
  ];
  return () => {
    [cancelEnd, ...subscriptions].forEach((cancel) => cancel?.());
    if (running) wakeLock.release();
  };
}
