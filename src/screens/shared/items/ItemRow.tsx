import { t } from 'i18next';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Catalog, categoryOf, tagsOf } from '@/domain/catalog';
import { photosOf } from '@/domain/recordPhotos';
import type { Item } from '@/domain/records';
import { outcomeText } from '@/i18n/money';
import { FeaturesContext } from '../hooks/useApp';
import { Photo } from '../photos/Photo';
import { RowCard, type RowControls } from './RowCard';

interface Props extends RowControls {
  item: Item;
  catalog: Catalog;
  /** When it left, in words. */
  when: string;
}

export function itemTitle({ name, quantity }: Item) {
  const shown = name ?? t('common.item');
  return quantity > 1 ? `${shown} ${t('logging.quantity', { count: quantity })}` : shown;
}

/** Photos start after Home shows, so until then a row keeps the room for one. */
export const RowPhoto = ({ name }: { name: string }) =>
  use(FeaturesContext) ? <Photo name={name} style={styles.photo} /> : <View style={styles.photo} />;

export function ItemRow({ item, catalog, when, ...controls }: Props) {
  const category = categoryOf(catalog, item.categoryId);
  const photo = photosOf('item', item)[0];
  return (
    <RowCard
      title={itemTitle(item)}
      facts={[
        category?.name ?? t('common.uncategorised'),
        outcomeText(item),
        ...(item.waiting ? [t('common.waiting')] : []),
        when,
      ]}
      tags={tagsOf(catalog, item.tagIds)}
      color={category?.color}
      factIcon={item.note ? 'document-text-outline' : undefined}
      spoken={[item.note && t('items.hasNote'), photo && t('items.hasPhoto')].flatMap(
        (text) => text || [],
      )}
      end={photo && <RowPhoto name={photo} />}
      {...controls}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 44, height: 44, borderRadius: 10 } });
