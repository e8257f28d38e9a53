import * as z from 'zod';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '@/domain/records';
import { tracked } from '@/domain/schemas/fields';
import { readRecord } from '@/domain/schemas/readRecord';
import type { SetAside } from '@/services/types/queries/sync';
import type { Tables } from '@/services/types/store';
import type { SyncEntry } from '@/services/types/syncStore';
import { mergeIncoming } from './incoming';

/**
 * A new optional field or a new kind leaves this as it is. Raise it only for a record that earlier
 * releases would get wrong by applying the fields that they know.
 */
const FORMAT = 2;

const envelope = z.object({ format: z.int().positive(), record: z.unknown() });

export const keyOf = (kind: RecordKind, id: string) => `${kind}.${id}`;

export const payloadOf = (record: RecordOf<RecordKind>) =>
  JSON.stringify({ format: FORMAT, record });

/** The ids among these keys that belong to one kind. */
const idsOf = (kind: RecordKind, keys: readonly string[]) =>
  keys.filter((key) => key.startsWith(keyOf(kind, ''))).map((key) => key.slice(kind.length + 1));

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

type Reading = { kind: RecordKind; record: RecordOf<RecordKind> } | SetAside['reason'];

async function read({ records }: Tables, { key, payload }: SyncEntry): Promise<Reading> {
  const sent = envelope.safeParse(parseJson(payload)).data;
  if (!sent) return 'invalid';
  const kind = RECORD_KINDS.find((one) => key.startsWith(keyOf(one, '')));
  if (!kind || sent.format > FORMAT) return 'newer';
  const { record } = readRecord(kind, sent.record);
  const theirs = record ?? tracked.safeParse(sent.record).data;
  if (!theirs || keyOf(kind, theirs.id) !== key) return 'invalid';
  if (record) return { kind, record };
  // A value that this release does not know looks like damage, so only the stamp can tell whether
  // the version here may take its place.
  const [ours] = await records.get(kind, [theirs.id]);
  return ours && ours.updatedAt >= theirs.updatedAt ? 'invalid' : 'newer';
}

/**
 * Merges what can be read and keeps the rest aside, inside the caller's transaction. Returns
 * the keys that a newer release wrote, which must not be overwritten.
 */
export async function receive(tables: Tables, entries: readonly SyncEntry[]) {
  const readings: { entry: SyncEntry; reading: Reading }[] = [];
  for (const entry of entries) readings.push({ entry, reading: await read(tables, entry) });
  const aside = readings.flatMap(({ entry: { key, payload }, reading }) =>
    typeof reading === 'string' ? [{ key, payload, reason: reading }] : [],
  );
  await tables.sync.dropAside(entries.map(({ key }) => key));
  await tables.sync.putAside(aside);

  for (const kind of RECORD_KINDS) {
    const records = readings.flatMap(({ reading }) =>
      typeof reading !== 'string' && reading.kind === kind ? [reading.record] : [],
    );
    await mergeIncoming(tables, kind, records, 'sync');
  }
  const keysOf = (reason: SetAside['reason']) =>
    aside.filter((one) => one.reason === reason).map(({ key }) => key);
  await sendAgain(tables, keysOf('invalid'));
  return new Set(keysOf('newer'));
}

/** Queues this device's version, where it has one, of entries that were lost or damaged. */
export async function sendAgain({ sync }: Tables, keys: readonly string[]) {
  for (const kind of RECORD_KINDS) await sync.mark(kind, idsOf(kind, keys), 'unsent');
}
