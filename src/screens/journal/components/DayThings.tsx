import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { MIN_TOUCH_SIZE, space, themed } from '@/theme';
import { useRead } from '../../shared/hooks/useRead';
import { describeThing } from '../logic/day';
import { DayTiles } from './DayTiles';
import { PhotoGrid } from './PhotoGrid';

/** The day's own list has the rest. */
const MOST_NAMED = 8;

/** What left the house on an entry's day: its tiles, its named things and the way to its items. */
export function DayThings({ day }: { day: Day }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data } = useRead(['journal', 'day', day], ({ journal }) =>
    Promise.all([journal.daySummaries([day], 0), journal.namedThings(day, MOST_NAMED + 1)]),
  );
  const [summaries, named = []] = data ?? [];
  const summary = summaries?.[day];
  if (!summary) return null;

  const title = t('journal.thingsThatDay', { count: summary.total });
  const openDay = () => navigation.navigate('ItemGroup', { day });
  return (
    <View style={styles.day}>
      <Tappable testID="journal-items" label={title} onPress={openDay} style={styles.link}>
        <View style={styles.title}>
          <Typography kind="overline" tone="muted" style={styles.fill}>
            {title}
          </Typography>
          <Icon name="chevron-forward" size={16} tone="muted" />
        </View>
        <DayTiles day={day} summary={summary} columns={20} rows={5} />
      </Tappable>
      {named.slice(0, MOST_NAMED).map((item) => {
        const { line, note, photos } = describeThing(item);
        return (
          <View key={item.id} testID="journal-thing" style={styles.thing}>
            <Typography>{line}</Typography>
            {!!note && (
              <Typography kind="caption" tone="muted" numberOfLines={4}>
                {note}
              </Typography>
            )}
            {photos.length > 0 && <PhotoGrid small testID="journal-day-photo" photos={photos} />}
          </View>
        );
      })}
      {named.length > MOST_NAMED && (
        <Button variant="plain" label={t('journal.allThings')} onPress={openDay} />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  day: { gap: space.sm, marginTop: space.sm, borderTopWidth: 1, borderColor: colors.cardBorder },
  link: { minHeight: MIN_TOUCH_SIZE, gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  title: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  thing: { gap: space.xs },
}));
