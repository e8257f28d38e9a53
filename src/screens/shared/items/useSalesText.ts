import type { DayRange } from '@/domain/itemFilter';
import { formatMoney } from '@/i18n/money';
import { useRead } from '../hooks/useRead';

/** What the things dated in a range sold for, or no text when none has a price. */
export function useSalesText({ from, to }: DayRange = {}) {
  const { data, isPlaceholderData } = useRead(['sales', from, to], ({ items }) =>
    items.total({ outcome: 'sold', from, to }),
  );
  return data && !isPlaceholderData ? formatMoney(...data.money) : '';
}
