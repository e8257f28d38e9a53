import { type JournalEntry, revise } from '../records';
import {
  blankOn,
  contentOf,
  type EntryContent,
  hasText,
  isBlank,
  sameContent,
  textFields,
  wholeText,
} from './content';
import { without, withPhotos } from './photos';

/** An entry as it stands in the editor, which the database may not have yet. */
export interface Draft {
  id: string;
  /** Counts the entry's edits on this device. The database notes how far it has stored them. */
  editCount: number;
  content: EntryContent;
  /** What the editor last shared with the stored entry. A difference on either side is an edit. */
  base: EntryContent;
  /** Words on their way to the database. If the app closes, they may or may not have arrived. */
  sent?: EntryContent;
  /** In a draft that is set aside: the text after the last key that added something. */
  written?: string;
}

/** Photos can arrive after their entry was left, so an edit of them alone never revives a deleted one. */
export const editsOnlyPhotos = ({ content, base }: Draft) =>
  !isBlank(base) && sameContent({ ...content, photos: base.photos }, base);

export interface Author {
  authorId: string;
  now: number;
  newId(): string;
}

export const newEntry = (
  id: string,
  { day, mood, text, photos }: EntryContent,
  { authorId, now }: Author,
): JournalEntry => ({
  id,
  day,
  mood,
  ...textFields(text),
  createdAt: now,
  updatedAt: now,
  deleted: false,
  textSeen: { [authorId]: now },
  otherVersionOf: null,
  ...withPhotos({}, photos, now),
});

/** A blank entry becomes a tombstone with no words, so that they reach no backup and leave iCloud. */
export function rewrite(stored: JournalEntry, content: EntryContent, { authorId, now }: Author) {
  const deleted = isBlank(content);
  const { day, mood, text, photos } = deleted ? blankOn(stored.day) : content;
  const entry = revise(
    stored,
    { deleted, day, mood, ...textFields(text), ...withPhotos(stored, photos, now) },
    now,
  );
  if (!entry || text === wholeText(stored)) return entry;
  return { ...entry, textSeen: { ...entry.textSeen, [authorId]: entry.updatedAt } };
}

/** `theirs`, with each change that leads from `base` to `content`. */
function withEdits(theirs: EntryContent, base: EntryContent, content: EntryContent): EntryContent {
  const pick = <Field extends keyof EntryContent>(field: Field) =>
    content[field] === base[field] ? theirs[field] : content[field];
  const kept = without(theirs.photos, without(base.photos, content.photos));
  const combined = [...new Set([...kept, ...without(content.photos, base.photos)])];
  const photos = theirs.photos.join() === base.photos.join() ? content.photos : combined;
  return { day: pick('day'), mood: pick('mood'), text: pick('text'), photos };
}

/**
 * The records that store a draft over the entry as it is now. A field that the draft has not
 * edited keeps its stored value, and text that the draft never saw is kept as the other version.
 */
export function applyDraft(draft: Draft, stored: JournalEntry | undefined, author: Author) {
  const live = stored && !stored.deleted ? contentOf(stored) : undefined;
  const base = live && draft.sent && sameContent(live, draft.sent) ? draft.sent : draft.base;
  const content = live ? withEdits(live, base, draft.content) : draft.content;

  const created = isBlank(content) ? null : newEntry(draft.id, content, author);
  const unseen = live && hasText(live) && live.text !== base.text && live.text !== content.text;
  return {
    entry: stored ? rewrite(stored, content, author) : created,
    otherVersion: unseen
      ? { ...newEntry(author.newId(), { ...live, photos: [] }, author), otherVersionOf: draft.id }
      : null,
  };
}

/** The draft after its entry has changed: each field that the editor has not edited follows. */
export function followEntry({ id, editCount, content, base }: Draft, entry: EntryContent): Draft {
  // Edited text keeps its old base, which is how the next save knows what it never saw.
  const text = content.text === base.text ? entry.text : base.text;
  return { id, editCount, content: withEdits(entry, base, content), base: { ...entry, text } };
}
