import { cheerFor, isStillEarned } from '@/domain/progress/cheers';
import type { Tally } from '@/domain/progress/tally';
import type { App } from './app';

/**
 * Celebrates what has been achieved since `before`, and says whether there was anything. Only the
 * user's own logging and editing call this, so history that arrives in bulk starts nothing.
 */
export function celebrate({ liveState, notices, haptics }: App, before: Tally): boolean {
  const cheer = cheerFor(before, liveState.getState().tally);
  if (!cheer) return false;
  haptics.play('success');
  notices.state.setState({ cheer });

  const stopWatching = liveState.subscribe(({ tally }) => {
    if (notices.state.getState().cheer !== cheer) stopWatching();
    else if (!isStillEarned(cheer, tally)) notices.state.setState({ cheer: null });
  });
  return true;
}

/** Runs an edit, and celebrates what it achieves. */
export async function celebrating<T>(app: App, edit: () => Promise<T>): Promise<T> {
  const before = app.liveState.getState().tally;
  const result = await edit();
  celebrate(app, before);
  return result;
}
