import { File, Paths } from 'expo-file-system';
import type { Stash } from '../types/device';

const fileOf = (key: string, suffix = '') => new File(Paths.document, `stash-${key}${suffix}.json`);

/** The newest whole value is `next` while that file exists, and otherwise the plain file. */
function promoteNext(key: string) {
  const next = fileOf(key, '-next');
  if (next.exists) next.moveSync(fileOf(key), { overwrite: true });
}

/**
 * A write can be cut short, and a move that overwrites deletes its target first. So a value goes
 * through two files, and a kill at any step leaves either the old value or the new one.
 */
export const fileStash: Stash = {
  get: (key) => [fileOf(key, '-next'), fileOf(key)].find((file) => file.exists)?.textSync() ?? null,
  set(key, value) {
    promoteNext(key);
    if (value === null) {
      if (fileOf(key).exists) fileOf(key).delete();
      return;
    }
    const draft = fileOf(key, '-draft');
    draft.write(value);
    draft.moveSync(fileOf(key, '-next'));
    promoteNext(key);
  },
};
