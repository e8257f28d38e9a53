import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Copy } from '@/components/common/Copy';
import { Tappable } from '@/components/common/Tappable';
import { MOODS } from '@/domain/journal/words';
import { radius, space, themed, THUMB, useTextScale } from '@/theme';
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
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = Math.max(THUMB, WORD_WIDTH * Math.min(2, useTextScale()));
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
            <Copy kind={chosen ? 'captionStrong' : 'caption'} tone={chosen ? 'onPrimary' : 'muted'}>
              {moodName(mood)}
            </Copy>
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
