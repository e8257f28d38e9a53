import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import type { Deleted } from '@/application/deleted/recentlyDeleted';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { type Catalog, categoryOf } from '@/domain/catalog';
import { daysLeft } from '@/domain/recentlyDeleted';
import { photosOf } from '@/domain/recordPhotos';
import { formatDay } from '@/i18n/format';
import { outcomeText } from '@/i18n/money';
import { space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useCatalog, useStoreValue } from '../../shared/hooks/useLiveState';
import { itemTitle, RowPhoto } from '../../shared/items/ItemRow';

function describe(deleted: Deleted, catalog: Catalog) {
  if ('entry' in deleted) {
    const { day, text, photos } = deleted.entry;
    return { title: t('items.deleted.entry'), facts: [formatDay(day)], text, photo: photos[0] };
  }
  const { item, ids, kept } = deleted;
  return {
    title: ids.length > 1 ? t('items.cluster.things', { count: ids.length }) : itemTitle(item),
    facts: [
      categoryOf(catalog, item.categoryId)?.name ?? t('common.uncategorised'),
      kept ? t('items.deleted.kept') : outcomeText(item),
      formatDay(item.day),
    ],
    text: item.note,
    photo: photosOf('item', item)[0],
  };
}

interface Props {
  deleted: Deleted;
  onRestore(): void;
  onErase(): void;
}

export function DeletedCard({ deleted, onRestore, onErase }: Props) {
  const { title, facts, text, photo } = describe(deleted, useCatalog());
  const left = useStoreValue(useApp().ticker, ({ now }) => daysLeft(deleted.deletedAt, now));
  return (
    <Card testID="deleted-row" role="group" aria-label={title} style={styles.card}>
      <View style={styles.top}>
        <View accessible style={styles.texts}>
          <View style={styles.title}>
            <Typography kind="label" style={styles.fitted}>
              {title}
            </Typography>
            <Typography kind="caption" tone="muted" style={styles.fitted}>
              {t('items.deleted.left', { count: left })}
            </Typography>
          </View>
          <Typography kind="caption" tone="muted">
            {facts.join(' · ')}
          </Typography>
          {!!text && <Typography numberOfLines={3}>{text}</Typography>}
        </View>
        {photo && <RowPhoto name={photo} />}
      </View>
      <View style={styles.buttons}>
        <Button
          variant="plain"
          testID="deleted-erase"
          label={t('items.deleted.erase')}
          onPress={onErase}
        />
        <Button
          variant="outline"
          testID="deleted-restore"
          icon="arrow-undo-outline"
          label={t('items.deleted.restore')}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  top: { flexDirection: 'row', gap: space.md },
  texts: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  fitted: { flexShrink: 1, minWidth: 0 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
