import { StackActions, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';

/** The way on from a link that led nowhere. */
export function ItemsLink() {
  const navigation = useNavigation();
  return (
    <Button
      label={t('items.seeAll')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Items' }))}
    />
  );
}
