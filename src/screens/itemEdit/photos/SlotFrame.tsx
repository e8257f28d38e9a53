import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { PhotoSlot } from '@/domain/itemFields';
import { MIN_TOUCH_SIZE, radius, space, themed, useTextScale } from '@/theme';
import { Photo } from '../../shared/photos/Photo';
import { PhotoViewer } from '../../shared/photos/PhotoViewer';
import { Preparing } from '../../shared/photos/Preparing';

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

/** One photo, or the two ways to add it. */
export function SlotFrame({ slot, name, preparing, onRemove, onCamera, onLibrary }: Props) {
  const styles = useStyles();
  const [viewing, setViewing] = useState(false);
  return (
    <View style={[styles.slot, { flexBasis: LEAST_WIDTH * useTextScale() }]}>
      <View style={[styles.frame, !name && styles.empty]}>
        {name ? (
          <Tappable
            testID={`${slot}-view`}
            label={t(`photos.${slot}.view`)}
            onPress={() => setViewing(true)}
            style={styles.fill}
          >
            <Photo key={name} name={name} explained style={styles.fill} />
          </Tappable>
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
      {viewing && name && (
        <PhotoViewer
          photos={[{ name, title: t(`photos.${slot}.name`) }]}
          onClose={() => setViewing(false)}
        />
      )}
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
  fill: { flexGrow: 1 },
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.cardBorder },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
}));
