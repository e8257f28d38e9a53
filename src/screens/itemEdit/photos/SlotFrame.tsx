import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { announce } from '@/components/announce';
import { Copy } from '@/components/common/Copy';
import { Icon, type IconName } from '@/components/common/Icon';
import { RoundAction } from '@/components/common/RoundAction';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import type { PhotoSlot } from '@/domain/photos';
import { radius, space, themed, THUMB, useColors, useTextScale } from '@/theme';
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
      <Copy kind="label" tone="primary">
        {text}
      </Copy>
    </Tappable>
  );
}

function Preparing() {
  const { t } = useTranslation();
  const text = t('photos.preparing');
  useEffect(() => announce(text), [text]);
  return (
    <View style={useStyles().preparing}>
      <ActivityIndicator aria-hidden color={useColors().primary} />
      <Copy kind="caption" tone="muted" centered>
        {text}
      </Copy>
    </View>
  );
}

/** One photo, or the two ways to add it. */
export function SlotFrame({ slot, name, preparing, onRemove, onCamera, onLibrary }: Props) {
  const { t } = useTranslation();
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
          <RoundAction
            testID={`${slot}-remove`}
            icon="trash-outline"
            label={t(`photos.${slot}.remove`)}
            onPress={onRemove}
            style={styles.remove}
          />
        )}
      </View>
      <Copy kind="caption" tone="muted" centered>
        {t(`photos.${slot}.caption`)}
      </Copy>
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
    minHeight: THUMB,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  preparing: { margin: 'auto', gap: space.xs, padding: space.md },
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.cardBorder },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
}));
