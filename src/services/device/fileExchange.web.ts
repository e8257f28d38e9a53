import { getDocumentAsync } from 'expo-document-picker';
import { type AskForTap, type FileExchange, MEDIA_TYPES } from '../types/fileExchange';

const SPOOL = 'outgoing';
/** A file longer than this waits for its download on disk, in pieces of this size. */
const PIECE_BYTES = 8_000_000;
/** A page cannot tell when a download has ended, so its pieces are kept for this long. */
const KEEP_MS = 30 * 60_000;

const openSpool = async (create: boolean) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(SPOOL, { create });

/** Removes the pieces whose name, which begins with the time they were made, passes a test. */
async function removePieces(which: (name: string) => boolean) {
  try {
    const spool = await openSpool(false);
    for await (const name of spool.keys()) if (which(name)) await spool.removeEntry(name);
  } catch {
    // There is no spool yet, or a piece is in use and goes next time.
  }
}

const removeOldPieces = () =>
  removePieces((name) => Math.abs(Date.now() - parseInt(name)) > KEEP_MS);

/** The same bytes, backed by a file. With storage full they stay in memory: a backup must work then. */
async function spooled(name: string, piece: Blob): Promise<Blob> {
  try {
    const handle = await (await openSpool(true)).getFileHandle(name, { create: true });
    await piece.stream().pipeTo(await handle.createWritable());
    return await handle.getFile();
  } catch {
    return piece;
  }
}

/** Whether the share sheet took the file. It opens only straight after a tap, which long work outlasts. */
async function share(file: File, askForTap?: AskForTap): Promise<boolean> {
  try {
    await navigator.share({ files: [file] });
    return true;
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'AbortError') return false;
    if (name !== 'NotAllowedError' || !askForTap) throw error;
    return (await askForTap(file.name)) && share(file);
  }
}

/** In an app on an iPhone's home screen, a download can end without a file and without an error. */
const mayLoseDownloads = () => 'standalone' in navigator && navigator.standalone === true;

export function createFileExchange(askForTap: AskForTap): FileExchange {
  void removeOldPieces();
  return {
    async create(name, type) {
      await removeOldPieces();
      const prefix = `${Date.now()}-${type}-`;
      const pieces: Blob[] = [];
      const pending: BlobPart[] = [];
      let pendingBytes = 0;
      const discard = () => removePieces((piece) => piece.startsWith(prefix));
      return {
        discard,
        async append(bytes) {
          pending.push(bytes as Uint8Array<ArrayBuffer>);
          pendingBytes += bytes.length;
          if (pendingBytes < PIECE_BYTES) return;
          pendingBytes = 0;
          pieces.push(await spooled(prefix + pieces.length, new Blob(pending.splice(0))));
        },
        async handOver() {
          const whole = new File([...pieces.splice(0), ...pending.splice(0)], name, {
            type: MEDIA_TYPES[type],
          });
          setTimeout(discard, KEEP_MS);
          if ((type === 'png' || mayLoseDownloads()) && navigator.canShare?.({ files: [whole] }))
            return (await share(whole, askForTap)) ? { fileName: name, shared: true } : null;
          const href = URL.createObjectURL(whole);
          Object.assign(document.createElement('a'), { href, download: name }).click();
          setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
          return { fileName: name, shared: mayLoseDownloads() };
        },
      };
    },

    async pick() {
      const { assets } = await getDocumentAsync({ base64: false });
      const { file, uri } = assets?.[0] ?? {};
      if (!file || !uri) return null;
      return {
        name: file.name,
        size: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => URL.revokeObjectURL(uri),
      };
    },
  };
}
