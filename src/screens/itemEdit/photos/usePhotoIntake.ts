import { useRef, useState } from 'react';
import type { PickOrigin } from '@/application/photos/photos';
import type { PhotoSlot } from '@/domain/photos';
import { useFeatures } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';

type Step =
  | { name: 'idle'; problem?: 'unreadable' | 'cameraFailed' }
  | { name: 'camera' | 'preparing'; slot: PhotoSlot }
  | { name: 'denied' };

/** The way from the camera or the library to a stored photo, whose name goes to `onAdded`. */
export function usePhotoIntake(onAdded: (slot: PhotoSlot, name: string) => void) {
  const { source, add, pick } = useFeatures().photos;
  const attempt = useAttempt();
  const [step, setStep] = useState<Step>({ name: 'idle' });
  const asking = useRef(false);

  const close = () => setStep({ name: 'idle' });
  const cameraFailed = () => setStep({ name: 'idle', problem: 'cameraFailed' });
  const unreadable = () => setStep({ name: 'idle', problem: 'unreadable' });

  /** A double tap must not open two of the system's prompts or pickers. */
  function askOnce(confirm: () => Promise<unknown>, onFailure: () => void) {
    if (asking.current) return;
    asking.current = true;
    void confirm()
      .catch(onFailure)
      .finally(() => (asking.current = false));
  }

  async function accept(slot: PhotoSlot, address: string) {
    setStep({ name: 'preparing', slot });
    const jpeg = await source.toJpeg(address).catch(() => null);
    if (!jpeg) return unreadable();
    await attempt(async () => onAdded(slot, await add(jpeg)));
    close();
  }

  return {
    step,
    close,
    accept,
    cameraFailed,
    openCamera: (slot: PhotoSlot) =>
      askOnce(async () => {
        setStep((await source.requestCamera()) ? { name: 'camera', slot } : { name: 'denied' });
      }, cameraFailed),
    openLibrary: (origin: PickOrigin) =>
      askOnce(async () => {
        const address = await pick(origin);
        if (address) await accept(origin.slot, address);
      }, unreadable),
  };
}
