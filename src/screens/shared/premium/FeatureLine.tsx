import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { FEATURE_ICONS, type PremiumFeature } from './features';

/** A premium feature's name, and what it offers. */
export function FeatureLine({ feature }: { feature: PremiumFeature }) {
  return (
    <View style={styles.line}>
      <Icon name={FEATURE_ICONS[feature]} />
      <View style={styles.texts}>
        <Typography kind="label">{t(`premium.features.${feature}.title`)}</Typography>
        <Typography kind="caption" tone="muted">
          {t(`premium.features.${feature}.body`)}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
