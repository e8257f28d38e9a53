import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { IconButton } from '../common/IconButton';
import { Typography } from '../common/Typography';
import { useColumn } from './useColumn';

interface Props {
  title: string;
  onBack?(): void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, onBack, actions }: Props) {
  return (
    <View style={[useColumn().style, styles.header]}>
      {onBack && (
        <IconButton testID="back" icon="arrow-back" label={t('common.back')} onPress={onBack} />
      )}
      <Typography kind="title" role="heading" maxFontSizeMultiplier={1.6} style={styles.title}>
        {title}
      </Typography>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
