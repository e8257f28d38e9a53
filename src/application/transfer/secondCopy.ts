import type { Settings } from '@/domain/settings';
import { type App, saveSettings } from '../app';
import type { LiveState } from '../liveState/liveState';
import type { SyncState } from '../sync/status';

export type LastBackup = NonNullable<Settings['lastBackup']>;

/** Whether this device holds the only copy, apart from backups. */
export const syncsNowhere = ({ status }: SyncState) =>
  ['unavailable', 'off', 'signedOut', 'paused'].includes(status.kind);

export const thingsLogged = ({ tally }: LiveState) => tally.total - tally.startingCount;

export const thingsSinceBackup = (state: LiveState) =>
  Math.max(0, thingsLogged(state) - (state.settings.lastBackup?.things ?? 0));

/** The backup is sound whether or not storage takes this note of it. */
export function noteBackup(app: App, { at, things }: LastBackup) {
  const lastBackup = { at: Math.min(at, app.clock.now()), things };
  return saveSettings(app, { lastBackup, backupHint: null }).catch(() => {});
}
