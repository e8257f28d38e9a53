import type {
  ByName,
  CloudDraft,
  CloudRecord,
  ICloudRecords,
  Reply,
} from '../../../modules/icloud-records/types';
import type { Clock } from '../types/device';
import {
  type ChangePage,
  SyncError,
  type SyncStore,
  type VersionedEntry,
} from '../types/syncStore';
import { forEachRecord, valueOf, within } from './requests';

const PAGE_SIZE = 200;
const CALL_LIMIT_MS = 30_000;
const PHOTO_LIMIT_MS = 180_000;

/** Every other record name is an entry's key. */
const COPY = 'copy';
const PHOTO = 'photo.';

const isPhoto = (name: string) => name.startsWith(PHOTO);
const isEntry = (name: string) => name !== COPY && !isPhoto(name);
const photosIn = (names: string[]) => names.filter(isPhoto).map((name) => name.slice(PHOTO.length));

const hasCode = (error: unknown, code: string) => error instanceof SyncError && error.code === code;

/** Turns one of CloudKit's errors into a result. */
const allowing = (code: string) => (error: unknown) => {
  if (!hasCode(error, code)) throw error;
  return null;
};

const toDraft = ({ key, payload, version }: VersionedEntry): CloudDraft => ({
  name: key,
  payload,
  ...(version !== null && { systemFields: version }),
});

const toEntry = (key: string, { payload = '', systemFields }: CloudRecord): VersionedEntry => ({
  key,
  payload,
  version: systemFields,
});

export function createICloudStore(cloud: ICloudRecords, clock: Clock): SyncStore {
  const timed = <T>(call: Promise<T>) => within(clock, CALL_LIMIT_MS, call);

  async function one<T>(name: string, call: Promise<Reply<ByName<T>>>, limitMs = CALL_LIMIT_MS) {
    const result = (await forEachRecord([name], () => within(clock, limitMs, call))).get(name);
    if (result instanceof SyncError) throw result;
    return result as T;
  }

  const find = (name: string, field: 'payload' | 'file', limitMs?: number) =>
    one(name, cloud.fetchRecords([name], [field]), limitMs).catch(allowing('unknownItem'));

  async function copyId() {
    const record = await find(COPY, 'payload').catch(allowing('zoneNotFound'));
    return record && (record.payload ?? '');
  }

  async function pull(since: string | null, size: number): Promise<ChangePage> {
    const reply = await timed(cloud.fetchChanges(since, size));
    if ('error' in reply && reply.error.code === 'limitExceeded' && size > 1) {
      return pull(since, Math.floor(size / 2));
    }
    const { records, deleted, token, moreComing } = valueOf(reply);
    // A record that failed fails the page, so that the cursor never passes it.
    const entries = Object.entries(records).map(([name, each]) => toEntry(name, valueOf(each)));
    return {
      entries: entries.filter(({ key }) => isEntry(key)),
      lostKeys: deleted.filter(isEntry),
      addedPhotos: photosIn(Object.keys(records)),
      removedPhotos: photosIn(deleted),
      cursor: token,
      more: moreComing,
    };
  }

  return {
    async status() {
      const status = valueOf(await timed(cloud.accountStatus()));
      if (status === 'noAccount' || status === 'restricted') return { kind: 'signedOut' };
      if (status === 'temporarilyUnavailable') throw new SyncError('accountOnHold', status);
      if (status !== 'available') throw new SyncError('unreachable', status);
      return { kind: 'signedIn', account: valueOf(await timed(cloud.userRecordName())) };
    },

    onAccountChange(listener) {
      const subscription = cloud.addListener('onAccountChange', listener);
      return () => subscription.remove();
    },

    copyId,

    async createCopy(payload) {
      valueOf(await timed(cloud.saveZone()));
      const existing = await copyId();
      if (existing === null) await one(COPY, cloud.saveRecords([{ name: COPY, payload }]));
      return existing ?? payload;
    },

    pull: (since) => pull(since, PAGE_SIZE),

    async lookUp(keys) {
      const found = await forEachRecord(keys, (some) =>
        timed(cloud.fetchRecords(some, ['payload'])),
      );
      return new Map(
        [...found].map(([key, result]) => {
          if (hasCode(result, 'unknownItem')) return [key, null];
          return [key, result instanceof SyncError ? result : toEntry(key, result)];
        }),
      );
    },

    async push(changes) {
      const results = await forEachRecord(
        changes.map(({ key }) => key),
        (some) =>
          timed(cloud.saveRecords(changes.filter(({ key }) => some.includes(key)).map(toDraft))),
      );
      return new Map(
        [...results].flatMap(([key, result]) => (result === true ? [] : [[key, result] as const])),
      );
    },

    async uploadPhoto(name, bytes) {
      // A name is never reused for other bytes, so a photo that is there already is this one.
      if (await find(PHOTO + name, 'payload')) return;
      await one(PHOTO + name, cloud.saveFile(PHOTO + name, bytes), PHOTO_LIMIT_MS);
    },

    async downloadPhoto(name) {
      const record = await find(PHOTO + name, 'file', PHOTO_LIMIT_MS);
      if (record && !record.file) throw new SyncError('photo', 'assetNotAvailable');
      return record?.file ?? null;
    },

    async removePhoto(name) {
      await one(PHOTO + name, cloud.deleteRecords([PHOTO + name])).catch(allowing('unknownItem'));
    },
  };
}
