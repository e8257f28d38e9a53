import { isFromFuture } from '../clockSlack';
import { mergeRecords } from '../merge/merge';
import type { JournalEntry, RecordKind, RecordOf } from '../records';

/**
 * Whether a backup's record would replace an edit here only because it is stamped in the future.
 * A first category that was never edited has the stamp 0.
 */
export const winsByWrongClock = (
  theirs: { updatedAt: number },
  ours: { updatedAt: number } | undefined,
  now: number,
) =>
  ours !== undefined &&
  ours.updatedAt > 0 &&
  theirs.updatedAt > ours.updatedAt &&
  isFromFuture(theirs.updatedAt, now);

/** The backup's words as an entry of their own, unless the entry here has seen them. */
function unseenWords(theirs: JournalEntry, ours: JournalEntry): JournalEntry[] {
  const later = theirs.updatedAt + 1;
  const winner = { ...ours, updatedAt: later, textSeen: { ...ours.textSeen, restore: later } };
  return mergeRecords('journal', winner, theirs).rescued;
}

/** What a restore merges of a backup's records, given the stored ones with the same ids. */
export function recordsToMerge<K extends RecordKind>(
  kind: K,
  records: readonly RecordOf<K>[],
  stored: readonly RecordOf<K>[],
  now: number,
): RecordOf<K>[] {
  const storedById = new Map(stored.map((record) => [record.id, record]));
  return records.flatMap((theirs) => {
    const ours = storedById.get(theirs.id);
    if (!winsByWrongClock(theirs, ours, now)) return [theirs];
    // For an entry deleted here, the restore offers to bring it back instead.
    if (kind !== 'journal' || ours?.deleted) return [];
    return unseenWords(theirs as JournalEntry, ours as JournalEntry) as RecordOf<K>[];
  });
}
