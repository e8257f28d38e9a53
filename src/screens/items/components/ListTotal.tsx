import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '@/components/common/Typography';
import type { ItemCriteria } from '@/domain/itemFilter';
import { formatMoney } from '@/i18n/money';
import { space } from '@/theme';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';

/** A search's total reads every match, so it lets the rows go first and waits for the last key. */
const PAUSE_MS = 250;

/** "14 things · Sold for £220". Give it a key that changes with the criteria. */
export function ListTotal({ criteria }: { criteria: ItemCriteria }) {
  const [paused, setPaused] = useState(false);
  const pause = criteria.words || criteria.tagIds ? PAUSE_MS : 0;
  useEffect(() => {
    const timer = setTimeout(() => setPaused(true), pause);
    return () => clearTimeout(timer);
  }, [pause]);
  const { data } = useRead(
    ['listTotal', paused && criteria],
    async ({ items }) => paused && items.total(criteria),
    UNCACHED,
  );
  const parts: string[] =
    data && data.things > 0 ? [t('items.cluster.things', { count: data.things })] : [];
  if (data && data.money.length > 0)
    parts.push(t('items.sales', { money: formatMoney(...data.money) }));
  return (
    <Typography testID="list-total" kind="label" aria-live="polite" style={styles.line}>
      {/* The space keeps the line's height, so that no row moves when the total comes. */}
      {parts.join(' · ') || '\u00a0'}
    </Typography>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.sm } });
