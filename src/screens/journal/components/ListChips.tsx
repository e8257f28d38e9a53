import { t } from 'i18next';
import { useState } from 'react';
import { Chip, Chips } from '@/components/common/Chip';
import type { Day } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { useStackNavigation } from '../../routes';
import { moodName } from '../logic/phrases';
import { DeletedChip } from './DeletedChip';
import { MoodSheet } from './MoodSheet';
import { MoodTrend } from './MoodTrend';

interface Props {
  mood: number | null;
  upTo: Day | undefined;
  onMood(mood: number | null): void;
  onNewest(): void;
  onWrite(day: Day): void;
}

/** What narrows the list, and the ways out of it. */
export function ListChips({ mood, upTo, onMood, onNewest, onWrite }: Props) {
  const navigation = useStackNavigation();
  const [choosing, setChoosing] = useState(false);
  const moodText = mood === null ? t('journal.mood') : moodName(mood);
  return (
    <Chips>
      {upTo && (
        <>
          <Chip
            selected
            testID="journal-up-to"
            icon="close"
            label={t('journal.calendar.toNewest', { day: formatDay(upTo) })}
            text={t('journal.calendar.upTo', { day: formatDay(upTo) })}
            onPress={onNewest}
          />
          <Chip
            testID="journal-write-on-day"
            icon="add"
            label={t('journal.calendar.writeOnDay')}
            onPress={() => onWrite(upTo)}
          />
        </>
      )}
      <Chip
        testID="journal-moods"
        icon="happy-outline"
        selected={mood !== null}
        label={
          mood === null
            ? moodText
            : t('common.labelled', { label: t('journal.mood'), value: moodText })
        }
        text={moodText}
        onPress={() => setChoosing(true)}
      />
      <Chip
        testID="journal-export"
        icon="share-outline"
        label={t('journalExport.confirm')}
        onPress={() => navigation.navigate('JournalExport')}
      />
      <DeletedChip />
      {choosing && (
        <MoodSheet
          title={t('journal.moodFilter')}
          value={mood}
          onChange={onMood}
          onClose={() => setChoosing(false)}
        >
          <MoodTrend />
        </MoodSheet>
      )}
    </Chips>
  );
}
