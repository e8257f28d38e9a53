import { t } from 'i18next';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { AboveKeyboard } from '../layout/AboveKeyboard';
import { Dialog } from 'react-native-paper';
import { radius, space } from '@/theme';
import { useDoubleTapGuard } from '../layout/DoubleTapGuard';
import { useInView } from '../layout/inView';
import { useFocusScope } from '../layout/useFocusScope';
import { Button } from './Button';
import { Typography } from './Typography';

interface Props {
  title: string;
  onClose(): void;
  /** The words on the button that closes it. */
  closeLabel?: string;
  /** Its button has the test id `dialog-confirm`. With one, a tap outside does not close it. */
  confirm?: { label: string; onPress(): void; danger?: boolean; disabled?: boolean };
  children?: ReactNode;
}

/**
 * A dialog, open for as long as it is rendered. The system's modal around Paper's dialog keeps
 * focus inside it and closes it on Back or Escape. iOS shows one modal at a time.
 */
export function ModalDialog({ title, onClose, closeLabel, confirm, children }: Props) {
  const guard = useDoubleTapGuard();
  useLayoutEffect(() => guard, [guard]);
  // A browser's Back, or a link, can take the screen away from under it.
  const inView = useInView();
  useEffect(() => {
    if (!inView) onClose();
  }, [inView, onClose]);
  const scope = useFocusScope('[aria-checked="true"]');
  const [frameHeight, setFrameHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard style={styles.fill}>
        <View style={styles.fill}>
          <Dialog visible dismissable={!confirm} onDismiss={onClose} style={styles.dialog}>
            <View ref={scope} style={styles.frame}>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                // Words that overflow can be scrolled by keyboard only if their frame takes focus.
                tabIndex={contentHeight > frameHeight + 1 ? 0 : undefined}
                onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
                onContentSizeChange={(_, height) => setContentHeight(height)}
                contentContainerStyle={styles.content}
              >
                <Typography kind="title" role="heading">
                  {title}
                </Typography>
                {children}
              </ScrollView>
              <View style={styles.actions}>
                <Button
                  variant="plain"
                  testID="dialog-cancel"
                  label={closeLabel ?? t(confirm ? 'common.cancel' : 'common.close')}
                  onPress={onClose}
                />
                {confirm && (
                  <Button
                    testID="dialog-confirm"
                    variant={confirm.danger ? 'danger' : 'primary'}
                    label={confirm.label}
                    disabled={confirm.disabled}
                    onPress={confirm.onPress}
                  />
                )}
              </View>
            </View>
          </Dialog>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 440,
    maxHeight: '92%',
    marginVertical: 0,
    borderRadius: radius.hero,
  },
  frame: { flexShrink: 1, marginTop: 0 },
  content: { gap: space.lg, padding: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 20,
    paddingBottom: space.lg,
  },
});
