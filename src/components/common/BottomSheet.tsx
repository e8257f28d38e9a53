import { t } from 'i18next';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motionMs, radius, space, themed } from '@/theme';
import { useDoubleTapGuard } from '../layout/DoubleTapGuard';
import { useInView } from '../layout/inView';
import { useColumn } from '../layout/useColumn';
import { useFocusScope } from '../layout/useFocusScope';
import { KeyframeView } from '../motion/KeyframeView';
import { Button } from './Button';
import { Typography } from './Typography';

const RISE = { translateY: [80, 0] };

interface Props {
  title: string;
  onClose(): void;
  /** Stands beside the title, in the place of the Close button. */
  action?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Choices in reach of a thumb, open for as long as it is rendered. Back or a tap above closes it. */
export function BottomSheet({ title, onClose, action, footer, children }: Props) {
  const styles = useStyles();
  const column = useColumn();
  const { top, bottom } = useSafeAreaInsets();
  const guard = useDoubleTapGuard();
  useLayoutEffect(() => guard, [guard]);
  // A browser's Back, or a link, can take the screen away from under it.
  const inView = useInView();
  useEffect(() => {
    if (!inView) onClose();
  }, [inView, onClose]);
  const scope = useFocusScope();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={[styles.stage, { paddingTop: top }]}>
        <View
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <KeyframeView playOnMount frames={RISE} durationMs={motionMs.pop} style={styles.rising}>
          <View
            ref={scope}
            onAccessibilityEscape={onClose}
            style={[column.style, styles.panel, { paddingBottom: bottom + space.lg }]}
          >
            <View style={styles.header}>
              <Typography
                kind="title"
                role="heading"
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {title}
              </Typography>
              {action ?? (
                <Button
                  variant="plain"
                  testID="bottom-sheet-close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              )}
            </View>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {footer}
          </View>
        </KeyframeView>
      </AboveKeyboard>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  rising: { flexShrink: 1, marginTop: space.xxl },
  panel: {
    flexShrink: 1,
    gap: space.md,
    paddingTop: space.lg,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  content: { gap: space.md },
}));
