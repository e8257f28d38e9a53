import { LIMITS } from '../limits';
import type { JournalEntry } from '../records';
import { lengthOf } from '../text';

export const MOODS = [1, 2, 3, 4, 5] as const;
export type Mood = (typeof MOODS)[number];

/** The part of an entry that its writer chooses. */
export type EntryContent = Pick<JournalEntry, 'day' | 'mood' | 'text'>;

export const contentOf = ({ day, mood, text }: EntryContent): EntryContent => ({ day, mood, text });

export const sameContent = (a: EntryContent, b: EntryContent) =>
  a.day === b.day && a.mood === b.mood && a.text === b.text;

/** An entry with no text and no mood is not kept. */
export const isBlank = ({ mood, text }: EntryContent) => mood === null && text.trim() === '';

export const isTooLong = (text: string) =>
  text.length > LIMITS.journalText && lengthOf(text) > LIMITS.journalText;

/** Marks what SQLite's text cannot hold: a NUL, or half of a surrogate pair. */
export const storable = (text: string) =>
  text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\0]/g, (found) =>
    found.length === 2 ? found : '\ufffd',
  );
