import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { radius, space, themed, type } from '@/theme';
import { useCatalog, useToday } from '../../shared/hooks/useBoard';
import { haulText, moodName } from '../logic/phrases';
import type { Row } from '../logic/rows';
import { MoodFace } from './MoodFace';

function Fact({ icon, text, strong }: { icon: IconName; text: string; strong?: boolean }) {
  const styles = useStyles();
  const tone = strong ? 'primary' : 'muted';
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={14} tone={tone} />
      <Copy kind={strong ? 'captionStrong' : 'caption'} tone={tone} style={styles.shrink}>
        {text}
      </Copy>
    </View>
  );
}

export const EntryRow = memo(function EntryRow({ card, heading }: Row) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const date = dayName(card.day, useToday());
  const { before, match, after } = card.excerpt;
  const text = before + match + after;
  const mood = card.mood !== null && moodName(card.mood);
  const haul = card.haul && haulText(card.haul, catalog);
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
        label={[date, held, other, mood, text, haul].filter(Boolean).join('. ')}
        onPress={() => navigation.navigate('JournalEntry', { id: card.id })}
      >
        <View style={styles.top}>
          <Copy kind="label" style={styles.shrink}>
            {date}
          </Copy>
          {card.mood !== null && (
            <View style={styles.mood}>
              <MoodFace mood={card.mood} size={18} />
              <Copy kind="captionStrong">{mood}</Copy>
            </View>
          )}
        </View>
        {held && <Fact strong icon="alert-circle-outline" text={held} />}
        {other && <Fact strong icon="copy-outline" text={other} />}
        <Copy numberOfLines={3} tone={text ? 'text' : 'muted'}>
          {text ? before : t('journal.moodOnly')}
          {match ? <Text style={styles.match}>{match}</Text> : null}
          {after}
        </Copy>
        {haul && <Fact icon="cube-outline" text={haul} />}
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
