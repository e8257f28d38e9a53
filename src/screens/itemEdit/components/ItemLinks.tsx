import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '@/components/common/LinkRow';
import { space } from '@/theme';
import type { Routes } from '../../routes';
import { useIsPremium } from '../../shared/hooks/useLiveState';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';

/** Screens that open over the form, which keeps what has been typed. */
export function ItemLinks({ about }: { about: Routes['Decide'] }) {
  const navigation = useNavigation();
  const gate = usePremiumGate();
  const premium = useIsPremium();
  return (
    <View style={styles.links}>
      <LinkRow
        testID="item-decide"
        icon="help-circle-outline"
        trailingIcon={premium ? undefined : 'lock-closed-outline'}
        title={t('items.edit.decide')}
        detail={t(premium ? 'items.edit.decideDetail' : 'items.edit.decideLocked')}
        onPress={() => gate('decide', () => navigation.navigate('Decide', about))}
      />
      <LinkRow
        testID="item-catalog"
        icon="pricetags-outline"
        title={t('catalog.title')}
        onPress={() => navigation.navigate('Catalog')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ links: { gap: space.sm, marginTop: space.md } });
