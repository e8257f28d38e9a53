import { t } from 'i18next';
import { memo, useLayoutEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ItemRow } from '@/components/common/ItemRow';
import { type Catalog, categoryOf, tagsOf } from '@/domain/catalog';
import type { Item } from '@/domain/records';
import { formatTime } from '@/i18n/format';
import { radius, space, themed } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import type { RowActions } from '../hooks/useRowActions';

/** How far a row must be dragged for letting go to delete it. */
const SWIPE_DISTANCE = 80;

interface Props {
  item: Item;
  catalog: Catalog;
  /** Undefined while the list is not in its selecting mode. */
  selected: boolean | undefined;
  actions: RowActions;
}

export const ListRow = memo(function ListRow({ item, catalog, selected, actions }: Props) {
  const styles = useStyles();
  const { calendar } = useApp();
  const swipeable = useRef<Swipeable>(null);
  // A mouse reports the end of a drag as a press too.
  const dragged = useRef(false);
  const selecting = selected !== undefined;

  // A row that was swiped away goes on to show the next item, or the same one after an Undo.
  useLayoutEffect(() => {
    if (dragged.current) swipeable.current?.reset();
    dragged.current = false;
  }, [item.id, item.updatedAt]);

  const unlessDragged = (act: (item: Item) => void) => () => {
    if (!dragged.current) act(item);
  };

  async function swiped() {
    if (!(await actions.remove(item))) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!selecting}
      rightThreshold={SWIPE_DISTANCE}
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => (dragged.current = true)}
      onSwipeableClose={() => (dragged.current = false)}
      onSwipeableWillOpen={swiped}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash-outline" tone="card" />
        </View>
      )}
    >
      <ItemRow
        testID="item-row"
        item={item}
        category={categoryOf(catalog, item.categoryId)}
        tags={tagsOf(catalog, item.tagIds)}
        when={formatTime(item.removedAt, calendar)}
        selected={selected}
        onPress={unlessDragged(selecting ? actions.toggle : actions.open)}
        onLongPress={unlessDragged(actions.toggle)}
        trailing={
          !selecting && (
            <IconButton
              testID="item-row-delete"
              look="bare"
              icon="trash-outline"
              label={t('logging.deleteItem', { name: item.name ?? t('common.item') })}
              onPress={unlessDragged(actions.remove)}
            />
          )
        }
      />
    </Swipeable>
  );
});

const useStyles = themed((colors) => ({
  row: { marginBottom: space.sm, borderRadius: radius.row, overflow: 'visible' },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.row,
    backgroundColor: colors.danger,
  },
}));
