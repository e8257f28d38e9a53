import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copy } from '@/components/common/Copy';
import { Icon } from '@/components/common/Icon';
import { space } from '@/theme';
import type { PremiumFeature } from '../../routes';
import { FEATURE_ICONS } from './features';

/** A premium feature's name, and what it offers. */
export function FeatureLine({ feature }: { feature: PremiumFeature }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Icon name={FEATURE_ICONS[feature]} />
      <View style={styles.words}>
        <Copy kind="label">{t(`premium.features.${feature}.title`)}</Copy>
        <Copy kind="caption" tone="muted">
          {t(`premium.features.${feature}.body`)}
        </Copy>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
