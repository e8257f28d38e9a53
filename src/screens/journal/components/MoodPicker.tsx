import { t } from 'i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { MOODS } from '@/domain/journal/content';
import { MIN_TOUCH_SIZE, radius, space, themed, useTextScale } from '@/theme';
import { moodName } from '../logic/phrases';
import { MoodFace } from './MoodFace';

/** Room for the longest mood word at the usual text size. */
const WORD_WIDTH = 42;

interface Props {
  label: string;
  value: number | null;
  onChange(mood: number | null): void;
  /** Each face has the test id `<testID>-<mood>`. */
  testID: string;
}

/** Five faces with their words. Tapping the chosen one clears it. */
export function MoodPicker({ label, value, onChange, testID }: Props) {
  const styles = useStyles();
  const flexBasis = Math.max(MIN_TOUCH_SIZE, WORD_WIDTH * Math.min(2, useTextScale()));
  return (
    <View role="radiogroup" aria-label={label} style={styles.faces}>
      {MOODS.map((mood) => {
        const chosen = mood === value;
        return (
          <Tappable
            key={mood}
            role="radio"
            testID={`${testID}-${mood}`}
            label={moodName(mood)}
            aria-checked={chosen}
            accessibilityHint={chosen ? t('journal.clearMoodHint') : undefined}
            onPress={() => onChange(chosen ? null : mood)}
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
