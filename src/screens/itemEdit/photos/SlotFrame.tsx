import { t } from 'i18next';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { announce } from '@/components/announce';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { PhotoSlot } from '@/domain/photos';
import { MIN_TOUCH_SIZE, radius, space, themed, useColors, useTextScale } from '@/theme';
import { StoredPhoto } from './StoredPhoto';

/** Narrower than this at the usual text size, the two slots stack. */
const LEAST_WIDTH = 120;

interface Props {
  slot: PhotoSlot;
  name: string | null;
  /** The slot whose photo is being prepared, which is one at a time. */
  preparing: PhotoSlot | null;
  /** Left out when the photo is read-only. */
  onRemove?(): void;
  onCamera(): void;
  onLibrary(): void;
}

function Way({ icon, text, ...press }: TappableProps & { icon: IconName; text: string }) {
  return (
    <Tappable style={useStyles().way} {...press}>
      <Icon name={icon} size={20} />
      <Typography kind="label" tone="primary">
        {text}
      </Typography>
    </Tappable>
  );
}

function Preparing() {
  const text = t('photos.preparing');
  useEffect(() => announce(text), [text]);
  return (
    <View style={useStyles().preparing}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <Typography kind="caption" tone="muted" centered>
        {text}
      </Typography>
    </View>
  );
}

/** One photo, or the two ways to add it. */
export function SlotFrame({ slot, name, preparing, onRemove, onCamera, onLibrary }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.slot, { flexBasis: LEAST_WIDTH * useTextScale() }]}>
      <View style={[styles.frame, !name && styles.empty]}>
        {name ? (
          <StoredPhoto key={name} slot={slot} name={name} />
        ) : preparing === slot ? (
          <Preparing />
        ) : (
          <>
            <Way
              testID={`${slot}-camera`}
              icon="camera-outline"
              text={t('photos.camera')}
              label={t(`photos.${slot}.take`)}
              disabled={!!preparing}
              onPress={onCamera}
            />
            <View style={styles.rule} />
            <Way
              testID={`${slot}-library`}
              icon="images-outline"
              text={t('photos.library')}
              label={t(`photos.${slot}.choose`)}
              disabled={!!preparing}
              onPress={onLibrary}
            />
          </>
        )}
        {name && onRemove && (
          <IconButton
            testID={`${slot}-remove`}
            icon="trash-outline"
            label={t(`photos.${slot}.remove`)}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      <Typography kind="caption" tone="muted" centered>
        {t(`photos.${slot}.caption`)}
      </Typography>
    </View>
  );
}

const useStyles = themed((colors) => ({
  slot: { flexGrow: 1, flexShrink: 1, gap: space.xs },
  frame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.outline },
  way: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  preparing: { margin: 'auto', gap: space.xs, padding: space.md },
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.cardBorder },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
}));
