import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import type { PickOrigin, Photos } from '@/application/photos/photos';
import { useApp, useFeatures } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useUnloadWarning } from '../hooks/useUnloadWarning';

type Problem = 'unreadable' | 'cameraFailed' | 'tooMany';

type Stage<Target> =
  | { name: 'idle'; problem?: Problem }
  | { name: 'camera'; target: Target; title: string }
  | { name: 'preparing'; target: Target }
  | { name: 'denied' };

/** Stores each photo as soon as it is ready. Called again after a failure, it carries on from that one. */
function photoStorer(
  { source, add }: Photos,
  addresses: readonly string[],
  most: number,
  onAdded: (name: string) => void,
) {
  const waiting = [...addresses];
  let room = most;
  let ready: Uint8Array | null = null;
  let problem: Problem | undefined;
  return async (onEnd: (problem?: Problem) => void) => {
    try {
      for (; waiting[0] && room > 0; waiting.shift()) {
        ready ??= await source.toJpeg(waiting[0]).catch(() => null);
        if (!ready) {
          problem = 'unreadable';
          continue;
        }
        onAdded(await add(ready));
        [ready, room] = [null, room - 1];
      }
      if (waiting.length > 0) problem ??= 'tooMany';
    } finally {
      onEnd(problem);
    }
  };
}

export type PhotoIntake<Target> = ReturnType<typeof usePhotoIntake<Target>>;

/**
 * The way from the camera or the library to stored photos, whose names go to `onAdded`. The target
 * says what a photo is for. Render `IntakeDialogs` with the result.
 */
export function usePhotoIntake<Target>(onAdded: (name: string, target: Target) => void) {
  const { photos } = useFeatures();
  const { source, pick } = photos;
  const { notices } = useApp();
  const attempt = useAttempt();
  const [stage, setStage] = useState<Stage<Target>>({ name: 'idle' });
  const asking = useRef(false);
  const onScreen = useRef(true);

  useUnloadWarning(stage.name === 'preparing');
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  function end(problem?: Problem) {
    setStage({ name: 'idle', problem });
    if (problem && !onScreen.current) notices.show({ kind: 'info', text: t(`photos.${problem}`) });
  }

  /** A double tap must not open two of the system's prompts or pickers. */
  function askOnce(ask: () => Promise<unknown>, problem: Problem) {
    if (asking.current) return;
    asking.current = true;
    void ask()
      .catch(() => end(problem))
      .finally(() => (asking.current = false));
  }

  function accept(target: Target, addresses: readonly string[], most = 1) {
    const store = photoStorer(photos, addresses, most, (name) => onAdded(name, target));
    return attempt(() => {
      setStage({ name: 'preparing', target });
      return store(end);
    });
  }

  return {
    stage,
    accept,
    close: () => end(),
    cameraFailed: () => end('cameraFailed'),
    openCamera: (target: Target, title: string) =>
      askOnce(async () => {
        const allowed = await source.requestCamera();
        setStage(allowed ? { name: 'camera', target, title } : { name: 'denied' });
      }, 'cameraFailed'),
    openLibrary: (target: Target, origin: PickOrigin, most = 1) =>
      askOnce(async () => {
        const addresses = await pick(origin, most);
        if (addresses.length > 0) await accept(target, addresses, most);
      }, 'unreadable'),
  };
}
