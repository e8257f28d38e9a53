import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Button } from '@/components/common/Button';
import { Chip, Chips } from '@/components/common/Chip';
import { ModalDialog } from '@/components/common/ModalDialog';
import { formatDay } from '@/i18n/format';
import { dayName } from '@/i18n/phrases';
import { useToday } from '../../shared/hooks/useLiveState';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';
import { useEditorState } from '../hooks/useEditorState';
import { moodName } from '../logic/phrases';
import { DayChip } from './DayCard';
import { DayDialog } from './DayDialog';
import { MoodPicker } from './MoodPicker';

interface Props {
  editor: EntryEditor;
  writable: boolean;
  /** Folds the mood and the day's items into chips beside the date. */
  compact: boolean;
}

/** The date and the mood. */
export function EntryDetails({ editor, writable, compact }: Props) {
  const gate = usePremiumGate();
  const today = useToday();
  const day = useEditorState(editor, ({ content }) => content.day);
  const mood = useEditorState(editor, ({ content }) => content.mood);
  const [choosing, setChoosing] = useState<'day' | 'mood' | null>(null);
  const close = () => setChoosing(null);
  const choose = (which: 'day' | 'mood') => () => {
    Keyboard.dismiss();
    gate('journal', () => setChoosing(which));
  };
  const setMood = (value: number | null) => {
    editor.edit({ mood: value });
    close();
  };

  const fullDate = formatDay(day, 'weekdayFull');
  const showsFaces = writable && !compact;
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
          text={compact ? dayName(day, today) : fullDate}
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
        {compact && <DayChip day={day} />}
        {showsFaces && mood !== null && (
          <Button
            variant="plain"
            label={t('journal.clearMood')}
            onPress={() => setMood(null)}
            style={styles.clear}
          />
        )}
      </Chips>
      {showsFaces && faces}
      {choosing === 'day' && (
        <DayDialog day={day} onChoose={(value) => editor.edit({ day: value })} onClose={close} />
      )}
      {choosing === 'mood' && (
        <ModalDialog title={t('journal.mood')} onClose={close}>
          {faces}
          {mood !== null && (
            <Button
              variant="outline"
              label={t('journal.clearMood')}
              onPress={() => setMood(null)}
            />
          )}
        </ModalDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ clear: { marginLeft: 'auto' } });
