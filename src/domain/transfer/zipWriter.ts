import { deflateSync, Zip, type ZipInputFile, ZipPassThrough } from 'fflate';
import type { ByteSink } from './bytes';

export const STORED = 0;
export const DEFLATED = 8;

/** ZIP cannot hold a date outside these, and a device's clock can be anything. */
const EARLIEST = Date.UTC(1981, 0);
const LATEST = Date.UTC(2099, 0);

/** fflate offers its CRC-32 only through this class. */
export function checksum(bytes: Uint8Array): number {
  const summer = new ZipPassThrough('');
  summer.ondata = () => {};
  summer.push(bytes, true);
  return summer.crc >>> 0;
}

/** Writes a ZIP archive one file at a time, keeping only the list of names in memory. */
export function createZipWriter(sink: ByteSink, now: number) {
  const mtime = Math.min(Math.max(now, EARLIEST), LATEST);
  const pending: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    pending.push(bytes);
  });

  async function flush() {
    for (const bytes of pending.splice(0)) await sink(bytes);
  }

  return {
    add(filename: string, bytes: Uint8Array, compression: typeof STORED | typeof DEFLATED) {
      // Not a ZipDeflate: the archive would hold on to each one's buffers until the end.
      const file: ZipInputFile = {
        filename,
        mtime,
        compression,
        size: bytes.length,
        crc: checksum(bytes),
      };
      zip.add(file);
      const packed = compression === DEFLATED ? deflateSync(bytes, { level: 1 }) : bytes;
      file.ondata?.(null, packed as Uint8Array<ArrayBuffer>, true);
      return flush();
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
