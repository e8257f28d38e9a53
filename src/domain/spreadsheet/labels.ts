import { namesOf } from '../catalog';
import { type LabelKind, labelsOf, NAME_LIMIT } from '../labelForm';
import { LIMITS } from '../limits';
import { lengthOf, nameKey } from '../text';
import type { Destination, Thing, Labels } from './plan.types';

/** A column with more different names than this is free text, and would swamp every picker. */
const MOST_NEW_LABELS = 200;

/** Matches the names in a file to categories and tags, in the order in which it is given them. */
export function createLabelling({ catalog, premium, phrases }: Destination, ownExport: boolean) {
  const newLabels: Labels = { category: [], tag: [] };
  const inNotes: Labels = { category: [], tag: [] };
  const room = {
    category: MOST_NEW_LABELS,
    tag: premium ? MOST_NEW_LABELS : LIMITS.freeTags - catalog.tags.length,
  };
  const reserved = phrases.uncategorised.map(nameKey);
  const noCategory = [...reserved, ...(ownExport ? [] : ['uncategorized'])];

  /** Gives the label's own spelling, or null when the name goes in the note. */
  function matcher(kind: LabelKind) {
    const byKey = new Map<string, string | null>(
      labelsOf(catalog, kind).flatMap((label) =>
        namesOf(label).map((name) => [nameKey(name), label.name]),
      ),
    );
    return (name: string) => {
      const exact = nameKey(name);
      const unstopped = exact.replace(/\.$/, '');
      const key = !ownExport && !byKey.has(exact) && byKey.has(unstopped) ? unstopped : exact;
      if (!byKey.has(key)) {
        const fits =
          newLabels[kind].length < room[kind] &&
          lengthOf(name) <= NAME_LIMIT[kind] &&
          !reserved.includes(key);
        (fits ? newLabels : inNotes)[kind].push(name);
        byKey.set(key, fits ? name : null);
      }
      return byKey.get(key) ?? null;
    };
  }
  const match = { category: matcher('category'), tag: matcher('tag') };

  function sort(kind: LabelKind, names: readonly string[], noteLines: (string | null)[]) {
    const labels = names.map(match[kind]);
    const rest = names.filter((_, index) => !labels[index]);
    if (rest.length > 0) noteLines.push(phrases.inNote(kind, rest.join(', ')));
    return [...new Set(labels)].filter((name) => name !== null);
  }

  return {
    newLabels,
    inNotes,
    /** Rewrites a thing's category, tags and note. */
    label(thing: Thing) {
      const lines = [thing.note];
      const { category } = thing;
      const named = category && !noCategory.includes(nameKey(category)) ? [category] : [];
      thing.category = sort('category', named, lines)[0] ?? null;
      thing.tags = sort('tag', thing.tags, lines);
      thing.note = lines.filter(Boolean).join('\n') || null;
    },
  };
}
