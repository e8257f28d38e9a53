import { t } from 'i18next';
import type { Catalog } from '@/domain/catalog';
import type { Mood } from '@/domain/journal/content';
import type { DaySummary } from '@/services/types/queries/journal';

const CATEGORIES_NAMED = 3;

export const moodName = (mood: number) => t(`journal.moods.level${mood as Mood}`);

/** "Kitchen, Books", or nothing when the day's items have no category. */
export function categoryNames({ categoryIds }: DaySummary, { categories }: Catalog): string {
  const names = categories
    .filter(({ ids }) => ids.some((id) => categoryIds.includes(id)))
    .map(({ name }) => name);
  return names.slice(0, CATEGORIES_NAMED).join(', ') + (names.length > CATEGORIES_NAMED ? '…' : '');
}

/** "9 items · Kitchen, Books" */
export const daySummaryText = (summary: DaySummary, catalog: Catalog) =>
  [t('common.items', { count: summary.total }), categoryNames(summary, catalog)]
    .filter(Boolean)
    .join(' · ');
