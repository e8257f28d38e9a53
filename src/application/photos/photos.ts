import type { ItemDraft } from '@/domain/itemForm';
import type { PhotoSlot } from '@/domain/photos';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { PhotoSource } from '@/services/types/photoSource';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { sweepPhotos } from './sweep';
import { watchFiles } from './watchedFiles';

/** Lets the first taps and the first sync go ahead of the sweep. */
const SWEEP_DELAY_MS = 10_000;
const STASH_KEY = 'photo-picker';

/** The form that opens the picker, in enough detail to open that form again. */
export interface PickOrigin {
  /** Left out for a new item. */
  itemId?: string;
  edits: Partial<ItemDraft>;
  slot: PhotoSlot;
}

export interface Photos {
  source: PhotoSource;
  /** Everything reaches the files through this, so that the sweep spares what is being used. */
  files: PhotoFiles;
  /** Stores a JPEG under a new name, and returns the name. */
  add(jpeg: Uint8Array): Promise<string>;
  /** Opens the library, and resolves to the address of the chosen picture or to null. */
  pick(origin: PickOrigin): Promise<string | null>;
  /** After the system ended the app during `pick`: its origin, and the photo if one was chosen. */
  recoverPick(): Promise<{ origin: PickOrigin; photo: string | null } | null>;
}

export function openPhotos(app: App, stored: PhotoFiles, source: PhotoSource): Photos {
  const files = watchFiles(stored);
  // A sweep that fails loses nothing, and the next start tries again.
  app.clock.after(SWEEP_DELAY_MS, () => void sweepPhotos(app, files).catch(() => {}));

  async function add(jpeg: Uint8Array) {
    const name = `${app.newId()}.jpg`;
    await files.write(name, jpeg);
    return name;
  }

  function remember(origins: PickOrigin[]) {
    if (source.pendingPick) writeStashed(app.stash, STASH_KEY, origins);
  }

  return {
    source,
    files,
    add,
    pick(origin) {
      remember([origin]);
      return source.pick().finally(() => remember([]));
    },
    async recoverPick() {
      const [origin] = readStashed<PickOrigin>(app.stash, STASH_KEY);
      if (!origin || !source.pendingPick) return null;
      // A photo that cannot be recovered is still in the library, and the form can ask again.
      const photo = await source
        .pendingPick()
        .then(async (address) => address && add(await source.toJpeg(address)))
        .catch(() => null);
      remember([]);
      return { origin, photo };
    },
  };
}
