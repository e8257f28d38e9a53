import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { MOODS } from '@/domain/journal/content';
import { MIN_TOUCH_SIZE, radius, space, themed, useTextScale } from '@/theme';
import { moodName } from '../logic/phrases';
import { MoodFace } from './MoodFace';

/** Room for the longest mood word at the usual text size. */
const WORD_WIDTH = 42;

interface Props {
  title: string;
  value: number | null;
  onChange(mood: number | null): void;
  onClose(): void;
  /** Shown under the faces. */
  children?: ReactNode;
}

/** Five faces with their words. It closes as soon as one is chosen. */
export function MoodSheet({ title, value, onChange, onClose, children }: Props) {
  const styles = useStyles();
  const flexBasis = Math.max(MIN_TOUCH_SIZE, WORD_WIDTH * Math.min(2, useTextScale()));

  function choose(mood: number | null) {
    onChange(mood);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.faces}>
        {MOODS.map((mood) => {
          const chosen = mood === value;
          return (
            <Tappable
              key={mood}
              role="radio"
              testID={`journal-mood-${mood}`}
              label={moodName(mood)}
              aria-checked={chosen}
              accessibilityHint={chosen ? t('journal.clearMoodHint') : undefined}
              onPress={() => choose(chosen ? null : mood)}
              style={[styles.face, { flexBasis }, chosen && styles.chosen]}
            >
              <MoodFace mood={mood} size={28} tone={chosen ? 'onPrimary' : 'primary'} />
              <Typography
                kind={chosen ? 'captionStrong' : 'caption'}
                tone={chosen ? 'onPrimary' : 'muted'}
              >
                {moodName(mood)}
              </Typography>
            </Tappable>
          );
        })}
      </View>
      {value !== null && (
        <Button variant="outline" label={t('journal.clearMood')} onPress={() => choose(null)} />
      )}
      {children}
    </BottomSheet>
  );
}

const useStyles = themed((colors) => ({
  faces: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radius.row,
  },
  chosen: { backgroundColor: colors.primary },
}));
