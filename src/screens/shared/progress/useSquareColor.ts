import { useCallback } from 'react';
import { categoryOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { useColors } from '@/theme';
import { useCatalog } from '../hooks/useLiveState';

/** The colour of an item's square in the mosaic. */
export function useSquareColor() {
  const catalog = useCatalog();
  const { uncategorised } = useColors();
  return useCallback(
    ({ categoryId }: Pick<Item, 'categoryId'>) =>
      categoryOf(catalog, categoryId)?.color ?? uncategorised,
    [catalog, uncategorised],
  );
}
