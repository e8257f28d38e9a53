import { t } from 'i18next';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { formatDay, formatNumber } from '@/i18n/format';
import type { WrittenDay } from '@/services/types/queries/journal';
import { themed } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { moodName } from '../logic/phrases';
import { MoodFace } from './MoodFace';

const MARK_SIZE = 20;

interface Props {
  day: Day;
  written: WrittenDay | undefined;
  onPress(): void;
}

export function CalendarDay({ day, written, onPress }: Props) {
  const styles = useStyles();
  const today = useToday();
  const isFuture = day > today;
  const content = [
    formatDay(day, 'weekdayFull'),
    written
      ? t('journal.calendar.entries', { count: written.entries })
      : !isFuture && t('journal.calendar.noEntry'),
    written?.mood && moodName(written.mood),
  ];
  return (
    <Tappable
      testID={`journal-calendar-${day}`}
      label={content.filter(Boolean).join('. ')}
      disabled={isFuture && !written}
      onPress={onPress}
      style={[styles.day, written && styles.written, day === today && styles.today]}
    >
      <Typography
        kind={written ? 'captionStrong' : 'caption'}
        tone={written ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.6}
      >
        {formatNumber(Number(day.slice(8)))}
      </Typography>
      <View style={styles.mark}>
        {written &&
          (written.mood ? (
            <MoodFace mood={written.mood} size={MARK_SIZE} />
          ) : (
            <Icon name="create-outline" size={MARK_SIZE - 2} />
          ))}
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  // The edge in the card's colour parts the days without shrinking what can be tapped.
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 2,
    borderColor: colors.card,
  },
  written: { backgroundColor: colors.page },
  today: { borderColor: colors.text },
  mark: { height: MARK_SIZE },
}));
