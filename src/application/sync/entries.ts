import * as z from 'zod';
import { RECORD_KINDS, type RecordKind, type RecordOf } from '@/domain/records';
import { recordSchemas } from '@/domain/schemas/records';
import type { SetAside } from '@/services/types/queries/sync';
import type { Tables } from '@/services/types/store';
import type { SyncEntry } from '@/services/types/syncStore';
import { mergeIncoming } from '../incoming';

/** Raise this when a record changes in a way that earlier releases must not read. */
const FORMAT = 1;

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

function read({ key, payload }: SyncEntry): Reading {
  const sent = envelope.safeParse(parseJson(payload)).data;
  if (!sent) return 'invalid';
  const kind = RECORD_KINDS.find((one) => key.startsWith(keyOf(one, '')));
  if (!kind || sent.format > FORMAT) return 'newer';
  const record = recordSchemas[kind].safeParse(sent.record).data;
  if (!record || keyOf(kind, record.id) !== key) return 'invalid';
  // Fields that this release does not know would be dropped by its next edit.
  const hasMore = Object.keys(sent.record as object).some((field) => !(field in record));
  return hasMore ? 'newer' : { kind, record };
}

/**
 * Merges what can be read and keeps the rest aside, inside the caller's transaction. Returns how
 * many records changed, and the keys that a newer release wrote, which must not be overwritten.
 */
export async function receive(tables: Tables, entries: readonly SyncEntry[]) {
  const readings = entries.map((entry) => ({ entry, reading: read(entry) }));
  const aside = readings.flatMap(({ entry: { key, payload }, reading }) =>
    typeof reading === 'string' ? [{ key, payload, reason: reading }] : [],
  );
  await tables.sync.dropAside(entries.map(({ key }) => key));
  await tables.sync.putAside(aside);

  let changed = 0;
  for (const kind of RECORD_KINDS) {
    const records = readings.flatMap(({ reading }) =>
      typeof reading !== 'string' && reading.kind === kind ? [reading.record] : [],
    );
    changed += await mergeIncoming(tables, kind, records, 'sync');
  }
  const keysOf = (reason: SetAside['reason']) =>
    aside.filter((one) => one.reason === reason).map(({ key }) => key);
  await sendAgain(tables, keysOf('invalid'));
  return { changed, newerKeys: new Set(keysOf('newer')) };
}

/** Queues this device's version, where it has one, of entries that were lost or damaged. */
export async function sendAgain({ sync }: Tables, keys: readonly string[]) {
  for (const kind of RECORD_KINDS) await sync.mark(kind, idsOf(kind, keys), 'unsent');
}
