import { t } from 'i18next';
import { shownValue } from '@/domain/itemFields';
import { type Money, writeMoney } from '@/domain/money';
import type { Item } from '@/domain/records';

/** "£220", or "£220 + €15", since currencies are never added together. */
export const formatMoney = (...sums: Money[]) =>
  sums.map((money) => writeMoney(money, 'currency')).join(' + ');

/** "Sold for £220", "Given to Ruth", or the outcome alone. */
export function outcomeText(item: Pick<Item, 'outcome' | 'soldFor' | 'givenTo'>) {
  const [price, name] = [shownValue(item, 'soldFor'), shownValue(item, 'givenTo')];
  if (price) return t('items.sales', { money: formatMoney(price) });
  return name ? t('items.givenTo', { name }) : t(`outcomes.${item.outcome}`);
}
