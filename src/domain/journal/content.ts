import { LIMITS } from '../limits';
import type { JournalEntry } from '../records';
import { lengthOf } from '../text';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

/** The part of an entry that its writer chooses. The text is whole, even over the limit. */
export interface EntryContent extends Pick<JournalEntry, 'day' | 'mood' | 'text'> {
  photos: readonly string[];
}

export const blankOn = (day: string): EntryContent => ({ day, mood: null, text: '', photos: [] });

type Text = Pick<JournalEntry, 'text' | 'overflow'>;

export const wholeText = ({ text, overflow = '' }: Text) => text + overflow;

/** A whole text as an entry stores it. */
export function textFields(whole: string): Text {
  if (!isTooLong(whole)) return { text: whole, overflow: undefined };
  // Twice the limit in UTF-16 units always holds the limit in characters.
  const characters = Array.from(whole.slice(0, 2 * LIMITS.journalText));
  const text = characters.slice(0, LIMITS.journalText).join('');
  return { text, overflow: whole.slice(text.length) };
}

export const contentOf = (entry: JournalEntry): EntryContent => ({
  day: entry.day,
  mood: entry.mood,
  text: wholeText(entry),
  photos: entry.photos ?? [],
});

export const sameContent = (a: EntryContent, b: EntryContent) =>
  a.day === b.day && a.mood === b.mood && a.text === b.text && a.photos.join() === b.photos.join();

export const hasText = ({ text }: { text: string }) => text.trim() !== '';

/** An entry with no text, no mood and no photo is not kept. */
export const isBlank = (content: EntryContent) =>
  content.mood === null && content.photos.length === 0 && !hasText(content);

export const isTooLong = (text: string) =>
  text.length > LIMITS.journalText && lengthOf(text) > LIMITS.journalText;

/** Marks what SQLite's text cannot hold: a NUL, or half of a surrogate pair. */
export const storable = (text: string) =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\0]/g, (found) =>
    found.length === 2 ? found : '\ufffd',
  );
