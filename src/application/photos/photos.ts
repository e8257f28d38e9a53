import type { PhotoSlot } from '@/domain/itemFields';
import type { ItemDraft } from '@/domain/itemForm';
import type { EntryContent } from '@/domain/journal/content';
import type { DevicePhotoFiles, PhotoFiles } from '@/services/types/photoFiles';
import type { PhotoSource } from '@/services/types/photoSource';
import type { App } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { smallPhotos, type SmallPhotos } from './smallPhotos';
import { sweepPhotos } from './sweep';
import { watchFiles } from './watchedFiles';

/** Lets the first taps and the first sync go ahead of the sweep. */
const SWEEP_DELAY_MS = 10_000;
const STASH_KEY = 'photo-picker';

export interface ItemPick {
  /** Left out for a new item. */
  itemId?: string;
  edits: Partial<ItemDraft>;
  slot: PhotoSlot;
}

/** The day and the text are for an entry that is not stored yet. */
export interface EntryPick extends Pick<EntryContent, 'day' | 'text'> {
  entryId: string;
}

/** The screen that opens the picker, in enough detail to open that screen again. */
export type PickOrigin = ItemPick | EntryPick;

export interface Photos {
  source: PhotoSource;
  /** Everything reaches the files through this, so that the sweep spares what is being used. */
  files: PhotoFiles;
  small: SmallPhotos;
  /** Stores a JPEG under a new name, and returns the name. */
  add(jpeg: Uint8Array): Promise<string>;
  /** Opens the library, and resolves to the addresses of the chosen pictures. */
  pick(origin: PickOrigin, most: number): Promise<string[]>;
  /** After the system ended the app during `pick`: its origin, and the photos that were chosen. */
  takePendingPick(): Promise<{ origin: PickOrigin; names: string[] } | null>;
}

export function openPhotos(app: App, stored: DevicePhotoFiles, source: PhotoSource): Photos {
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
    small: smallPhotos(files, stored.small, source),
    add,
    pick(origin, most) {
      remember([origin]);
      return source.pick(most).finally(() => remember([]));
    },
    async takePendingPick() {
      const [origin] = readStashed<PickOrigin>(app.stash, STASH_KEY);
      if (!origin || !source.pendingPick) return null;
      const names: string[] = [];
      try {
        for (const address of await source.pendingPick()) {
          names.push(await add(await source.toJpeg(address)));
        }
      } catch {
        // A photo that cannot be recovered is still in the library, and the user can ask again.
      }
      remember([]);
      return { origin, names };
    },
  };
}
