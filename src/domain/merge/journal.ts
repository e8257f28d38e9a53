import { wholeText } from '../journal/content';
import { mergePhotos, photoFields, stampsOf } from '../journal/photos';
import type { JournalEntry } from '../records';
import { mergeFields } from './fields';
import { higher, newerOf } from './order';

type Writing = Pick<JournalEntry, 'text' | 'overflow' | 'textSeen'>;

const NO_WRITING: Writing = { text: '', overflow: undefined, textSeen: {} };

const writingOf = ({ text, overflow, textSeen }: JournalEntry): Writing => ({
  text,
  overflow,
  textSeen,
});

/** When the text last changed. Stamps never go back, so this is after all that it has seen. */
export const writtenAt = ({ textSeen }: Writing) => Math.max(0, ...Object.values(textSeen));

/** Whether `reader` holds this text, or was written over it knowingly. */
function hasSeen(reader: Writing, writing: Writing): boolean {
  if (wholeText(reader) === wholeText(writing)) return true;
  const stamp = writtenAt(writing);
  return (
    writtenAt(reader) > stamp &&
    Object.entries(writing.textSeen).every(
      ([device, at]) => at < stamp || (reader.textSeen[device] ?? -1) >= stamp,
    )
  );
}

/** A 32-bit polynomial hash. It only has to tell apart texts written in the same millisecond. */
const fingerprint = (text: string) =>
  text.split('').reduce((hash, unit) => (Math.imul(hash, 65599) + unit.charCodeAt(0)) >>> 0, 0);

/**
 * The id and the stamp come from what is rescued alone. Every device therefore makes the same entry,
 * and making it again never undoes the user's edit or delete of it.
 */
const asOtherVersion = (entry: JournalEntry, stamp: number, rescued: string): JournalEntry => ({
  ...entry,
  id: `other-${stamp}-${fingerprint(`${entry.id} ${rescued}`)}`,
  updatedAt: stamp,
  changedAt: undefined,
  otherVersionOf: entry.id,
});

/**
 * The text follows the later change of text, each photo its own later change, and so do the day and
 * the mood. Against a delete the later side wins
 * whole: a tombstone has no words to give, and one that took on newer text would claim to have seen it.
 */
function combine(a: JournalEntry, b: JournalEntry): JournalEntry {
  if (a.deleted || b.deleted) return newerOf(a, b);
  return {
    ...mergeFields(a, b),
    ...higher(writingOf(a), writingOf(b), (writing) => [writtenAt(writing)]),
    ...mergePhotos(a, b),
  };
}

/** What `record` has lost of `entry` to a rival that never saw it, as an entry of its own. */
function rescue(entry: JournalEntry, rival: JournalEntry, record: JournalEntry): JournalEntry[] {
  if (entry.deleted) return [];
  const seen = stampsOf(rival);
  const unseen = Object.entries(stampsOf(entry)).filter(
    ([name, at]) => record.deleted && entry.photos?.includes(name) && at > (seen[name] ?? -1),
  );
  const names = unseen.map(([name]) => name);
  const pictured = { ...entry, ...photoFields(names, Object.fromEntries(unseen)) };

  const text = wholeText(entry);
  const hidden = record.deleted || wholeText(record) !== text;
  if (text.trim() !== '' && hidden && !hasSeen(rival, entry)) {
    return [asOtherVersion(pictured, writtenAt(entry), text)];
  }
  if (names.length === 0) return [];
  const addedAt = Math.max(...unseen.map(([, at]) => at));
  return [asOtherVersion({ ...pictured, ...NO_WRITING }, addedAt, names.join())];
}

export function mergeEntries(a: JournalEntry, b: JournalEntry) {
  const record = combine(a, b);
  return { record, rescued: [...rescue(a, b, record), ...rescue(b, a, record)] };
}
