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
  size: number;
  testID: string;
  actions?(name: string, close: () => void): ReactNode;
  /** Follows the last photo. */
  children?: ReactNode;
}

/** Small photos in a line. Each opens full screen. */
export function PhotoStrip({ photos, size, testID, actions, children }: Props) {
  const [viewed, setViewed] = useState<number | null>(null);
  const close = () => setViewed(null);

  function view(index: number) {
    Keyboard.dismiss();
    setViewed(index);
  }

  return (
    <View style={styles.strip}>
      {photos.map(({ name, title, label = title, caption }, index) => (
        <Tappable key={name} testID={testID} label={label} onPress={() => view(index)}>
          <Photo name={name} style={[styles.photo, { width: size, height: size }]} />
          {caption && (
            <Typography kind="caption" tone="muted">
              {caption}
            </Typography>
          )}
        </Tappable>
      ))}
      {children}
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
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  photo: { borderRadius: radius.button },
});
