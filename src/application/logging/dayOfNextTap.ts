import { addDays, type Day } from '@/domain/days';
import { lateNightAt } from '@/domain/progress/lateNight';
import type { App } from '../app';

/** Today, unless this bout is being counted for yesterday. */
export function dayOfNextTap(app: App): Day {
  const isLate = lateNightAt(app.liveState.getState(), app.clock.now()) === 'counting';
  return isLate ? addDays(app.today(), -1) : app.today();
}
