import { mergeRecords } from '@/domain/merge/merge';
import { isSame } from '@/domain/merge/order';
import type { RecordKind, RecordOf } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import { keepBeforeMerge } from '../journal/versions';

/** For kinds with earlier versions: keeps the version here before a merge replaces it. */
const KEEP_REPLACED: {
  [K in RecordKind]?: (tables: Tables, ours: RecordOf<K>, merged: RecordOf<K>) => Promise<void>;
} = { journal: keepBeforeMerge };

/**
 * Merges valid records from elsewhere into the database, inside the caller's transaction, and
 * returns the records that it added or changed. Sync and restore share this one rule.
 *
 * Records from `sync` are what the sync store holds now, so a row stays unsent exactly when it
 * differs from them. Whatever a `backup` changes is unsent.
 */
export async function mergeIncoming<K extends RecordKind>(
  tables: Tables,
  kind: K,
  incoming: readonly RecordOf<K>[],
  source: 'sync' | 'backup',
): Promise<{ before: RecordOf<K> | undefined; after: RecordOf<K> }[]> {
  const stored = await tables.records.get(
    kind,
    incoming.map(({ id }) => id),
  );
  const before = new Map(stored.map((record) => [record.id, record]));
  const after = new Map<string, { record: RecordOf<K>; theirs: RecordOf<K> }>();
  const rescued: RecordOf<K>[] = [];
  for (const theirs of incoming) {
    const ours = after.get(theirs.id)?.record ?? before.get(theirs.id);
    const merged = mergeRecords(kind, ours ?? theirs, theirs);
    after.set(theirs.id, { record: merged.record, theirs });
    rescued.push(...merged.rescued);
  }

  const changed = { sent: [] as RecordOf<K>[], unsent: [] as RecordOf<K>[] };
  const unchanged = { sent: [] as string[], unsent: [] as string[] };
  for (const [id, { record, theirs }] of after) {
    const mark = source === 'sync' && isSame(record, theirs) ? 'sent' : 'unsent';
    const ours = before.get(id);
    if (ours && isSame(ours, record)) unchanged[mark].push(id);
    else changed[mark].push(record);
    if (ours) await KEEP_REPLACED[kind]?.(tables, ours, record);
  }
  for (const mark of ['sent', 'unsent'] as const) {
    await tables.records.put(kind, changed[mark], mark, 'elsewhere');
    if (source === 'sync') await tables.sync.mark(kind, unchanged[mark], mark);
  }

  // Rescued records are new to the sync store, as those of a backup are.
  const added = rescued.length ? await mergeIncoming(tables, kind, rescued, 'backup') : [];
  const written = [...changed.sent, ...changed.unsent];
  return [...written.map((record) => ({ before: before.get(record.id), after: record })), ...added];
}
