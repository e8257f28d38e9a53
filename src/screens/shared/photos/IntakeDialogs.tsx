import { CameraDenied } from './CameraDenied';
import type { PhotoIntake } from './usePhotoIntake';
import { Viewfinder } from './Viewfinder';

/** The camera, or the reason that it cannot open. */
export function IntakeDialogs<Target>({ intake }: { intake: PhotoIntake<Target> }) {
  const { step, close, accept, cameraFailed } = intake;
  if (step.name === 'denied') return <CameraDenied onClose={close} />;
  if (step.name !== 'camera') return null;
  return (
    <Viewfinder
      title={step.title}
      onTaken={(address) => accept(step.target, [address])}
      onFailed={cameraFailed}
      onClose={close}
    />
  );
}
