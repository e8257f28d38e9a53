import type { PhotoFiles } from '@/services/types/photoFiles';

/**
 * Photo files that know which names have been asked for since the app started. A form that shows
 * a photo, or a restore or sync that finds or writes one ahead of its item, thereby protects it.
 */
export interface WatchedFiles extends PhotoFiles {
  isWanted(name: string): boolean;
}

export function watchFiles(files: PhotoFiles): WatchedFiles {
  const wanted = new Set<string>();
  let removing: Promise<unknown> = Promise.resolve();

  /** Waits for removals, so that nobody is told of a file that is on its way out. */
  const wanting =
    <Rest extends unknown[], T>(act: (name: string, ...rest: Rest) => Promise<T>) =>
    async (name: string, ...rest: Rest) => {
      wanted.add(name);
      await removing;
      return act.call(files, name, ...rest);
    };

  return {
    isWanted: (name) => wanted.has(name),
    list: () => files.list(),
    has: wanting(files.has),
    read: wanting(files.read),
    write: wanting(files.write),
    address: wanting(files.address),
    remove(name) {
      const removal = removing.then(() => files.remove(name));
      removing = removal.catch(() => {});
      return removal;
    },
  };
}
