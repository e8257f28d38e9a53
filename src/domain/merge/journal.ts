import type { JournalEntry } from '../records';
import { higher, newerOf } from './order';

type Writing = Pick<JournalEntry, 'text' | 'textSeen'>;

const writingOf = ({ text, textSeen }: JournalEntry): Writing => ({ text, textSeen });
const withoutWriting = (entry: JournalEntry) => ({ ...entry, text: '', textSeen: {} });

/** When the text last changed. Stamps never go back, so this is after all that it has seen. */
const writtenAt = ({ textSeen }: Writing) => Math.max(0, ...Object.values(textSeen));

/** Whether `reader` holds this text, or was written over it knowingly. */
function hasSeen(reader: Writing, writing: Writing): boolean {
  if (reader.text === writing.text) return true;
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
 * The id and the stamp come from the text alone. Every device therefore makes the same entry, and
 * making it again never undoes the user's edit or delete of it.
 */
const asOtherVersion = (entry: JournalEntry): JournalEntry => ({
  ...entry,
  id: `other-${writtenAt(entry)}-${fingerprint(`${entry.id} ${entry.text}`)}`,
  updatedAt: writtenAt(entry),
  otherVersionOf: entry.id,
});

/**
 * The text follows the later change of text, and the rest follows the later write, so a change of
 * mood never brings old words back. Against a delete the later side wins whole: a tombstone has no
 * words to give, and one that took on newer text would claim to have seen it.
 */
function combine(a: JournalEntry, b: JournalEntry): JournalEntry {
  const last = newerOf(a, b);
  if (a.deleted || b.deleted) return last;
  return {
    ...newerOf(withoutWriting(a), withoutWriting(b)),
    ...higher(writingOf(a), writingOf(b), (writing) => [writtenAt(writing)]),
  };
}

/** Text that is replaced or deleted by a write that never saw it becomes an entry of its own. */
export function mergeEntries(a: JournalEntry, b: JournalEntry) {
  const record = combine(a, b);
  const rescue = (entry: JournalEntry, rival: JournalEntry) => {
    const hadText = !entry.deleted && entry.text.trim() !== '';
    const hidden = record.deleted || record.text !== entry.text;
    return hadText && hidden && !hasSeen(rival, entry) ? [asOtherVersion(entry)] : [];
  };
  return { record, rescued: [...rescue(a, b), ...rescue(b, a)] };
}
