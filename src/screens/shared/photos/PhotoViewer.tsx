import { t } from 'i18next';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { space } from '@/theme';
import { FullScreen } from './FullScreen';
import { Photo } from './Photo';

const SWIPE_DISTANCE = 48;

export interface TitledPhoto {
  name: string;
  title: string;
}

interface Props {
  photos: readonly TitledPhoto[];
  start?: number;
  /** Buttons for the photo on show. */
  actions?(name: string): ReactNode;
  onClose(): void;
}

/** Photos at full size, one at a time. A swipe or the arrows move between them. */
export function PhotoViewer({ photos, start = 0, actions, onClose }: Props) {
  const [wanted, setWanted] = useState(start);
  const swipeFrom = useRef(0);
  const last = photos.length - 1;
  const index = Math.max(0, Math.min(wanted, last));
  const photo = photos[index];
  if (!photo) return null;

  function endSwipe({ nativeEvent }: GestureResponderEvent) {
    const distance = nativeEvent.pageX - swipeFrom.current;
    if (Math.abs(distance) >= SWIPE_DISTANCE) setWanted(index - Math.sign(distance));
  }

  return (
    <FullScreen title={photo.title} actions={actions?.(photo.name)} onClose={onClose}>
      <View
        testID="photo-large"
        style={styles.fill}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent }) => void (swipeFrom.current = nativeEvent.pageX)}
        onResponderRelease={endSwipe}
      >
        <Photo whole name={photo.name} label={photo.title} style={styles.fill} />
      </View>
      {last > 0 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => setWanted(index - 1)}
          />
          <Typography tone="muted" aria-live="polite">
            {t('common.xOfY', { x: index + 1, y: photos.length })}
          </Typography>
          <IconButton
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index === last}
            onPress={() => setWanted(index + 1)}
          />
        </View>
      )}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    padding: space.md,
  },
});
