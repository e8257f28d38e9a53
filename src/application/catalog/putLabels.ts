import type { Catalog } from '@/domain/catalog';
import type { LabelKind } from '@/domain/labelForm';
import type { Tag } from '@/domain/records';
import type { Tables } from '@/services/types/store';

/** Stores new labels. Categories go after those in the catalog. */
export function putLabels({ records }: Tables, catalog: Catalog, kind: LabelKind, labels: Tag[]) {
  if (kind === 'tag') return records.put('tag', labels);
  const next = (catalog.categories.at(-1)?.sortOrder ?? -1) + 1;
  const categories = labels.map((label, at) => ({ ...label, sortOrder: next + at }));
  return records.put('category', categories);
}
