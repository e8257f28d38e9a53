import { fieldGroups, pick, type Tracked } from './fieldStamps';
import { erasure, isBareTap, isErased } from './items';
import { contentOf, isBlank, textFields } from './journal/content';
import { withPhotos } from './journal/photos';
import { isSame } from './merge/order';
import type { Changes, Item, JournalEntry, RecordKind, RecordOf } from './records';

/** A field that has been changed again since the edit keeps its value. */
function earlierFields<R extends Tracked>(before: R, after: R, current: R) {
  const edited = fieldGroups(before, after).filter(
    (fields) =>
      !isSame(pick(before, fields), pick(after, fields)) &&
      isSame(pick(current, fields), pick(after, fields)),
  );
  return pick(before, edited.flat()) as Changes<R>;
}

/** The changes that take back an edit. */
export function reversal<K extends RecordKind>(
  kind: K,
  [before, after, current]: [RecordOf<K>, RecordOf<K>, RecordOf<K>],
  now: number,
): Changes<RecordOf<K>> {
  const changes = earlierFields(before, after, current);
  if (kind !== 'journal') return changes;
  const entry = current as JournalEntry;
  const reverted: JournalEntry = { ...entry, ...changes };
  const content = contentOf(reverted);
  // An entry that has been written and deleted again would come back with nothing in it.
  if (!reverted.deleted && isBlank(content)) return {};
  // With their old stamps, photos would lose to their own removal on another device.
  return { ...changes, ...withPhotos(entry, content.photos, now) };
}

/** A deleted entry holds nothing, so that its text reaches no backup and leaves iCloud. */
const TOMBSTONE: Changes<JournalEntry> = {
  deleted: true,
  mood: null,
  photos: undefined,
  ...textFields(''),
};

/**
 * The changes that take back the making of a record. Undo of a tap is not a deletion, but an item
 * that holds more than a tap waits in Recently deleted.
 */
export function removal<K extends RecordKind>(kind: K, record: RecordOf<K>) {
  if (kind === 'journal') return TOMBSTONE as Changes<RecordOf<K>>;
  const item = kind === 'item' && (record as Item);
  return (item && isBareTap(item) ? erasure(item) : { deleted: true }) as Changes<RecordOf<K>>;
}

/** A tombstone that has given up its content: an erased item, or any deleted entry. */
export const isBlankTombstone = <K extends RecordKind>(kind: K, record: RecordOf<K>) =>
  kind === 'item' ? isErased(record as Item) : kind === 'journal' && record.deleted;
