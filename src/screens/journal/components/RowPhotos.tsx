import { t } from 'i18next';
import { View } from 'react-native';
import { Typography } from '@/components/common/Typography';
import { MOST_ENTRY_PHOTOS } from '@/domain/journal/photos';
import { radius, space, themed } from '@/theme';
import { Photo } from '../../shared/photos/Photo';

/** Width over height of each photo, for one to four in a line. */
const SHAPES = [2, 1.2, 1, 1];

/** Photos across a card, which does the speaking. */
export function RowPhotos({ photos }: { photos: readonly { name: string; caption?: string }[] }) {
  const styles = useStyles();
  const shown = photos.slice(0, MOST_ENTRY_PHOTOS);
  const more = photos.length - shown.length;
  return (
    <View style={styles.line}>
      {shown.map(({ name, caption }, index) => {
        const isLast = index === shown.length - 1;
        const tag = more > 0 && isLast ? t('journal.morePhotos', { count: more }) : caption;
        return (
          <View key={name} style={styles.place}>
            <Photo
              name={name}
              explained={shown.length <= 2}
              style={[styles.photo, { aspectRatio: SHAPES[shown.length - 1] }]}
            />
            {tag && (
              <Typography kind="captionStrong" maxFontSizeMultiplier={1.3} style={styles.tag}>
                {tag}
              </Typography>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  line: { flexDirection: 'row', gap: 6 },
  place: { flex: 1 },
  photo: { width: '100%', borderRadius: radius.button },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    borderRadius: space.sm,
    backgroundColor: colors.card,
  },
}));
