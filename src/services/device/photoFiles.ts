import { Directory, File, Paths } from 'expo-file-system';
import { photoName } from '@/domain/schemas/fields';
import type { PhotoFiles } from '../types/photoFiles';
import { withSmallVersions } from './photoVersions';

/** The folder is looked up on every use, because an app update moves it. */
function filesIn(folder: () => Directory): PhotoFiles {
  const fileOf = (name: string) => new File(folder(), photoName.parse(name));

  function existing(name: string) {
    const file = fileOf(name);
    return file.exists ? file : null;
  }

  return {
    async list() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map(({ name }) => name).filter((name) => photoName.safeParse(name).success);
    },
    has: async (name) => fileOf(name).exists,
    read: async (name) => existing(name)?.bytes() ?? null,
    async write(name, bytes) {
      const file = fileOf(name);
      folder().create({ idempotent: true });
      // Nothing is awaited between these, so one draft serves every write.
      const draft = new File(folder(), 'draft');
      draft.write(bytes);
      draft.moveSync(file, { overwrite: true });
    },
    remove: async (name) => existing(name)?.delete(),
    address: async (name) => existing(name)?.uri ?? null,
  };
}

export const createPhotoFiles = () =>
  withSmallVersions(
    filesIn(() => new Directory(Paths.document, 'photos')),
    filesIn(() => new Directory(Paths.cache, 'small-photos')),
  );
