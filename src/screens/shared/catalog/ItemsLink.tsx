import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';

/** The way on from a link that led nowhere. */
export function ItemsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Action
      label={t('items.seeAll')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Items' }))}
    />
  );
}
