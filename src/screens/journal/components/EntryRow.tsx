import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Text, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { radius, space, themed, type } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { dayPhotos, daySummaryText } from '../logic/day';
import { OWN_DIRECTION } from '../logic/direction';
import { moodName } from '../logic/phrases';
import type { EntryListRow } from '../logic/rows';
import { DayTiles } from './DayTiles';
import { MoodFace } from './MoodFace';
import { RowPhotos } from './RowPhotos';

function Fact({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} />
      <Typography kind="captionStrong" tone="primary" style={styles.shrink}>
        {text}
      </Typography>
    </View>
  );
}

export function EntryRow({ card, heading, section, opensDay }: EntryListRow) {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const date = dayName(card.day, useToday());
  const { before, match, after } = card.excerpt;
  const text = before + match + after;
  const mood = card.mood !== null && moodName(card.mood);
  const summary = card.summary && daySummaryText(card.summary, catalog);
  const held =
    section === 'drafts' ? t('journal.notSavedTag') : card.tooLong && t('journal.tooLongTag');
  const own = card.photos.map((name) => ({ name }));
  const photos = own.length === 0 && opensDay && card.summary ? dayPhotos(card.summary) : own;
  const photoCount = own.length > 0 && t('journal.photoCount', { count: own.length });
  const other = card.otherVersionOf && t('journal.otherVersion');
  return (
    <View style={styles.row}>
      {heading && (
        <Heading
          title={
            section === 'month' ? formatDay(card.day, 'month') : t(`journal.sections.${section}`)
          }
        />
      )}
      <TappableCard
        testID={section === 'yearAgo' ? 'journal-year-ago' : 'journal-row'}
        label={[date, held, other, mood, text, photoCount, summary].filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('JournalEntry', { id: card.id })}
      >
        <View style={styles.top}>
          <Typography kind="label" style={styles.shrink}>
            {date}
          </Typography>
          {card.mood !== null && (
            <View style={styles.mood}>
              <MoodFace mood={card.mood} size={18} />
              <Typography kind="captionStrong">{mood}</Typography>
            </View>
          )}
        </View>
        {held && <Fact icon="alert-circle-outline" text={held} />}
        {other && <Fact icon="copy-outline" text={other} />}
        {photos.length > 0 && <RowPhotos photos={photos} />}
        {(text !== '' || own.length === 0) && (
          <Typography numberOfLines={3} style={OWN_DIRECTION} tone={text ? 'text' : 'muted'}>
            {text ? before : t('journal.moodOnly')}
            {match ? <Text style={styles.match}>{match}</Text> : null}
            {after}
          </Typography>
        )}
        {card.summary && (
          <View style={styles.day}>
            <DayTiles day={card.day} summary={card.summary} size={14} columns={10} rows={1} />
            <Typography kind="caption" tone="muted" style={styles.shrink}>
              {summary}
            </Typography>
          </View>
        )}
      </TappableCard>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { gap: space.sm, paddingTop: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  mood: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.xs,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  shrink: { flexShrink: 1 },
  match: {
    fontFamily: type.label.fontFamily,
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
