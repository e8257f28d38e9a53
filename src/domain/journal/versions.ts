import { type EntryContent, hasText, isBlank, sameContent } from './content';
import { longest } from './longest';
import { without } from './photos';

/** About four words. Losing less than this is ordinary editing, unless it is half of the text. */
const LARGE_CUT = 20;

/** An entry as it once stood on this device. */
export interface Version extends EntryContent {
  seq: number;
  keptAt: number;
  /** A `cut` may be the start of a large one, and is dropped if it proves small. */
  reason: 'cut' | 'whole' | 'deleted';
}

/** What is left of `before` once the start and the end that it shares with `after` are taken off. */
function changedLength(before: string, after: string) {
  const shortest = Math.min(before.length, after.length);
  const start = longest(shortest, (length) => before.slice(0, length) === after.slice(0, length));
  const end = longest(shortest - start, (length) => before.slice(-length) === after.slice(-length));
  return before.slice(start, before.length - end).trim().length;
}

/** Whether an edit did more than take text away. */
export const addsText = (before: string, after: string) => changedLength(after, before) > 0;

function missingWordsLength(before: string, after: string) {
  const spare = new Map<string, number>();
  for (const word of after.split(/\s+/)) spare.set(word, (spare.get(word) ?? 0) + 1);
  let missing = 0;
  for (const word of before.split(/\s+/)) {
    const count = spare.get(word) ?? 0;
    if (count > 0) spare.set(word, count - 1);
    else if (word) missing += word.length + 1;
  }
  return missing;
}

/** Counting words suits edits that are far apart, and the other count suits scripts with no spaces. */
function lostLength(before: string, after: string) {
  const changed = changedLength(before, after);
  return changed && Math.min(changed, missingWordsLength(before, after));
}

const losesPhoto = (before: EntryContent, after: EntryContent) =>
  without(before.photos, after.photos).length > 0;

/** Whether `outer` has every word and photo of `inner`. */
export const holdsAll = (outer: EntryContent, inner: EntryContent) =>
  !losesPhoto(inner, outer) && lostLength(inner.text, outer.text) === 0;

export function isLargeCut(before: EntryContent, after: EntryContent) {
  const lost = lostLength(before.text, after.text);
  const large = lost > 0 && lost >= Math.min(LARGE_CUT, before.text.trim().length / 2);
  return large || losesPhoto(before, after);
}

/** A version brings back any text and photos that it has. Later photos, the mood and the date stay. */
export const withVersion = (current: EntryContent, version: EntryContent): EntryContent => ({
  ...current,
  text: hasText(version) ? version.text : current.text,
  photos: [...version.photos, ...without(current.photos, version.photos)],
});

/** Of versions listed newest first, those that offer something: no repeats, and no small cuts. */
export const worthShowing = (versions: readonly Version[], current: EntryContent) =>
  versions.reduce<Version[]>((shown, version, index) => {
    const isRepeat = [current, ...shown].some((later) =>
      sameContent(later, withVersion(later, version)),
    );
    const isSmall =
      version.reason === 'cut' && !isLargeCut(version, versions[index - 1] ?? current);
    const isEmpty = isBlank({ ...version, mood: null });
    return isRepeat || isSmall || isEmpty ? shown : [...shown, version];
  }, []);
