import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickOrigin } from '@/application/photos/photos';
import { FieldFrame } from '@/components/common/FieldFrame';
import { PHOTO_SLOTS, type PhotoSlot } from '@/domain/photos';
import type { Item } from '@/domain/records';
import { space } from '@/theme';
import { useIsPremium } from '../../shared/hooks/useLiveState';
import { PremiumOffer } from '../../shared/premium/PremiumOffer';
import { CameraDenied } from './CameraDenied';
import { SlotFrame } from './SlotFrame';
import { usePhotoIntake } from './usePhotoIntake';
import { Viewfinder } from './Viewfinder';

export type PhotoPair = Pick<Item, PhotoSlot>;

interface Props {
  value: PhotoPair;
  form: Omit<PickOrigin, 'slot'>;
  onChange(changes: Partial<PhotoPair>): void;
  /** True while a photo is on its way to `onChange`: a form saved then would miss it. */
  onPreparing(preparing: boolean): void;
}

/** An item's before and after photos. Without premium, those it already has can only be viewed. */
export function PhotoSlots({ value, form, onChange, onPreparing }: Props) {
  const premium = useIsPremium();
  const { step, ...intake } = usePhotoIntake((slot, name) => onChange({ [slot]: name }));
  const slots = PHOTO_SLOTS.filter((slot) => premium || value[slot]);
  const problem = step.name === 'idle' ? step.problem : undefined;
  const preparing = step.name === 'preparing' ? step.slot : null;
  useEffect(() => {
    onPreparing(!!preparing);
    return () => onPreparing(false);
  }, [onPreparing, preparing]);

  return (
    <>
      {slots.length > 0 && (
        <FieldFrame
          label={t('photos.title')}
          error={problem && t(`photos.${problem}`)}
          hint={premium ? undefined : t('photos.readOnly')}
        >
          <View style={styles.slots}>
            {slots.map((slot) => (
              <SlotFrame
                key={slot}
                slot={slot}
                name={value[slot]}
                preparing={preparing}
                onRemove={premium ? () => onChange({ [slot]: null }) : undefined}
                onCamera={() => intake.openCamera(slot)}
                onLibrary={() => intake.openLibrary({ ...form, slot })}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {!premium && <PremiumOffer feature="photos" />}
      {step.name === 'camera' && (
        <Viewfinder
          title={t(`photos.${step.slot}.name`)}
          onTaken={(address) => intake.accept(step.slot, address)}
          onFailed={intake.cameraFailed}
          onClose={intake.close}
        />
      )}
      {step.name === 'denied' && <CameraDenied onClose={intake.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
