import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { radius, space } from '@/theme';
import { Photo } from '../../shared/photos/Photo';
import { PhotoViewer, type TitledPhoto } from '../../shared/photos/PhotoViewer';

interface Props {
  /** `label` is what a screen reader says for the small photo, if not its title. */
  photos: readonly (TitledPhoto & { label?: string; caption?: string })[];
  /** Thumbnails, where the default is two to a line across the page. */
  small?: boolean;
  testID: string;
  actions?(name: string, close: () => void): ReactNode;
}

/** Photos that each open full screen. Of an odd number, the first has a line to itself. */
export function PhotoGrid({ photos, small, testID, actions }: Props) {
  const [viewed, setViewed] = useState<number | null>(null);
  const close = () => setViewed(null);

  function view(index: number) {
    Keyboard.dismiss();
    setViewed(index);
  }

  return (
    <View style={styles.grid}>
      {photos.map(({ name, title, label = title, caption }, index) => (
        <Tappable
          key={name}
          testID={testID}
          label={label}
          onPress={() => view(index)}
          style={small ? styles.small : index < photos.length % 2 ? styles.whole : styles.half}
        >
          <Photo name={name} explained={!small} style={styles.photo} />
          {caption && (
            <Typography kind="caption" tone="muted">
              {caption}
            </Typography>
          )}
        </Tappable>
      ))}
      {viewed !== null && (
        <PhotoViewer
          photos={photos}
          start={viewed}
          actions={(name) => actions?.(name, close)}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  small: { width: 96 },
  half: { flexBasis: '40%', flexGrow: 1 },
  whole: { width: '100%' },
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.button },
});
