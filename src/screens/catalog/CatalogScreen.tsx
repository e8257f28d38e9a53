import { t } from 'i18next';
import type { Label } from '@/domain/catalog';
import { LIMITS } from '@/domain/limits';
import { useCatalog, useIsPremium } from '../shared/hooks/useLiveState';
import { useRead } from '../shared/hooks/useRead';
import { Screen } from '../shared/Screen';
import { LabelSection } from './components/LabelSection';

export function CatalogScreen() {
  const { categories, tags } = useCatalog();
  const premium = useIsPremium();
  const sums = useRead(['categorySums'], ({ totals }) => totals.byCategory()).data;

  function size({ ids }: Label) {
    const own = sums?.filter(({ categoryId }) => ids.includes(categoryId ?? ''));
    return own && t('common.items', { count: own.reduce((sum, { total }) => sum + total, 0) });
  }
  const allowance =
    tags.length > LIMITS.freeTags
      ? t('catalog.overFreeTags')
      : t('catalog.freeTags', { count: tags.length, limit: LIMITS.freeTags });

  return (
    <Screen title={t('catalog.title')}>
      <LabelSection kind="category" labels={categories} detailOf={size} />
      <LabelSection kind="tag" labels={tags} aside={premium ? undefined : allowance} />
    </Screen>
  );
}
