import type { Aliased } from './catalog';
import type { Category } from './records';

type Starter = 'clothes' | 'kitchen' | 'books' | 'kids' | 'paperwork' | 'storage';

/** A fresh install's categories in one language. */
export type StarterNames = Record<Starter, string>;

/** Until it is renamed, a starter category is shown in one language and answers to them all. */
export function nameStarter(
  category: Category,
  { stored, shown, all }: { stored: StarterNames; shown: StarterNames; all: StarterNames[] },
): Category & Aliased {
  const starter = category.id.split('category-')[1] as Starter;
  if (category.renamed || category.name !== stored[starter]) return category;
  return { ...category, name: shown[starter], aliases: all.map((names) => names[starter]) };
}
