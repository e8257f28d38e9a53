import { categoryOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { useCatalog } from '../hooks/useLiveState';

/** The colour of an item's tiles: its category's, or null for the pattern's own warm tones. */
export function useTileColor() {
  const catalog = useCatalog();
  return ({ categoryId }: Pick<Item, 'categoryId'>) =>
    categoryOf(catalog, categoryId)?.color ?? null;
}
