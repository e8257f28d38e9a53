import { t } from 'i18next';
import { View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { space, themed, type } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { daySummaryText, photosOfThing } from '../logic/day';
import { OWN_DIRECTION } from '../logic/direction';
import { moodName } from '../logic/phrases';
import type { EntryListRow } from '../logic/rows';
import { DayTiles } from './DayTiles';
import { MoodFace } from './MoodFace';
import { RowPhotos } from './RowPhotos';

interface Props extends EntryListRow {
  /** Its page stands beside the list. */
  isOpen: boolean;
  onOpen(params: { id: string }): void;
}

export function EntryRow({ card, heading, section, opensDay, isOpen, onOpen }: Props) {
  const styles = useStyles();
  const catalog = useCatalog();
  const date = dayName(card.day, useToday());
  const { before, match, after } = card.excerpt;
  const text = before + match + after;
  const mood = card.mood !== null && moodName(card.mood);
  const day = opensDay ? card.summary : undefined;
  const summary = day && daySummaryText(day, catalog);
  const flags = [
    section === 'drafts' ? t('journal.notSavedTag') : card.tooLong && t('journal.tooLongTag'),
    card.otherVersionOf && t('journal.otherVersion'),
  ].filter(Boolean);
  const own = card.photos.map((name) => ({ name }));
  const photos = own.length === 0 && day ? day.pictured.flatMap(photosOfThing) : own;
  const photoCount = own.length > 0 && t('journal.photoCount', { count: own.length });
  return (
    <>
      {heading && (
        <Typography
          kind="overline"
          tone="muted"
          role="heading"
          aria-level={2}
          style={styles.heading}
        >
          {section === 'month' ? formatDay(card.day, 'month') : t(`journal.sections.${section}`)}
        </Typography>
      )}
      <TappableCard
        testID={section === 'yearAgo' ? 'journal-year-ago' : 'journal-row'}
        label={[date, ...flags, mood, text, photoCount, summary].filter(Boolean).join('. ')}
        aria-current={isOpen}
        onPress={() => onOpen({ id: card.id })}
        style={[styles.card, isOpen && styles.open]}
      >
        <View style={styles.line}>
          <Typography kind="label" style={styles.fill}>
            {date}
          </Typography>
          {card.mood !== null && <MoodFace mood={card.mood} size={18} />}
          {mood && (
            <Typography kind="captionStrong" tone="primary">
              {mood}
            </Typography>
          )}
        </View>
        {flags.length > 0 && (
          <Typography kind="captionStrong" tone="primary">
            {flags.join(' · ')}
          </Typography>
        )}
        {(text !== '' || own.length === 0) && (
          <Typography numberOfLines={3} style={OWN_DIRECTION} tone={text ? 'text' : 'muted'}>
            {text ? before : t('journal.moodOnly')}
            {match ? <Typography style={styles.match}>{match}</Typography> : null}
            {after}
          </Typography>
        )}
        {photos.length > 0 && <RowPhotos photos={photos} />}
        {day && (
          <View style={styles.line}>
            <DayTiles day={card.day} summary={day} size={14} columns={10} rows={1} />
            <Typography kind="caption" tone="muted" style={styles.fill}>
              {summary}
            </Typography>
          </View>
        )}
      </TappableCard>
    </>
  );
}

const useStyles = themed((colors) => ({
  heading: { marginTop: space.lg },
  card: { marginTop: space.sm },
  open: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  fill: { flexGrow: 1, flexShrink: 1 },
  match: {
    fontFamily: type.label.fontFamily,
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
