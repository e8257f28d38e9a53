import { LAST_DAY } from '@/domain/days';
import type { Settings } from '@/domain/settings';
import type { Tables } from '@/services/types/store';
import { type App, saveSettings } from '../app';
import type { SyncState } from '../sync/status';

export type LastBackup = NonNullable<Settings['lastBackup']>;

/** Whether this device holds the only copy, apart from backups. */
export const syncsNowhere = ({ status }: SyncState) =>
  ['unavailable', 'off', 'signedOut', 'paused'].includes(status.kind);

/** A backup made at this moment holds every item that is stored now. */
export const backupAt = async ({ store }: App, at: number): Promise<LastBackup> => ({
  at,
  ...(await store.read(({ backup }) => backup.mark())),
});

/** The things that no backup holds, and the time of the last backup or else of the first record. */
export async function readSinceBackup({ settings, backup, totals }: Tables) {
  const { lastBackup } = await settings.read();
  return lastBackup
    ? { things: await backup.thingsSince(lastBackup), since: lastBackup.at }
    : { things: (await totals.overall(LAST_DAY)).total, since: await backup.firstLoggedAt() };
}

/** The backup is sound whether or not storage takes this note of it. */
export function noteBackup(app: App, { at, ...mark }: LastBackup) {
  const lastBackup = { at: Math.min(at, app.clock.now()), ...mark };
  return saveSettings(app, { lastBackup, backupHint: null }).catch(() => {});
}
