import type { Sql } from '../sqlite/sql';
import { DownloadError, NoStorageError } from '../types/device';
import { openExpoSql } from './expoSql';
import { askToKeepData } from './keepData.web';

/** A reloading tab holds the lock for a moment; only a longer wait means a second tab. */
const HANDOVER_MS = 400;
const RELOADS = 'declutter.reloads';
const MAX_RELOADS = 8;
const POOL = { folder: 'expo-sqlite', size: 6 };
/** Safari names a file that another worker holds in the second way. */
const FILE_IN_USE = /NoModificationAllowed|InvalidState/;

async function openStorage() {
  try {
    return await navigator.storage.getDirectory();
  } catch (error) {
    throw (error as DOMException).name === 'QuotaExceededError' ? error : new NoStorageError();
  }
}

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

/**
 * SQLite keeps its data in a pool of files, which it makes only when it finds none. A first start
 * that is cut short leaves too few for ever, so empty ones are added. None is ever removed.
 */
async function completePool(root: FileSystemDirectoryHandle) {
  const pool = await root.getDirectoryHandle(POOL.folder, { create: true });
  const names = [];
  for await (const name of pool.keys()) names.push(name);
  for (let size = names.length; size > 0 && size < POOL.size; size++) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

/** expo-sqlite hides its worker, and would wait for ever for one that did not download. */
function openWatchingWorker() {
  const { Worker } = window;
  return new Promise<Sql>((resolve, reject) => {
    window.Worker = class extends Worker {
      constructor(...args: ConstructorParameters<typeof Worker>) {
        super(...args);
        this.addEventListener('error', () => reject(new DownloadError()));
      }
    };
    openExpoSql().then(resolve, (error: unknown) =>
      reject(/wasm|WebAssembly/.test(String(error)) ? new DownloadError() : error),
    );
  }).finally(() => (window.Worker = Worker));
}

export async function connect(onOpenElsewhere: () => void): Promise<Sql> {
  if (!window.isSecureContext) throw new Error('Browser storage needs https or a local address.');
  const root = await openStorage();
  await becomeOnlyTab(onOpenElsewhere);
  await completePool(root);
  try {
    const sql = await openWatchingWorker();
    sessionStorage.removeItem(RELOADS);
    void askToKeepData();
    return sql;
  } catch (error) {
    // The last tab's worker can outlive its lock by a moment, and SQLite's worker does not
    // recover from a failed open, so the way to try again is a reload.
    const reloads = Number(sessionStorage.getItem(RELOADS));
    if (!FILE_IN_USE.test(String(error)) || reloads >= MAX_RELOADS) throw error;
    sessionStorage.setItem(RELOADS, String(reloads + 1));
    return new Promise(() => setTimeout(() => location.reload(), HANDOVER_MS));
  }
}
