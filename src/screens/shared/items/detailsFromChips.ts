import type { App } from '@/application/app';
import { presetsOn } from '@/application/logging/commands';
import { dayOfNextTap } from '@/application/logging/dayOfNextTap';
import { detailsOf } from '@/domain/presets';

/** What the next tap would get, for a form to start from. */
export function detailsFromChips(app: App) {
  const state = app.liveState.getState();
  return { ...detailsOf(presetsOn(state, state.today)), day: dayOfNextTap(app) };
}
