import type { Category, Tag } from './records';
import { nameKey } from './text';

/** A starter category's name in every language. */
export interface Aliased {
  aliases?: string[];
}

/**
 * A category or tag as the user sees it. Records given the same name on two devices are one
 * entry: `ids` lists them all, filters match any of them, and an edit applies to all of them.
 * Nothing is rewritten to merge them, so every device reaches the same result.
 */
export type Label<R extends Category | Tag = Category | Tag> = R & Aliased & { ids: string[] };

/** Every name that means this label. */
export const namesOf = ({ name, aliases = [] }: Label) => [name, ...aliases];

export interface Catalog {
  categories: Label<Category>[];
  tags: Label<Tag>[];
}

/** Far apart from each other, and from the warm tones of Uncategorised. New labels take them in order. */
export const LABEL_COLORS = {
  denim: '#4877BC',
  clay: '#C0583A',
  fern: '#35855A',
  orchid: '#AE5CA3',
  teal: '#1B8490',
  olive: '#74802C',
  rose: '#E45C8A',
  iris: '#7E54C6',
  sage: '#7E907E',
  berry: '#C03866',
  cornflower: '#6684F6',
  leaf: '#36A036',
  plum: '#78647E',
  lilac: '#AE70E4',
  blush: '#B47884',
  heather: '#8A84BA',
} as const;

export type LabelColor = keyof typeof LABEL_COLORS;
export const COLOR_NAMES = Object.keys(LABEL_COLORS) as LabelColor[];

/** The palette's nearest colour. A label from an earlier release keeps one that may not be in it. */
export function colorName(color: string): LabelColor {
  const channel = (hex: string, at: number) => parseInt(hex.slice(at, at + 2), 16);
  const distance = (name: LabelColor) =>
    Math.hypot(...[1, 3, 5].map((at) => channel(color, at) - channel(LABEL_COLORS[name], at)));
  return COLOR_NAMES.reduce((best, name) => (distance(name) < distance(best) ? name : best));
}

function groupByName<R extends Category | Tag>(records: readonly (R & Aliased)[]): Label<R>[] {
  const labels = new Map<string, Label<R>>();
  const live = records.filter((record) => !record.deleted);
  const starters = new Map(
    live.flatMap((one) => (one.aliases ?? []).map((alias) => [nameKey(alias), one] as const)),
  );
  for (const record of live.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const starter = starters.get(nameKey(record.name));
    const key = nameKey((starter ?? record).name);
    const label = labels.get(key) ?? ({ ...record, ids: [] } as Label<R>);
    label.ids.push(record.id);
    // A "Küche" that the user made is the starter Kitchen, and keeps the name that they gave it.
    if (starter && record !== starter)
      Object.assign(label, { name: record.name, aliases: starter.aliases });
    labels.set(key, label);
  }
  return [...labels.values()];
}

export const buildCatalog = (categories: readonly Category[], tags: readonly Tag[]): Catalog => ({
  categories: groupByName(categories).sort((a, b) => a.sortOrder - b.sortOrder),
  tags: groupByName(tags).sort((a, b) => (nameKey(a.name) < nameKey(b.name) ? -1 : 1)),
});

/** Undefined means Uncategorised: no category, or one that has been deleted. */
export const categoryOf = (catalog: Catalog, id: string | null | undefined) =>
  id ? catalog.categories.find(({ ids }) => ids.includes(id)) : undefined;

export const tagsOf = (catalog: Catalog, tagIds: readonly string[]) =>
  catalog.tags.filter(({ ids }) => ids.some((id) => tagIds.includes(id)));
