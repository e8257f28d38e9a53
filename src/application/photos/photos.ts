import type { PhotoFiles } from '@/services/types/photoFiles';
import type { PhotoSource } from '@/services/types/photoSource';
import type { App } from '../app';
import { sweepPhotos } from './sweep';
import { watchFiles } from './watchedFiles';

/** Lets the first taps and the first sync go ahead of the sweep. */
const SWEEP_DELAY_MS = 10_000;

export interface Photos {
  source: PhotoSource;
  /** Everything reaches the files through this, so that the sweep spares what is being used. */
  files: PhotoFiles;
  /** Stores a JPEG under a new name, and returns the name. */
  add(jpeg: Uint8Array): Promise<string>;
}

export function openPhotos(app: App, stored: PhotoFiles, source: PhotoSource): Photos {
  const files = watchFiles(stored);
  // A sweep that fails loses nothing, and the next start tries again.
  app.clock.after(SWEEP_DELAY_MS, () => void sweepPhotos(app, files).catch(() => {}));
  return {
    source,
    files,
    async add(jpeg) {
      const name = `${app.newId()}.jpg`;
      await files.write(name, jpeg);
      return name;
    },
  };
}
