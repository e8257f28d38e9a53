import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Tappable } from '@/components/common/Tappable';
import { type Cluster, spans } from '@/domain/clusters';
import { type Catalog, categoryOf } from '@/domain/catalog';
import type { ItemCriteria } from '@/domain/itemFilter';
import { thingsIn } from '@/domain/items';
import type { Item } from '@/domain/records';
import { MIN_TOUCH_SIZE, space, useTextScale } from '@/theme';
import { ClusterRow } from '../../shared/items/ClusterRow';
import type { RowActions } from '../hooks/useRowActions';
import type { Selected } from '../hooks/useSelection';
import { ClusterActions } from './ClusterActions';
import { SwipeToDelete } from './SwipeToDelete';

/** Past this text size the words need the row, and Sort waits until the cluster is opened. */
const ROOM_FOR_SORT = 1.3;

interface Props {
  cluster: Cluster;
  item: Item;
  open: boolean;
  /** The list's. */
  criteria: ItemCriteria;
  catalog: Catalog;
  selected: Selected | null;
  actions: RowActions;
  onOpen(cluster: Cluster, open: boolean): void;
  onSort(criteria: ItemCriteria): void;
}

function checkedState(cluster: Cluster, selected: Selected) {
  const count = thingsIn([...selected.values()].filter((item) => spans(cluster, item)));
  return count > 0 && (count >= cluster.count || 'mixed');
}

/** A cluster of taps in a list: folded, or as the head of its items. */
export function ListCluster(props: Props) {
  const { cluster, item, open, criteria, catalog, selected, actions, onOpen, onSort } = props;
  const members = { ...criteria, span: cluster };
  const offersSort = useTextScale() <= ROOM_FOR_SORT && !categoryOf(catalog, item.categoryId);
  const fold = () => onOpen(cluster, !open);
  const toggle = () => actions.toggle(members);
  const chevron = open ? 'chevron-up' : 'chevron-down';
  const foldLabel = t(open ? 'items.cluster.close' : 'items.cluster.open');

  const trailing = selected ? (
    <IconButton variant="bare" icon={chevron} label={foldLabel} onPress={fold} />
  ) : (
    <>
      {offersSort && !open && (
        <Chip
          testID="run-sort"
          text={t('items.select.sort')}
          label={t('items.select.sortTitle', { count: cluster.count })}
          ignoresDrags
          onPress={() => onSort(members)}
        />
      )}
      {/* It does what the row does, so a screen reader and the Tab key pass it by. */}
      <Tappable
        label={foldLabel}
        aria-hidden
        accessible={false}
        tabIndex={-1}
        ignoresDrags
        onPress={fold}
        style={styles.chevron}
      >
        <Icon name={chevron} size={20} tone="muted" />
      </Tappable>
    </>
  );

  return (
    <>
      <SwipeToDelete
        enabled={!selected}
        onDelete={() => actions.remove(members)}
        onPress={selected ? toggle : fold}
        onLongPress={toggle}
      >
        {(controls) => (
          <ClusterRow
            testID="item-run"
            {...{ cluster, catalog, trailing }}
            item={open ? undefined : item}
            selected={selected ? checkedState(cluster, selected) : undefined}
            aria-expanded={selected ? undefined : open}
            {...controls}
          />
        )}
      </SwipeToDelete>
      {open && (
        <View style={styles.actions}>
          <ClusterActions
            count={cluster.count}
            disabled={!!selected}
            onSort={() => onSort(members)}
            onDelete={() => actions.remove(members)}
          />
        </View>
      )}
    </>
  );
}

/** How far the items of an opened cluster are set in. */
export const CLUSTER_INDENT = space.lg;

const styles = StyleSheet.create({
  chevron: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginLeft: CLUSTER_INDENT, marginBottom: space.sm },
});
