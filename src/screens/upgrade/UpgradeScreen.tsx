import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { FeatureLine } from '../shared/premium/FeatureLine';
import { FEATURE_ICONS, type PremiumFeature } from '../shared/premium/features';
import { Screen } from '../shared/Screen';
import { usePurchase } from './hooks/usePurchase';

const FEATURES = Object.keys(FEATURE_ICONS) as PremiumFeature[];

export function UpgradeScreen({
  route,
}: StaticScreenProps<{ feature?: PremiumFeature } | undefined>) {
  const { owned, busy, message, price, askPrice, buy, restore, giveBack } = usePurchase();
  const wanted = route.params?.feature;
  const features = [...FEATURES].sort((a, b) => Number(b === wanted) - Number(a === wanted));

  return (
    <Screen title={t('premium.title')}>
      <Card hero style={styles.hero}>
        <Typography kind="title" tone="onHero">
          {t(owned ? 'premium.owned' : 'premium.headline')}
        </Typography>
        <Typography tone="onHeroMuted">
          {t(owned ? 'premium.ownedBody' : 'premium.pitch')}
        </Typography>
        {!owned && price?.ok !== false && (
          <Typography testID="upgrade-price" kind="label" tone="accent">
            {price ? t('premium.price', { price: price.text }) : t('premium.askingPrice')}
          </Typography>
        )}
        {giveBack && (
          <Typography kind="caption" tone="onHeroMuted">
            {t('premium.freeHere')}
          </Typography>
        )}
        {message && (
          <Typography testID="upgrade-message" kind="label" tone="onHero">
            {message}
          </Typography>
        )}
        {!owned &&
          (price?.ok === false ? (
            <Button variant="accent" label={t('common.retry')} onPress={askPrice} />
          ) : (
            <Button
              variant="accent"
              testID="upgrade-buy"
              label={t('premium.buy')}
              disabled={busy || !price}
              onPress={buy}
            />
          ))}
        <Button
          variant="heroOutline"
          testID="upgrade-restore"
          label={t('premium.restore')}
          disabled={busy}
          onPress={restore}
        />
      </Card>
      <Heading title={t('premium.included')} />
      <Card style={styles.features}>
        {features.map((feature) => (
          <FeatureLine key={feature} feature={feature} />
        ))}
      </Card>
      {owned && giveBack && (
        <Button
          variant="plain"
          testID="upgrade-give-back"
          label={t('premium.giveBack')}
          onPress={giveBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md, padding: 20 },
  features: { gap: space.lg },
});
