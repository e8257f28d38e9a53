import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { announce } from '@/components/announce';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Sheet } from '@/components/common/Sheet';
import { space, themed, useColors } from '@/theme';
import { useExtras } from '../../shared/hooks/useApp';

export function CameraDenied({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { openSettings } = useExtras().photos.source;
  const confirm = openSettings && {
    label: t('photos.openSettings'),
    onPress() {
      onClose();
      openSettings();
    },
  };
  return (
    <Sheet title={t('photos.deniedTitle')} onClose={onClose} confirm={confirm ?? undefined}>
      <Copy tone="muted">
        {t('photos.deniedWhy')} {t(openSettings ? 'photos.deniedPhone' : 'photos.deniedBrowser')}
      </Copy>
    </Sheet>
  );
}

/**
 * Covers the form, so that it is not saved a moment before its photo joins it. It is not a system
 * modal, which iOS would refuse while the picker or the camera is still closing.
 */
export function Preparing() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const text = t('photos.preparing');
  useEffect(() => announce(text), [text]);
  return (
    <Portal>
      <View style={styles.cover}>
        <Card>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Copy kind="label" centered>
            {text}
          </Copy>
        </Card>
      </View>
    </Portal>
  );
}

const useStyles = themed((colors) => ({
  cover: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
}));
