import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemPick } from '@/application/photos/photos';
import { FieldFrame } from '@/components/common/FieldFrame';
import { PHOTO_SLOTS, type PhotoSlot } from '@/domain/itemFields';
import type { Item } from '@/domain/records';
import { space } from '@/theme';
import { useIsPremium } from '../../shared/hooks/useLiveState';
import { PremiumOffer } from '../../shared/premium/PremiumOffer';
import { IntakeDialogs } from '../../shared/photos/IntakeDialogs';
import { usePhotoIntake } from '../../shared/photos/usePhotoIntake';
import { SlotFrame } from './SlotFrame';

export type PhotoPair = Pick<Item, PhotoSlot>;

interface Props {
  value: PhotoPair;
  form: Omit<ItemPick, 'slot'>;
  onChange(changes: Partial<PhotoPair>): void;
  /** True while a photo is on its way to `onChange`: a form saved then would miss it. */
  onPreparing(preparing: boolean): void;
}

/** An item's before and after photos. Without premium, those it already has can only be viewed. */
export function PhotoSlots({ value, form, onChange, onPreparing }: Props) {
  const premium = useIsPremium();
  const intake = usePhotoIntake<PhotoSlot>((name, slot) => onChange({ [slot]: name }));
  const { stage } = intake;
  const slots = PHOTO_SLOTS.filter((slot) => premium || value[slot]);
  const problem = stage.name === 'idle' ? stage.problem : undefined;
  const preparing = stage.name === 'preparing' ? stage.target : null;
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
                onCamera={() => intake.openCamera(slot, t(`photos.${slot}.name`))}
                onLibrary={() => intake.openLibrary(slot, { ...form, slot })}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {!premium && <PremiumOffer feature="photos" />}
      <IntakeDialogs intake={intake} />
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
