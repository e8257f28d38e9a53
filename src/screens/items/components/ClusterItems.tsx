import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import type { ItemCriteria } from '@/domain/itemFilter';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { useRead } from '../../shared/hooks/useRead';
import { useDeleteItems } from '../../shared/items/useDeleteItems';
import { useSorting } from '../hooks/useSorting';
import { ClusterActions } from './ClusterActions';
import { ListScreen } from './ListScreen';

/** The items of a cluster under Latest. Sorting or deleting them all goes back, with Undo. */
export function ClusterItems({ first, last }: { first: number; last: number }) {
  const navigation = useNavigation();
  const criteria: ItemCriteria = { stored: [first, last] };
  const remove = useDeleteItems();
  const leave = () => navigation.isFocused() && navigation.goBack();
  const sorting = useSorting(leave);
  const count = useRead(['itemTotal', criteria], ({ items }) => items.total(criteria)).data?.things;
  return (
    <>
      <ListScreen
        unfolded
        title={count ? t('items.cluster.things', { count }) : t('tabs.Items')}
        hasItems={!!count}
        criteria={criteria}
        empty={
          <EmptyMessage icon="cube-outline" title={t('items.group.emptyCluster')}>
            <ItemsLink />
          </EmptyMessage>
        }
        footer={
          !!count && (
            <ClusterActions
              count={count}
              onSort={() => sorting.start(criteria)}
              onDelete={() => remove(criteria, leave)}
            />
          )
        }
      />
      {sorting.dialog}
    </>
  );
}
