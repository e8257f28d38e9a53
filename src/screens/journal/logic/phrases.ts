import { t } from 'i18next';
import type { Catalog } from '@/domain/catalog';
import type { Mood } from '@/domain/journal/words';
import type { DayHaul } from '@/services/types/queries/journal';

const CATEGORIES_NAMED = 3;

export const moodName = (mood: number) => t(`journal.moods.level${mood as Mood}`);

/** "Kitchen, Books", or nothing when the day's items have no category. */
export function categoryNames({ categoryIds }: DayHaul, { categories }: Catalog): string {
  const names = categories
    .filter(({ ids }) => ids.some((id) => categoryIds.includes(id)))
    .map(({ name }) => name);
  return names.slice(0, CATEGORIES_NAMED).join(', ') + (names.length > CATEGORIES_NAMED ? '…' : '');
}

/** "9 items · Kitchen, Books" */
export const haulText = (haul: DayHaul, catalog: Catalog) =>
  [t('common.items', { count: haul.total }), categoryNames(haul, catalog)]
    .filter(Boolean)
    .join(' · ');
