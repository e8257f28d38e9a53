import { t } from 'i18next';
import { type ReactNode, useState } from 'react';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  PanGestureHandler,
  type PanGestureHandlerStateChangeEvent,
  State,
} from 'react-native-gesture-handler';
import { Icon } from '@/components/common/Icon';
import { motionMs, radius, space, themed } from '@/theme';
import type { RowControls } from '../../shared/items/RowCard';

/** How far a row must be dragged for letting go to delete it. */
const SWIPE_DISTANCE = 80;
/** A flick counts as far as it would get in this many seconds more. */
const FLICK_SECONDS = 0.05;
const SIDEWAYS: [number, number] = [-10, 10];
const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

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

/**
 * A row that a swipe deletes, and so does a screen reader's action. The library's `Swipeable` would
 * measure itself twice and draw what lies behind it, in every row.
 */
export function SwipeToDelete({ enabled, version, onDelete, children, ...presses }: Props) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [offset, setOffset] = useState(() => new Animated.Value(0));
  // A mouse reports the end of a drag as a press too.
  const [dragged, setDragged] = useState(false);
  const [shownVersion, setShownVersion] = useState(version);
  if (version !== shownVersion) {
    setShownVersion(version);
    setOffset(new Animated.Value(0));
    setDragged(false);
  }
  const slideTo = (toValue: number) =>
    Animated.timing(offset, { toValue, duration: motionMs.pop, ...DRIVER });

  async function follow({ nativeEvent }: PanGestureHandlerStateChangeEvent) {
    const { state, oldState, translationX, velocityX } = nativeEvent;
    if (state === State.ACTIVE) setDragged(true);
    if (oldState !== State.ACTIVE) return;
    if (state === State.END && translationX + FLICK_SECONDS * velocityX < -SWIPE_DISTANCE) {
      slideTo(-width).start();
      if (await onDelete()) return;
    }
    slideTo(0).start(({ finished }) => finished && setDragged(false));
  }

  const translateX = offset.interpolate({
    inputRange: [-1, 0],
    outputRange: [-1, 0],
    extrapolateRight: 'clamp',
  });
  return (
    <View style={styles.row}>
      {dragged && (
        <View style={styles.behind}>
          <Icon name="trash-outline" tone="card" />
        </View>
      )}
      <PanGestureHandler
        enabled={enabled}
        activeOffsetX={SIDEWAYS}
        touchAction="pan-y"
        onGestureEvent={Animated.event([{ nativeEvent: { translationX: offset } }], DRIVER)}
        onHandlerStateChange={follow}
      >
        <Animated.View style={{ transform: [{ translateX }] }}>
          {children({
            onPress: () => !dragged && presses.onPress(),
            onLongPress: () => !dragged && presses.onLongPress(),
            accessibilityActions: enabled ? [{ name: 'delete', label: t('common.delete') }] : [],
            onAccessibilityAction: ({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete(),
          })}
        </Animated.View>
      </PanGestureHandler>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { marginBottom: space.sm },
  behind: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.row,
    backgroundColor: colors.danger,
  },
}));
