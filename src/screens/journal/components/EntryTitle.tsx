import { t } from 'i18next';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import type { EntryEditor } from '@/application/journal/editor.types';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { MIN_TOUCH_SIZE, radius, space, themed } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { usePremiumGate } from '../../shared/premium/usePremiumGate';
import { useEditorState } from '../hooks/useEditorState';
import { dayTitle, moodName } from '../logic/phrases';
import { DayDialog } from './DayDialog';
import { MoodFace } from './MoodFace';
import { MoodSheet } from './MoodSheet';

/** The date and the mood. Touching either changes it. */
export function EntryTitle({ editor, writable }: { editor: EntryEditor; writable: boolean }) {
  const styles = useStyles();
  const gate = usePremiumGate();
  const day = useEditorState(editor, ({ content }) => content.day);
  const mood = useEditorState(editor, ({ content }) => content.mood);
  const title = dayTitle(day, useToday());
  const moodText = mood === null ? t('journal.addMood') : moodName(mood);
  const [choosing, setChoosing] = useState<'day' | 'mood' | null>(null);
  const close = () => setChoosing(null);

  function choose(which: 'day' | 'mood') {
    Keyboard.dismiss();
    gate('journal', () => setChoosing(which));
  }

  return (
    <View style={styles.top}>
      <View style={styles.date}>
        <Typography role="heading" kind="pageTitle" maxFontSizeMultiplier={1.5}>
          {title}
        </Typography>
        <Tappable
          testID="journal-day"
          label={t('common.labelled', { label: t('common.date'), value: title })}
          onPress={() => choose('day')}
          style={styles.changeDate}
        >
          <Icon name="chevron-down" size={16} tone="muted" />
        </Tappable>
      </View>
      {(writable || mood !== null) && (
        <Tappable
          testID="journal-mood"
          label={t('common.labelled', { label: t('journal.mood'), value: moodText })}
          onPress={() => choose('mood')}
          style={styles.mood}
        >
          {mood === null ? <Icon name="add" size={18} /> : <MoodFace mood={mood} size={18} />}
          <Typography kind="captionStrong">{moodText}</Typography>
        </Tappable>
      )}
      {choosing === 'day' && (
        <DayDialog day={day} onChoose={(value) => editor.edit({ day: value })} onClose={close} />
      )}
      {choosing === 'mood' && (
        <MoodSheet
          title={t('journal.mood')}
          value={mood}
          onChange={(value) => editor.edit({ mood: value })}
          onClose={close}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  top: { gap: space.xs },
  date: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingRight: 22,
  },
  // Over the title and not around it, so that a screen reader still finds a heading.
  changeDate: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  mood: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
}));
