import { CameraView } from 'expo-camera';
import { t } from 'i18next';
import { type RefObject, useRef, useState } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { radius, space, themed } from '@/theme';
import { FullScreen } from './FullScreen';

const FIRST_FRAME_TRIES = 30;
const FIRST_FRAME_WAIT_MS = 100;

/** A browser reports its camera ready before the first frame, so an early press waits for it. */
async function capture(
  camera: RefObject<CameraView | null>,
  triesLeft = FIRST_FRAME_TRIES,
): Promise<string | undefined> {
  try {
    return (await camera.current?.takePictureAsync())?.uri;
  } catch (error) {
    if ((error as { code?: string }).code !== 'ERR_CAMERA_NOT_READY' || !triesLeft) return;
    await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME_WAIT_MS));
    return capture(camera, triesLeft - 1);
  }
}

interface Props {
  title: string;
  onTaken(address: string): void;
  onFailed(): void;
  onClose(): void;
}

export function Viewfinder({ title, onTaken, onFailed, onClose }: Props) {
  const styles = useStyles();
  const camera = useRef<CameraView>(null);
  const [phase, setPhase] = useState<'starting' | 'ready' | 'taking'>('starting');

  async function take() {
    setPhase('taking');
    const address = await capture(camera);
    // Closed in the meantime: the user no longer wants it.
    if (!camera.current) return;
    if (address) onTaken(address);
    else onFailed();
  }

  return (
    <FullScreen title={title} onClose={onClose}>
      <CameraView
        ref={camera}
        facing="back"
        style={styles.camera}
        onCameraReady={() => setPhase('ready')}
        onMountError={onFailed}
      />
      <Tappable
        testID="photo-shutter"
        label={t('photos.shutter')}
        disabled={phase !== 'ready'}
        onPress={take}
        style={styles.shutter}
      >
        <View style={styles.shutterCore} />
      </Tappable>
    </FullScreen>
  );
}

const useStyles = themed((colors) => ({
  camera: { flex: 1, backgroundColor: colors.hero },
  shutter: {
    alignSelf: 'center',
    margin: space.lg,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterCore: {
    width: 58,
    height: 58,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
