import { t } from 'i18next';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { Icon } from '@/components/common/Icon';
import { radius, space, themed } from '@/theme';
import type { RowControls } from '../../shared/items/RowCard';

/** How far a row must be dragged for letting go to delete it. */
const SWIPE_DISTANCE = 80;

interface Props {
  enabled: boolean;
  /** Resolves to whether it was deleted. */
  onDelete(): Promise<boolean>;
  onPress(): void;
  onLongPress(): void;
  children(controls: RowControls): ReactNode;
}

/** A row that a swipe deletes, and so does a screen reader's action. */
export function SwipeToDelete({ enabled, onDelete, children, ...presses }: Props) {
  const styles = useStyles();
  const swipeable = useRef<Swipeable>(null);
  // A mouse reports the end of a drag as a press too.
  const [dragged, setDragged] = useState(false);

  async function swiped() {
    if (!(await onDelete())) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={enabled}
      rightThreshold={SWIPE_DISTANCE}
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setDragged(true)}
      onSwipeableClose={() => setDragged(false)}
      onSwipeableWillOpen={swiped}
      renderRightActions={() => (
        <View style={styles.behind}>
          <Icon name="trash-outline" tone="card" />
        </View>
      )}
    >
      {children({
        onPress: () => !dragged && presses.onPress(),
        onLongPress: () => !dragged && presses.onLongPress(),
        accessibilityActions: enabled ? [{ name: 'delete', label: t('common.delete') }] : [],
        onAccessibilityAction: ({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(),
      })}
    </Swipeable>
  );
}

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
