import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { radius, space, themed, type } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useLiveState';
import { daySummaryText, moodName } from '../logic/phrases';
import type { EntryListRow } from '../logic/rows';
import { MoodFace } from './MoodFace';

function Fact({ icon, text, strong }: { icon: IconName; text: string; strong?: boolean }) {
  const styles = useStyles();
  const tone = strong ? 'primary' : 'muted';
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} tone={tone} />
      <Typography kind={strong ? 'captionStrong' : 'caption'} tone={tone} style={styles.shrink}>
        {text}
      </Typography>
    </View>
  );
}

export const EntryRow = memo(function EntryRow({ card, heading }: EntryListRow) {
  const styles = useStyles();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const date = dayName(card.day, useToday());
  const { before, match, after } = card.excerpt;
  const text = before + match + after;
  const mood = card.mood !== null && moodName(card.mood);
  const summary = card.summary && daySummaryText(card.summary, catalog);
  const held = card.reason && t(`journal.held.${card.reason}`);
  const other = card.otherVersionOf && t('journal.otherVersion');
  return (
    <View style={styles.row}>
      {heading && (
        <Heading
          title={heading === 'drafts' ? t('journal.heldHeading') : formatDay(heading, 'month')}
        />
      )}
      <TappableCard
        testID="journal-row"
        label={[date, held, other, mood, text, summary].filter(Boolean).join('. ')}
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
        {held && <Fact strong icon="alert-circle-outline" text={held} />}
        {other && <Fact strong icon="copy-outline" text={other} />}
        <Typography numberOfLines={3} tone={text ? 'text' : 'muted'}>
          {text ? before : t('journal.moodOnly')}
          {match ? <Text style={styles.match}>{match}</Text> : null}
          {after}
        </Typography>
        {summary && <Fact icon="cube-outline" text={summary} />}
      </TappableCard>
    </View>
  );
});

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
  shrink: { flexShrink: 1 },
  match: {
    fontFamily: type.label.fontFamily,
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
