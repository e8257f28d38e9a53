import { type Catalog, categoryOf, type Label } from '../catalog';
import type { Category } from '../records';

export interface CategoryTotal {
  categoryId: string | null;
  total: number;
}

export interface CategoryShare {
  /** Undefined means Uncategorised. */
  category: Label<Category> | undefined;
  total: number;
}

/** Totals by the categories that the user sees: largest first, and Uncategorised last. */
export function categoryShares(catalog: Catalog, totals: readonly CategoryTotal[]) {
  const sums = new Map<CategoryShare['category'], number>();
  for (const { categoryId, total } of totals) {
    const category = categoryOf(catalog, categoryId);
    sums.set(category, (sums.get(category) ?? 0) + total);
  }
  const shareOf = (category?: Label<Category>): CategoryShare => ({
    category,
    total: sums.get(category) ?? 0,
  });
  const named = catalog.categories.map(shareOf).sort((a, b) => b.total - a.total);
  return [...named, shareOf()].filter(({ total }) => total > 0);
}

/** Rounded, but 100 only for the whole. */
export const percentOf = (part: number, whole: number) =>
  part === whole ? 100 : Math.min(99, Math.round((100 * part) / whole));
