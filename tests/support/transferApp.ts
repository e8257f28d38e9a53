import { createTransfer } from '@/application/transfer/transfer';
import { RECORD_KINDS } from '@/domain/records';
import { zeroOfEachKind } from '@/domain/transfer/backupFormat';
import { selectRecords } from '@/services/sqlite/queries/records';
import { createMemoryPhotoFiles } from './memoryPhotoFiles';
import { openTestApp } from './testApp';

/** Not a picture: JPEG's first bytes, then `text`. */
export const jpegOf = (text) => Uint8Array.from([0xff, 0xd8, ...Buffer.from(text)]);

export const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => bytes.subarray(offset, offset + length),
});

/** The result of a restore that did this and nothing else. */
export const restoredOnly = ({
  added = {},
  updated = {},
  deleted = {},
  broughtBack = {},
  photos = 0,
} = {}) => ({
  added: { ...zeroOfEachKind(), ...added },
  updated: { ...zeroOfEachKind(), ...updated },
  deleted: { ...zeroOfEachKind(), ...deleted },
  broughtBack: { ...zeroOfEachKind(), ...broughtBack },
  photos,
});

/** A test app with export, backup and restore over files in memory. */
export async function openTransferApp({ photos = createMemoryPhotoFiles(), ...options } = {}) {
  const app = await openTestApp(options);
  const files = {
    handedOver: [],
    discarded: [],
    openPicks: 0,
    next: null,
    /** Runs ahead of each write to an outgoing file. */
    beforeAppend: undefined,
    async create(name) {
      const pieces = [];
      return {
        async append(bytes) {
          await files.beforeAppend?.();
          pieces.push(bytes);
        },
        async handOver() {
          files.handedOver.push({ name, bytes: Buffer.concat(pieces) });
          return { fileName: name, shared: false };
        },
        discard: async () => void files.discarded.push(name),
      };
    },
    async pick() {
      if (!files.next) return null;
      files.openPicks++;
      return { ...sourceOf(files.next), close: () => void files.openPicks-- };
    },
  };
  const transfer = createTransfer(app, photos, files);

  async function choose(bytes) {
    files.next = bytes;
    await transfer.chooseBackup();
    return transfer.backup.status.getState();
  }

  return Object.assign(app, {
    photos,
    files,
    transfer,
    choose,
    async backUp() {
      await transfer.saveBackup();
      return files.handedOver.at(-1).bytes;
    },
    async restore(bytes, { bringBack = false } = {}) {
      await choose(bytes);
      await transfer.restore({ bringBack });
      return transfer.backup.status.getState();
    },
    /** Every record, tombstones included, and every photo. */
    async everything() {
      const all = { photos: {} };
      for (const kind of RECORD_KINDS)
        all[kind] = await selectRecords(app.sql, kind, 'ORDER BY id');
      for (const name of await photos.list()) all.photos[name] = [...(await photos.read(name))];
      return all;
    },
  });
}
