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

export const LABEL_COLORS = {
  clay: '#C0583A',
  ochre: '#A1751A',
  olive: '#74802C',
  fern: '#35855A',
  teal: '#1B8490',
  denim: '#4877BC',
  iris: '#8369C4',
  orchid: '#AE5CA3',
  rose: '#C8506E',
  stone: '#827870',
} as const;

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
