import { t } from 'i18next';
import { type ReactNode, useLayoutEffect } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { space, themed } from '@/theme';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Covers the screen with a picture or the camera, for as long as it is rendered. */
export function FullScreen({ title, onClose, actions, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safe = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  // Close lies over the Back button of the screen beneath.
  const guard = useDoubleTapGuard();
  useLayoutEffect(() => guard, [guard]);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.page, safe]} onAccessibilityEscape={onClose}>
        <View style={styles.header}>
          <IconButton
            testID="photo-close"
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
          <Typography kind="title" role="heading" style={styles.title}>
            {title}
          </Typography>
          {actions}
        </View>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  title: { flex: 1 },
}));
