import { useRef, useState } from 'react';
import type { PickOrigin } from '@/application/photos/photos';
import { useFeatures } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';

type Problem = 'unreadable' | 'cameraFailed' | 'tooMany';

type Step<Target> =
  | { name: 'idle'; problem?: Problem }
  | { name: 'camera'; target: Target; title: string }
  | { name: 'preparing'; target: Target }
  | { name: 'denied' };

export type PhotoIntake<Target> = ReturnType<typeof usePhotoIntake<Target>>;

/**
 * The way from the camera or the library to stored photos, whose names go to `onAdded`. The target
 * says what a photo is for. Render `IntakeDialogs` with the result.
 */
export function usePhotoIntake<Target>(onAdded: (name: string, target: Target) => void) {
  const { source, add, pick } = useFeatures().photos;
  const attempt = useAttempt();
  const [step, setStep] = useState<Step<Target>>({ name: 'idle' });
  const asking = useRef(false);

  const end = (problem?: Problem) => setStep({ name: 'idle', problem });

  /** A double tap must not open two of the system's prompts or pickers. */
  function askOnce(ask: () => Promise<unknown>, problem: Problem) {
    if (asking.current) return;
    asking.current = true;
    void ask()
      .catch(() => end(problem))
      .finally(() => (asking.current = false));
  }

  async function accept(target: Target, addresses: readonly string[], most = 1) {
    setStep({ name: 'preparing', target });
    let problem: Problem | undefined;
    const jpegs: Uint8Array[] = [];
    for (const address of addresses) {
      if (jpegs.length === most) problem = 'tooMany';
      else
        await source.toJpeg(address).then(
          (jpeg) => jpegs.push(jpeg),
          () => (problem = 'unreadable'),
        );
    }
    // Each leaves the list once it is stored, so that Retry adds none twice.
    await attempt(async () => {
      for (; jpegs[0]; jpegs.shift()) onAdded(await add(jpegs[0]), target);
    });
    end(problem);
  }

  return {
    step,
    accept,
    close: () => end(),
    cameraFailed: () => end('cameraFailed'),
    openCamera: (target: Target, title: string) =>
      askOnce(async () => {
        const allowed = await source.requestCamera();
        setStep(allowed ? { name: 'camera', target, title } : { name: 'denied' });
      }, 'cameraFailed'),
    openLibrary: (target: Target, origin: PickOrigin, most = 1) =>
      askOnce(async () => {
        const addresses = await pick(origin, most);
        if (addresses.length > 0) await accept(target, addresses, most);
      }, 'unreadable'),
  };
}
