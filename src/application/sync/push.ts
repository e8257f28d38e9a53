import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import { failedWith, SyncError, type VersionedEntry } from '@/services/types/syncStore';
import { mergeIncoming } from './incoming';
import { keyOf, payloadOf, receive } from './entries';
import type { Session } from './session';

const BATCH = 200;
const CONFLICT_TRIES = 3;

/**
 * Merges the store's versions of these records into the database, then saves those that still
 * differ. Whatever a merge rescues is therefore on disk before the store's version is replaced.
 * Returns the errors by key.
 */
async function send(session: Session, kind: RecordKind, ids: readonly string[]) {
  const { app, request, requestWrite } = session;
  const found = await request((store) => store.lookUp(ids.map((id) => keyOf(kind, id))));
  const errors = new Map<string, SyncError>();
  const theirs = new Map<string, VersionedEntry>();
  for (const [key, result] of found) {
    if (result instanceof SyncError) errors.set(key, result);
    else if (result) theirs.set(key, result);
  }

  const { newerKeys, unsent } = await app.writeInBackground(async (tables) => ({
    newerKeys: await receive(tables, [...theirs.values()]),
    unsent: await tables.sync.unsentAmong(kind, ids),
  }));
  const outgoing = unsent
    .map((record) => ({ record, key: keyOf(kind, record.id) }))
    .filter(({ key }) => !errors.has(key) && !newerKeys.has(key));
  const mustWait = [...errors.values()].some(({ retryAfterMs }) => retryAfterMs > 0);
  if (outgoing.length === 0 || mustWait) return errors;

  const changes = outgoing.map(({ key, record }) => ({
    key,
    payload: payloadOf(record),
    version: theirs.get(key)?.version ?? null,
  }));
  const refusals = await requestWrite((store) => store.push(changes));
  const saved = outgoing.filter(({ key }) => !refusals.has(key));
  // A row that was edited meanwhile differs from what was saved, and so stays unsent.
  await app.writeInBackground(async (tables) => {
    const records = saved.map(({ record }) => record);
    await mergeIncoming(tables, kind, records, 'sync');
    await tables.sync.dropAside(saved.map(({ key }) => key));
  });
  return new Map([...errors, ...refusals]);
}

/** Sends one batch, looking again at records that conflict. Returns how many failed. */
async function sendBatch(session: Session, kind: RecordKind, batch: readonly string[]) {
  let failed = 0;
  for (let ids = batch, tries = 1; ids.length > 0; tries++) {
    const errors = await send(session, kind, ids);
    const isRetried = (error?: SyncError) =>
      tries < CONFLICT_TRIES && failedWith(error, 'conflict') && !error?.retryAfterMs;
    const final = [...errors.values()].filter((error) => !isRetried(error));
    final.sort((a, b) => b.retryAfterMs - a.retryAfterMs).forEach(session.skipOrThrow);
    failed += final.length;
    ids = ids.filter((id) => isRetried(errors.get(keyOf(kind, id))));
  }
  return failed;
}

export async function pushChanges(session: Session) {
  for (const kind of RECORD_KINDS) {
    for (let after = 0; ;) {
      const rows = await session.app.store.read(({ sync }) => sync.unsent(kind, after, BATCH));
      const last = rows[rows.length - 1];
      if (!last) break;
      const ids = rows.map(({ id }) => id);
      // A few refused records hold up no others. A whole refused batch means that all would be.
      if ((await sendBatch(session, kind, ids)) === BATCH) break;
      after = last.seq;
    }
  }
}
