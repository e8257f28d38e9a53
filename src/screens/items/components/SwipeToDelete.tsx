import { t } from 'i18next';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon } from '@/components/common/Icon';
import { radius, space, themed } from '@/theme';
import type { RowControls } from '../../shared/items/RowCard';

/** How far a row must be dragged for letting go to delete it. */
const SWIPE_DISTANCE = 80;
/** A drag goes to whichever it passes this far first: the row, the list's scroll or iOS's back swipe. */
const SLOP = 10;

interface Props {
  enabled: boolean;
  /** Changes when its item is stored again, as by an Undo that a hidden list sees only afterwards. */
  version: number;
  /** Resolves to whether it was deleted. */
  onDelete(): Promise<boolean>;
  onPress(): void;
  onLongPress(): void;
  children(controls: RowControls): ReactNode;
}

/** A row that a swipe to the left deletes, and so does a screen reader's action. */
export function SwipeToDelete({ enabled, version, onDelete, children, ...presses }: Props) {
  const styles = useStyles();
  const row = useRef<Swipeable>(null);
  const endedSideways = useRef(false);
  const [draggedVersion, setDraggedVersion] = useState<number>();
  const dragged = draggedVersion === version;
  useEffect(() => {
    if (draggedVersion !== undefined && !dragged) row.current?.close();
  }, [draggedVersion, dragged]);

  function started() {
    // A drag that the system takes over never reports an end.
    endedSideways.current = false;
    setDraggedVersion(version);
  }

  async function opened() {
    if (!endedSideways.current || !(await onDelete())) row.current?.close();
  }

  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      activeOffsetX={-SLOP}
      failOffsetX={SLOP}
      failOffsetY={[-SLOP, SLOP]}
      rightThreshold={SWIPE_DISTANCE}
      useNativeAnimations={Platform.OS !== 'web'}
      containerStyle={styles.row}
      renderRightActions={() => (
        <View style={[styles.behind, dragged && styles.shown]}>
          {dragged && <Icon name="trash-outline" tone="card" />}
        </View>
      )}
      onSwipeableOpenStartDrag={started}
      onEnded={({ nativeEvent: { translationX, translationY } }) => {
        const needed = Math.max(SWIPE_DISTANCE, Math.abs(Number(translationY)));
        endedSideways.current = -Number(translationX) > needed;
      }}
      // The library says that it will open just before it reports where the drag ended.
      onSwipeableWillOpen={() => queueMicrotask(opened)}
      onSwipeableClose={() => setDraggedVersion(undefined)}
    >
      {children({
        ...presses,
        ignoresDrags: true,
        accessibilityActions: enabled ? [{ name: 'delete', label: t('common.delete') }] : [],
        onAccessibilityAction: ({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(),
      })}
    </Swipeable>
  );
}

const useStyles = themed((colors) => ({
  // Visible, so that the keyboard's focus ring is not cut off.
  row: { marginBottom: space.sm, overflow: 'visible' },
  behind: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.row,
  },
  shown: { backgroundColor: colors.danger },
}));
