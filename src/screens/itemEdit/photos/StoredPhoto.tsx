import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import type { PhotoSlot } from '@/domain/photos';
import { space } from '@/theme';
import { useFeatures } from '../../shared/hooks/useApp';
import { FullScreen } from './FullScreen';

/** A photo can arrive by sync after its item, so a missing one is looked for again. */
const LOOK_AGAIN_MS = 3000;

/** Fills its frame, and opens large on a tap. */
export function StoredPhoto({ slot, name }: { slot: PhotoSlot; name: string }) {
  const { files } = useFeatures().photos;
  const [large, setLarge] = useState(false);
  const [damaged, setDamaged] = useState(false);
  const { data: uri, isPending } = useQuery({
    queryKey: ['photo', name],
    queryFn: () => files.address(name),
    subscribed: useInView(),
    refetchInterval: ({ state }) => !state.data && LOOK_AGAIN_MS,
  });

  if (isPending) return null;
  if (!uri || damaged) {
    return (
      <View style={styles.absent}>
        <Icon name={damaged ? 'image-outline' : 'cloud-outline'} tone="muted" />
        <Typography kind="caption" tone="muted" centered>
          {t(damaged ? 'photos.unshowable' : 'photos.missing')}
        </Typography>
      </View>
    );
  }
  const title = t(`photos.${slot}.name`);
  return (
    <>
      <Tappable
        testID={`${slot}-view`}
        label={t(`photos.${slot}.view`)}
        onPress={() => setLarge(true)}
        style={styles.fill}
      >
        <Image aria-hidden source={{ uri }} onError={() => setDamaged(true)} style={styles.fill} />
      </Tappable>
      {large && (
        <FullScreen title={title} onClose={() => setLarge(false)}>
          <Image
            accessible
            aria-label={title}
            source={{ uri }}
            resizeMode="contain"
            style={styles.fill}
          />
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  absent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.md,
    paddingTop: space.xl,
  },
});
