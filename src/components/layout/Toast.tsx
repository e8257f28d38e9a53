import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MIN_TOUCH_SIZE, radius, space, useTextScale } from '@/theme';
import { Tappable } from '../common/Tappable';
import { Typography } from '../common/Typography';
import { useDoubleTapGuard } from './DoubleTapGuard';

const stay = () => {};

/** Longer messages are set smaller, so that the toast stays clear of the +1. */
const SHORT_TEXT = 32;

export function ToastButton(props: { label: string; onPress(): void; testID?: string }) {
  const guard = useDoubleTapGuard();
  // With large text, two buttons only just share a line on a small phone.
  const paddingHorizontal = useTextScale() > 1.5 ? 6 : space.sm;
  function press() {
    guard();
    props.onPress();
  }
  return (
    <Tappable {...props} onPress={press} style={[styles.button, { paddingHorizontal }]}>
      <Typography kind="label" tone="onToast" centered>
        {props.label}
      </Typography>
    </Tappable>
  );
}

/** Shown for as long as it is rendered. Its children are its buttons. */
export function Toast({ text, children }: { text: ReactNode; children?: ReactNode }) {
  const isLong = typeof text === 'string' && text.length > SHORT_TEXT;
  return (
    <Snackbar
      visible
      testID="toast"
      duration={Infinity}
      onDismiss={stay}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <Typography
          kind={isLong ? 'caption' : 'body'}
          tone="onToast"
          maxFontSizeMultiplier={isLong ? 1.3 : 1.6}
          style={[styles.text, isLong && styles.long]}
        >
          {text}
        </Typography>
        <View style={styles.actions}>{children}</View>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0, borderRadius: radius.row },
  content: { marginVertical: 2, marginLeft: space.lg, marginRight: space.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: space.xs },
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  long: { flexBasis: 150 },
  actions: {
    columnGap: space.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
});
