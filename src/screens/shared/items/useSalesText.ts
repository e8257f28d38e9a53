import type { ItemCriteria } from '@/domain/itemFilter';
import { formatMoney } from '@/i18n/money';
import { useRead } from '../hooks/useRead';

/** What the matching things sold for, or no text when none has a price. */
export function useSalesText(criteria: ItemCriteria = {}) {
  const { data, isPlaceholderData } = useRead(['sales', criteria], ({ items }) =>
    items.total({ ...criteria, outcome: 'sold' }),
  );
  return data && !isPlaceholderData ? formatMoney(...data.money) : '';
}
