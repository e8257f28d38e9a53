import { CameraDenied } from './CameraDenied';
import type { PhotoIntake } from './usePhotoIntake';
import { Viewfinder } from './Viewfinder';

/** The camera, or the reason that it cannot open. */
export function IntakeDialogs<Target>({ intake }: { intake: PhotoIntake<Target> }) {
  const { stage, close, accept, cameraFailed } = intake;
  if (stage.name === 'denied') return <CameraDenied onClose={close} />;
  if (stage.name !== 'camera') return null;
  return (
    <Viewfinder
      title={stage.title}
      onTaken={(address) => accept(stage.target, [address])}
      onFailed={cameraFailed}
      onClose={close}
    />
  );
}
