import { createQueue } from '@/domain/queue';
import type { PhotoFiles } from '@/services/types/photoFiles';
import type { PhotoSource } from '@/services/types/photoSource';

/** Small versions are made when first asked for, so synced and restored photos get theirs too. */
export interface SmallPhotos {
  /** Null when the photo is not on this device. Aborting gives up a place in the queue. */
  address(name: string, signal?: AbortSignal): Promise<string | null>;
  read(name: string): Promise<Uint8Array | null>;
}

export function smallPhotos(full: PhotoFiles, small: PhotoFiles, source: PhotoSource): SmallPhotos {
  // One at a time, so that a fast scroll does not hold many full photos in memory.
  const enqueue = createQueue();

  async function make(name: string) {
    const address = !(await small.has(name)) && (await full.address(name));
    if (address) await small.write(name, await source.toSmallJpeg(address));
  }

  /** Where no small version can be made or stored, the photo itself serves. */
  async function filesFor(name: string, signal?: AbortSignal) {
    if (await small.has(name)) return small;
    await enqueue(() => (signal?.aborted ? undefined : make(name))).catch(() => {});
    return (await small.has(name)) ? small : full;
  }

  return {
    address: async (name, signal) => (await filesFor(name, signal)).address(name),
    read: async (name) => (await filesFor(name)).read(name),
  };
}
