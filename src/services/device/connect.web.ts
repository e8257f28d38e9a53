import type { Sql } from '../sqlite/sql';
import { openExpoSql } from './expoSql';

/** A reloading tab holds the lock for a moment; only a longer wait means a second tab. */
const HANDOVER_MS = 400;
const RELOADS = 'declutter.reloads';
const MAX_RELOADS = 8;

/** Resolves once this is the only tab, and holds that place until the tab closes. */
const becomeOnlyTab = (onOpenElsewhere: () => void) =>
  new Promise<void>((resolve, reject) => {
    const waiting = setTimeout(async () => {
      if ((await navigator.locks.query()).pending?.length) onOpenElsewhere();
    }, HANDOVER_MS);
    navigator.locks
      .request('declutter.database', () => {
        clearTimeout(waiting);
        resolve();
        return new Promise(() => {});
      })
      .catch(reject);
  });

export async function connect(onOpenElsewhere: () => void): Promise<Sql> {
  if (!window.isSecureContext) throw new Error('Browser storage needs https or a local address.');
  await becomeOnlyTab(onOpenElsewhere);
  try {
    const sql = await openExpoSql();
    sessionStorage.removeItem(RELOADS);
    void navigator.storage.persist();
    return sql;
  } catch (error) {
    // The last tab's worker can outlive its lock by a moment, and SQLite's worker does not
    // recover from a failed open, so the way to try again is a reload.
    const reloads = Number(sessionStorage.getItem(RELOADS));
    if (!String(error).includes('NoModificationAllowed') || reloads >= MAX_RELOADS) throw error;
    sessionStorage.setItem(RELOADS, String(reloads + 1));
    return new Promise(() => setTimeout(() => location.reload(), HANDOVER_MS));
  }
}
