import type { PhotoFiles } from '../types/photoFiles';
import { withSmallVersions } from './photoVersions';

const SHELF = 'photos';

const openDatabase = (name: string) =>
  new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(name, 1);
    request.onupgradeneeded = () => request.result.createObjectStore(SHELF);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** One request in its own transaction. A full disk shows only at the commit, so it waits for that. */
async function transactIn<T>(
  databaseName: string,
  mode: IDBTransactionMode,
  ask: (shelf: IDBObjectStore) => IDBRequest<T>,
) {
  const database = await openDatabase(databaseName);
  return new Promise<T>((resolve, reject) => {
    const transaction = database.transaction(SHELF, mode, { durability: 'strict' });
    const request = ask(transaction.objectStore(SHELF));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => {
      const { error } = transaction;
      reject(new Error(error?.message || error?.name));
    };
  }).finally(() => database.close());
}

/** Blobs in IndexedDB. They stay on disk, so an address does not hold a photo in memory. */
function filesIn(databaseName: string): PhotoFiles {
  const transact = <T>(mode: IDBTransactionMode, ask: (shelf: IDBObjectStore) => IDBRequest<T>) =>
    transactIn(databaseName, mode, ask);
  const blobOf = (name: string) =>
    transact<Blob | undefined>('readonly', (shelf) => shelf.get(name));
  const addresses = new Map<string, string>();
  return {
    list: async () => (await transact('readonly', (shelf) => shelf.getAllKeys())).map(String),
    has: async (name) => (await transact('readonly', (shelf) => shelf.count(name))) > 0,
    async read(name) {
      const blob = await blobOf(name);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async write(name, bytes) {
      const blob = new Blob([bytes as BlobPart], { type: 'image/jpeg' });
      await transact('readwrite', (shelf) => shelf.put(blob, name));
    },
    async remove(name) {
      await transact('readwrite', (shelf) => shelf.delete(name));
      URL.revokeObjectURL(addresses.get(name) ?? '');
      addresses.delete(name);
    },
    async address(name) {
      const blob = await blobOf(name);
      if (blob && !addresses.has(name)) addresses.set(name, URL.createObjectURL(blob));
      return addresses.get(name) ?? null;
    },
  };
}

export const createPhotoFiles = () =>
  withSmallVersions(filesIn('declutter.photos'), filesIn('declutter.small-photos'));
