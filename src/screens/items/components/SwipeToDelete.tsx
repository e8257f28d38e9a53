import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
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
  onDelete(): void;
  onPress(): void;
  onLongPress(): void;
  children(controls: RowControls): ReactNode;
}

/**
 * A row that a swipe to the left deletes, and so does a screen reader's action. It has none of the
 * library's panels, which every row would measure. So it never stays open: it goes, or springs back.
 */
export function SwipeToDelete({ enabled, onDelete, children, ...presses }: Props) {
  const styles = useStyles();
  const [phase, setPhase] = useState<'still' | 'dragged' | 'returning' | 'going'>('still');
  const moving = phase !== 'still';
  return (
    <Swipeable
      enabled={enabled}
      activeOffsetX={-SLOP}
      failOffsetX={SLOP}
      failOffsetY={[-SLOP, SLOP]}
      overshootRight
      useNativeAnimations={Platform.OS !== 'web'}
      containerStyle={[styles.row, moving && styles.moving]}
      childrenContainerStyle={[moving && styles.backing, phase === 'going' && styles.going]}
      onSwipeableOpenStartDrag={() => setPhase('dragged')}
      onSwipeableWillClose={() => setPhase('returning')}
      onEnded={({ nativeEvent: { translationX, translationY } }) => {
        const needed = Math.max(SWIPE_DISTANCE, Math.abs(Number(translationY)));
        if (-Number(translationX) <= needed) return;
        setPhase('going');
        onDelete();
      }}
      // The next drag can begin before the row is back.
      onSwipeableClose={() => setPhase((now) => (now === 'dragged' ? now : 'still'))}
    >
      {children({
        ...presses,
        ignoresDrags: true,
        accessibilityActions: enabled ? [{ name: 'delete', label: t('common.delete') }] : [],
        onAccessibilityAction: ({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(),
      })}
      {moving && (
        <View testID="swipe-bin" style={styles.bin}>
          <Icon name="trash-outline" tone="card" />
        </View>
      )}
    </Swipeable>
  );
}

const useStyles = themed((colors) => ({
  // Visible, so that the keyboard's focus ring is not cut off.
  row: { marginBottom: space.sm, overflow: 'visible' },
  moving: { overflow: 'hidden', borderRadius: radius.row, backgroundColor: colors.danger },
  // A pressed row is dimmed, and the red would show through it.
  backing: { borderRadius: radius.row, backgroundColor: colors.card },
  going: { opacity: 0 },
  // It follows the row in, and is whole once letting go would delete.
  bin: {
    position: 'absolute',
    left: '100%',
    width: SWIPE_DISTANCE,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
