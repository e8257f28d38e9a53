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
  const sums = useRead(['categorySums'], ({ items }) => items.categorySums()).data;

  const size = ({ ids }: Label) =>
    sums && t('common.items', { count: ids.reduce((sum, id) => sum + (sums[id] ?? 0), 0) });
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
