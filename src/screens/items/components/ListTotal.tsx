import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Typography } from '@/components/common/Typography';
import { useAfter } from '@/components/useAfter';
import type { ItemCriteria } from '@/domain/itemFilter';
import { formatMoney } from '@/i18n/money';
import { space } from '@/theme';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';

/** A search's total reads its matches, so it waits for the last key, and reads only so many unasked. */
const PAUSE_MS = 250;
const MOST_READ = 2000;

/** "14 things · Sold for £220". Give it a key that changes with the criteria. */
export function ListTotal({ criteria }: { criteria: ItemCriteria }) {
  const paused = useAfter(criteria.words ? PAUSE_MS : 0);
  const [most, setMost] = useState<number | undefined>(MOST_READ);
  const { data } = useRead(
    ['listTotal', paused && criteria, most],
    async ({ items }) => paused && items.total(criteria, most),
    UNCACHED,
  );
  const { things = 0, money = [], isPartial } = data || {};
  const parts = [
    things > 0 && t(isPartial ? 'items.atLeast' : 'items.cluster.things', { count: things }),
    money.length > 0 && !isPartial && t('items.sales', { money: formatMoney(...money) }),
  ];
  return (
    <>
      <Typography testID="list-total" kind="label" aria-live="polite" style={styles.line}>
        {/* The space keeps the line's height, so that no row moves when the total comes. */}
        {parts.filter(Boolean).join(' · ') || '\u00a0'}
      </Typography>
      {isPartial && (
        <Button variant="plain" label={t('items.addUp')} onPress={() => setMost(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { marginTop: space.sm } });
