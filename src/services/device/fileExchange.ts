import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createRest } from '@/domain/rest';
import { type AskForTap, type FileExchange, MEDIA_TYPES } from '../types/fileExchange';

const UNIFORM_TYPES = {
  csv: 'public.comma-separated-values-text',
  zip: 'public.zip-archive',
  png: 'public.png',
  html: 'public.html',
};
const ON_ANDROID = Platform.OS === 'android';

const codeOf = (error: unknown) => (error as { code?: string }).code;

/** Null when the user cancels. */
const chooseFolder = () =>
  Directory.pickDirectoryAsync().catch((error: unknown) => {
    if (codeOf(error) !== 'ERR_PICKER_CANCELLED') throw error;
    return null;
  });

/** A name that is taken gets a number: an earlier backup is never replaced. */
async function moveInto(folder: Directory, file: File) {
  const stem = file.name.slice(0, -file.extension.length);
  for (let number = 2; ; number++) {
    try {
      await file.copy(folder);
      return file.delete();
    } catch (error) {
      if (codeOf(error) !== 'ERR_DESTINATION_ALREADY_EXISTS') {
        // The library leaves what it had copied so far. A name can begin with its volume's.
        folder
          .list()
          .find(({ name }) => name.split(':').pop() === file.name)
          ?.delete();
        throw error;
      }
      file.rename(`${stem}-${number}${file.extension}`);
    }
  }
}

/**
 * Handles are opened only on these: Android closes a handle on a `content://` file whenever it
 * collects garbage. A file stays until the next of its folder is made, because the receiving app
 * may still be reading when the share sheet closes.
 */
function cacheFile(folderName: string, name: string) {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}

/** Android's picker would make its copy on the main thread, so there it is made here. */
async function pickIntoCache() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: !ON_ANDROID });
  if (!assets?.[0]) return null;
  const { uri, name } = assets[0];
  const picked = new File(uri);
  if (!ON_ANDROID) return { file: picked, name };
  const copy = cacheFile('incoming', `picked-${Date.now()}`);
  await picked.copy(copy);
  // A provider that streams its files reports no size, and the library then copies nothing.
  if (copy.size === 0) copy.write(await picked.bytes());
  return { file: copy, name };
}

export function createFileExchange(_askForTap: AskForTap): FileExchange {
  let picking = false;
  // File handles are synchronous, so without a pause a long file would freeze the screen.
  const rest = createRest();

  return {
    async create(name, type) {
      // Android's share sheet cannot save a file, and a backup is its user's only other copy.
      const folder = ON_ANDROID && type === 'zip' ? await chooseFolder() : undefined;
      if (folder === null) return null;
      const file = cacheFile(`outgoing-${type}`, name);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      let open = true;
      function close() {
        if (open) handle.close();
        open = false;
      }
      return {
        async append(bytes) {
          handle.writeBytes(bytes);
          await rest();
        },
        async handOver() {
          close();
          if (folder) await moveInto(folder, file);
          else
            await shareAsync(file.uri, { mimeType: MEDIA_TYPES[type], UTI: UNIFORM_TYPES[type] });
          return { fileName: file.name, shared: !folder };
        },
        async discard() {
          close();
          if (file.exists) file.delete();
        },
      };
    },

    async pick() {
      if (picking) return null;
      picking = true;
      const picked = await pickIntoCache().finally(() => (picking = false));
      if (!picked) return null;
      const { file, name } = picked;
      const handle = file.open(FileMode.ReadOnly);
      return {
        name,
        size: file.size,
        async read(offset, length) {
          await rest();
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close() {
          handle.close();
          if (file.exists) file.delete();
        },
      };
    },
  };
}
