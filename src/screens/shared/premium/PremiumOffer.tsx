import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { FeatureLine } from './FeatureLine';
import type { PremiumFeature } from './features';
import { usePremiumGate } from './usePremiumGate';

/** Stands where a premium feature would be: what it offers, and the way to Upgrade. */
export function PremiumOffer({ feature }: { feature: PremiumFeature }) {
  const gate = usePremiumGate();
  return (
    <TappableCard
      testID={`offer-${feature}`}
      label={t('premium.offer', {
        title: t(`premium.features.${feature}.title`),
        body: t(`premium.features.${feature}.body`),
      })}
      onPress={() => gate(feature)}
    >
      <FeatureLine feature={feature} />
      <View style={styles.link}>
        <Icon name="lock-closed" size={14} />
        <Typography kind="captionStrong" tone="primary" style={styles.texts}>
          {t('premium.see')}
        </Typography>
        <Icon name="chevron-forward" size={14} />
      </View>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
  texts: { flexShrink: 1 },
});
