import { t } from 'i18next';
import type { Catalog } from '@/domain/catalog';
import { PHOTO_SLOTS, shownValue } from '@/domain/itemFields';
import type { Item } from '@/domain/records';
import { formatMoney } from '@/i18n/money';
import type { DaySummary } from '@/services/types/queries/journal';

const CATEGORIES_NAMED = 3;

/** The day's categories, the largest first. Items of a deleted category are in none of them. */
const sharesOf = ({ byCategory }: DaySummary, { categories }: Catalog) =>
  categories
    .map(({ name, color, ids }) => ({
      name,
      color,
      count: ids.reduce((sum, id) => sum + (byCategory[id] ?? 0), 0),
    }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count);

/** "Kitchen, Books" when those are all of the day's items, and otherwise "5 in Kitchen". */
export function categoryNames(summary: DaySummary, catalog: Catalog): string {
  const shares = sharesOf(summary, catalog);
  const coverAll = shares.reduce((sum, { count }) => sum + count, 0) === summary.total;
  const names = shares.map(({ name, count }) =>
    coverAll ? name : t('journal.inCategory', { name, count }),
  );
  return names.slice(0, CATEGORIES_NAMED).join(', ') + (names.length > CATEGORIES_NAMED ? '…' : '');
}

/** "9 things · Kitchen, Books" */
export const daySummaryText = (summary: DaySummary, catalog: Catalog) =>
  [t('journal.things', { count: summary.total }), categoryNames(summary, catalog)]
    .filter(Boolean)
    .join(' · ');

/** A tile for each item. A day with more than `most` gets that many, in the same proportions. */
export function tileColors(summary: DaySummary, catalog: Catalog, most: number) {
  const length = Math.min(most, summary.total);
  const shares = sharesOf(summary, catalog);
  return Array.from({ length }, (_, tile) => {
    let place = ((tile + 0.5) * summary.total) / length;
    return shares.find(({ count }) => (place -= count) < 0)?.color ?? null;
  });
}

/** An item's before and after photos. */
export const photosOfThing = (item: DaySummary['pictured'][number]) =>
  PHOTO_SLOTS.flatMap((slot) => {
    const name = item[slot];
    const title = [t(`photos.${slot}.name`), item.name].filter(Boolean).join(' · ');
    return name ? { name, title, caption: t(`photos.${slot}.caption`) } : [];
  });

/** "Mantel clock, given to Ruth", or "Shirts ×40 · Donated". */
function lineOf(item: Item) {
  const { name, quantity: count, outcome } = item;
  const counted = name && count > 1 ? `${name} ${t('logging.quantity', { count })}` : name;
  const thing = counted ?? t('journal.things', { count });
  const [price, recipient] = [shownValue(item, 'soldFor'), shownValue(item, 'givenTo')];
  if (price) return t('items.thingSold', { thing, money: formatMoney(price) });
  if (recipient) return t('items.thingGiven', { thing, name: recipient });
  return outcome === 'undecided' ? thing : `${thing} · ${t(`outcomes.${outcome}`)}`;
}

/** All that a page or an export says of a named thing. */
export const describeThing = (item: Item) => ({
  line: lineOf(item),
  note: item.note,
  photos: photosOfThing(item),
});
