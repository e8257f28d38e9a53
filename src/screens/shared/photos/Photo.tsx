import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { space, themed } from '@/theme';
import { useFeatures } from '../hooks/useApp';

/** A photo can arrive by sync after its record, so a missing one is looked for again. */
const LOOK_AGAIN_MS = 3000;

interface Props {
  name: string;
  /** Shows all of the photo at full size, where the default is its small version, cropped. */
  whole?: boolean;
  /** There is room to say in words why a photo is not shown. */
  explained?: boolean;
  /** Left out where the row or button around it does the speaking. */
  label?: string;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

export function Photo({ name, whole = false, explained = whole, label, style }: Props) {
  const styles = useStyles();
  const { files, small } = useFeatures().photos;
  const [damagedUri, setDamagedUri] = useState<string>();
  const { data: uri, isPending } = useQuery({
    queryKey: ['photo', name, whole],
    queryFn: ({ signal }) => (whole ? files.address(name) : small.address(name, signal)),
    subscribed: useInView(),
    refetchInterval: ({ state }) => !state.data && LOOK_AGAIN_MS,
  });

  if (isPending) return <View style={[styles.frame, style]} />;
  if (uri && uri !== damagedUri) {
    return (
      <View testID="photo" style={[styles.frame, style]}>
        <Image
          {...(label ? { accessible: true, 'aria-label': label } : { 'aria-hidden': true })}
          source={{ uri }}
          resizeMode={whole ? 'contain' : 'cover'}
          onError={() => setDamagedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  const reason = t(uri ? 'photos.unshowable' : 'photos.missing');
  return (
    <View accessible role="img" aria-label={reason} style={[styles.frame, styles.absent, style]}>
      <Icon name={uri ? 'image-outline' : 'cloud-outline'} tone="muted" />
      {explained && (
        <Typography kind="caption" tone="muted" centered style={styles.reason}>
          {reason}
        </Typography>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.page },
  absent: {
    borderWidth: 1,
    borderColor: colors.cardBorder,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  reason: { paddingHorizontal: space.sm },
}));
