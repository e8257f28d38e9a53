import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type FileExchange, MEDIA_TYPES } from '../types/fileExchange';

const UNIFORM_TYPES = { csv: 'public.comma-separated-values-text', zip: 'public.zip-archive' };
const FRAME_MS = 16;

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
      // The receiving app may still be reading when the share sheet closes, so a file stays in
      // the cache until the next of its type is made.
      const folder = new Directory(Paths.cache, `outgoing-${type}`);
      if (folder.exists) folder.delete();
      folder.create();
      const file = new File(folder, name);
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
          await shareAsync(file.uri, { mimeType: MEDIA_TYPES[type], UTI: UNIFORM_TYPES[type] });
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
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true }).finally(
        () => (picking = false),
      );
      if (!assets?.[0]) return null;
      const copy = new File(assets[0].uri);
      const handle = copy.open(FileMode.ReadOnly);
      return {
        size: copy.size,
        async read(offset, length) {
          await rest();
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close() {
          handle.close();
          if (copy.exists) copy.delete();
        },
      };
    },
  };
}
