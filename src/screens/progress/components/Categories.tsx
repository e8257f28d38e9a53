import { t } from 'i18next';
import type { PeriodData } from '@/application/progress/period';
import { Heading } from '@/components/common/Heading';
import { categoryShares } from '@/domain/insights/shares';
import { NO_CATEGORY } from '@/domain/progress/selection';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { CategoryRow } from './CategoryRow';
import { ShortList } from './ShortList';

/** The categories that have things in a period, or were marked done in it. */
export function Categories({ data: { things, byCategory } }: { data: PeriodData }) {
  const catalog = useCatalog();
  const { from, to } = things.days;
  const used = categoryShares(catalog, byCategory);
  const onlyDone = catalog.categories
    .filter(({ doneDay }) => doneDay && from <= doneDay && doneDay <= to)
    .filter((one) => !used.some(({ category }) => category === one));
  const shares = [...used, ...onlyDone.map((category) => ({ category, total: 0 }))];
  if (shares.length === 0) return null;
  const done = shares.filter(({ category }) => category?.doneDay).length;
  const largest = Math.max(...shares.map(({ total }) => total));
  return (
    <>
      <Heading
        title={t('progress.categories.title')}
        aside={done ? t('progress.categories.doneCount', { count: done }) : undefined}
      />
      <ShortList>
        {shares.map((share) => {
          const categoryId = share.category?.id ?? NO_CATEGORY;
          const selection = { ...things.selection, categoryId };
          return (
            <CategoryRow key={categoryId} {...share} largest={largest} selection={selection} />
          );
        })}
      </ShortList>
    </>
  );
}
