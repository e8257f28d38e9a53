import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';
import { categoryNames, dayPhotos } from '../logic/day';
import { DayTiles } from './DayTiles';
import { PhotoStrip } from './PhotoStrip';

const NAMES_SHOWN = 3;
/** Their photos fit on one line. The day's list has the rest. */
const PICTURED_ITEMS = 2;

const useDay = (day: Day) =>
  useRead(['journal', 'day', day], async ({ journal }) => {
    const [summaries, names] = await Promise.all([
      journal.daySummaries([day], PICTURED_ITEMS),
      journal.itemNames(day, NAMES_SHOWN),
    ]);
    return { summary: summaries[day], names };
  }).data;

/** What left the house on an entry's day: its tiles, its photos and the way to its items. */
export function DayCard({ day }: { day: Day }) {
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { summary, names = [] } = useDay(day) ?? {};
  if (!summary) return null;

  const title = t('journal.itemsLeft', { count: summary.total });
  const named = names.join(', ') + (summary.total > names.length ? '…' : '');
  const detail = names.length ? named : categoryNames(summary, catalog);
  const photos = dayPhotos(summary);
  return (
    <Card style={styles.card}>
      <Tappable
        testID="journal-items"
        label={detail ? `${title}. ${detail}` : title}
        onPress={() => navigation.navigate('ItemGroup', { day })}
        style={styles.link}
      >
        <View style={styles.texts}>
          <Typography kind="label">{title}</Typography>
          {detail !== '' && (
            <Typography kind="caption" tone="muted" numberOfLines={1}>
              {detail}
            </Typography>
          )}
          <DayTiles day={day} summary={summary} size={16} columns={12} rows={2} />
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Tappable>
      {photos.length > 0 && <PhotoStrip testID="journal-day-photo" photos={photos} size={48} />}
    </Card>
  );
}

/** The same behind a chip, for when the text needs the room. */
export function DayChip({ day }: { day: Day }) {
  const [open, setOpen] = useState(false);
  const count = useDay(day)?.summary?.total;
  if (!count) return null;

  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Chip
        testID="journal-day-items"
        icon="cube-outline"
        label={t('journal.itemsLeft', { count })}
        text={t('journal.things', { count })}
        onPress={show}
      />
      {open && (
        <ModalDialog title={formatDay(day, 'weekdayFull')} onClose={() => setOpen(false)}>
          <DayCard day={day} />
        </ModalDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  link: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1, gap: space.xs },
});
