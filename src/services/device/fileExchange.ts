import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { type FileExchange, type FileType, MEDIA_TYPES } from '../types/fileExchange';

const UNIFORM_TYPES = { csv: 'public.comma-separated-values-text', zip: 'public.zip-archive' };
const FRAME_MS = 16;
const ON_ANDROID = Platform.OS === 'android';

/** Null when the user cancels. The system adds a number to a name that is taken. */
async function fileInChosenFolder(name: string, type: FileType) {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  return folder ? folder.createFile(name, MEDIA_TYPES[type]) : null;
}

/**
 * The receiving app may still be reading when the share sheet closes, so a file stays in the cache
 * until the next of its type is made.
 */
function fileToShare(name: string, type: FileType) {
  const folder = new Directory(Paths.cache, `outgoing-${type}`);
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  return file;
}

export function createFileExchange(): FileExchange {
  let picking = false;
  let restedAt = 0;

  /** File handles are synchronous, so without a pause a long file would freeze the screen. */
  async function rest() {
    if (Math.abs(Date.now() - restedAt) < FRAME_MS) return;
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    restedAt = Date.now();
  }

  return {
    async create(name, type) {
      // Android's share sheet cannot save a file, and a backup is its user's only other copy.
      const shared = !(ON_ANDROID && type === 'zip');
      const file = shared ? fileToShare(name, type) : await fileInChosenFolder(name, type);
      if (!file) return null;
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
          if (!shared) return 'saved';
          await shareAsync(file.uri, { mimeType: MEDIA_TYPES[type], UTI: UNIFORM_TYPES[type] });
          return 'shared';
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
      // Android would make the copy on its main thread, so there the file is read where it is.
      const isCopy = !ON_ANDROID;
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: isCopy }).finally(
        () => (picking = false),
      );
      if (!assets?.[0]) return null;
      const picked = new File(assets[0].uri);
      const handle = picked.open(FileMode.ReadOnly);
      return {
        size: picked.size,
        async read(offset, length) {
          await rest();
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close() {
          handle.close();
          if (isCopy && picked.exists) picked.delete();
        },
      };
    },
  };
}
