import type { Category, Tag } from './records';
import { nameKey } from './text';

/**
 * A category or tag as the user sees it. Records given the same name on two devices are one
 * entry: `ids` lists them all, filters match any of them, and an edit applies to all of them.
 * Nothing is rewritten to merge them, so every device reaches the same result.
 */
export type Label<R extends Category | Tag = Category | Tag> = R & { ids: string[] };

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

function groupByName<R extends Category | Tag>(records: readonly R[]): Label<R>[] {
  const labels = new Map<string, Label<R>>();
  const live = records.filter((record) => !record.deleted);
  for (const record of live.sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const key = nameKey(record.name);
    const label = labels.get(key);
    if (label) label.ids.push(record.id);
    else labels.set(key, { ...record, ids: [record.id] });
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
