import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, THUMB } from '@/theme';
import { Copy } from '../common/Copy';
import { RoundAction } from '../common/RoundAction';
import { useColumn } from './useColumn';

interface Props {
  title: string;
  onBack?(): void;
  actions?: ReactNode;
}

export function PageHeader({ title, onBack, actions }: Props) {
  const { t } = useTranslation();
  return (
    <View style={[useColumn().style, styles.header]}>
      {onBack && (
        <RoundAction testID="back" icon="arrow-back" label={t('common.back')} onPress={onBack} />
      )}
      <Copy kind="title" role="heading" maxFontSizeMultiplier={1.6} style={styles.title}>
        {title}
      </Copy>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: THUMB + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});
