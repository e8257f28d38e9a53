import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { Writer } from '@/application/journal/writer.types';
import { Action } from '@/components/common/Action';
import { Chip, Chips } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { useToday } from '../../shared/hooks/useBoard';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';
import { usePage } from '../hooks/usePage';
import { moodName } from '../logic/phrases';
import { DayItems } from './DayItems';
import { DaySheet } from './DaySheet';
import { MoodPicker } from './MoodPicker';

interface Props {
  writer: Writer;
  writable: boolean;
  /** Folds the mood and the day's items into chips beside the date. */
  cramped: boolean;
}

/** The date and the mood. */
export function EntryDetails({ writer, writable, cramped }: Props) {
  const { t } = useTranslation();
  const gate = usePremiumGate();
  const today = useToday();
  const day = usePage(writer, ({ words }) => words.day);
  const mood = usePage(writer, ({ words }) => words.mood);
  const [choosing, setChoosing] = useState<'day' | 'mood' | null>(null);
  const close = () => setChoosing(null);
  const choose = (which: 'day' | 'mood') => () => {
    Keyboard.dismiss();
    gate('journal', () => setChoosing(which));
  };
  const setMood = (value: number | null) => {
    writer.edit({ mood: value });
    close();
  };

  const fullDate = formatDay(day, 'weekdayFull');
  const showsFaces = writable && !cramped;
  const faces = (
    <MoodPicker testID="journal-mood" label={t('journal.mood')} value={mood} onChange={setMood} />
  );
  return (
    <>
      <Chips>
        <Chip
          testID="journal-day"
          icon="calendar-outline"
          label={t('common.labelled', { label: t('common.date'), value: fullDate })}
          text={cramped ? dayName(day, today) : fullDate}
          onPress={choose('day')}
        />
        {!showsFaces && (writable || mood !== null) && (
          <Chip
            testID="journal-mood"
            icon={mood !== null && mood < 3 ? 'sad-outline' : 'happy-outline'}
            label={t('common.labelled', {
              label: t('journal.mood'),
              value: mood === null ? t('logging.none') : moodName(mood),
            })}
            text={mood === null ? t('journal.mood') : moodName(mood)}
            onPress={choose('mood')}
          />
        )}
        {cramped && <DayItems asChip day={day} />}
        {showsFaces && mood !== null && (
          <Action
            look="plain"
            label={t('journal.clearMood')}
            onPress={() => setMood(null)}
            style={styles.clear}
          />
        )}
      </Chips>
      {showsFaces && faces}
      {choosing === 'day' && (
        <DaySheet day={day} onChoose={(value) => writer.edit({ day: value })} onClose={close} />
      )}
      {choosing === 'mood' && (
        <Sheet title={t('journal.mood')} onClose={close}>
          {faces}
          {mood !== null && (
            <Action look="outline" label={t('journal.clearMood')} onPress={() => setMood(null)} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ clear: { marginLeft: 'auto' } });
