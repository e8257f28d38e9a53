import type { App } from '@/application/app';
import { presetsOn } from '@/application/logging/commands';
import { detailsOf } from '@/domain/presets';

/** What Home's chips would give a tap, for a form to start from. */
export function detailsFromChips({ liveState }: App) {
  const state = liveState.getState();
  return detailsOf(presetsOn(state, state.today));
}
