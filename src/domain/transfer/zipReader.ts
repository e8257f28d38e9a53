import { Inflate, strFromU8 } from 'fflate';
import type { ByteSource } from './bytes';
import { keepWithin, refuse } from './refusal';
import { checksum, DEFLATED, STORED } from './zipWriter';

// fflate's readers do not fit: one needs the whole archive in memory, the other takes any bytes
// in a photo that look like a header for the next file, and neither checks a checksum.

const SIGNATURE = {
  file: 0x04034b50,
  entry: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  locator64: 0x07064b50,
};
const LENGTH = { file: 30, entry: 46, end: 22, end64: 56, locator64: 20, comment: 0xffff };
/** In a size or an offset: the real value is in the entry's ZIP64 field. */
const SEE_ZIP64 = 0xffffffff;
/** Inflated this much at a time, so that a false size is caught before it fills the memory. */
const INFLATE_BYTES = 16_384;

export interface ZipEntry {
  name: string;
  size: number;
  packedSize: number;
  offset: number;
  crc: number;
  compression: number;
  encrypted: boolean;
}

/** Little-endian numbers in a piece of the archive's own structure. */
function numbersIn(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const within = (at: number, width: number) =>
    at + width <= bytes.length ? at : refuse({ code: 'damagedIndex' });
  const u16 = (at: number) => view.getUint16(within(at, 2), true);
  const u32 = (at: number) => view.getUint32(within(at, 4), true);
  return { u16, u32, u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32 };
}

async function readExactly(source: ByteSource, offset: number, length: number) {
  if (offset + length > source.size) refuse({ code: 'damagedIndex' });
  const bytes = await source.read(offset, length);
  return bytes.length === length ? bytes : refuse({ code: 'cutOff' });
}

async function locateDirectory(source: ByteSource) {
  const tailLength = Math.min(source.size, LENGTH.locator64 + LENGTH.end + LENGTH.comment);
  const tail = numbersIn(await readExactly(source, source.size - tailLength, tailLength));
  let end = tailLength - LENGTH.end;
  while (end >= 0 && tail.u32(end) !== SIGNATURE.end) end--;
  if (end < 0) {
    const beginsAsZip = strFromU8(await source.read(0, 4), true) === 'PK\x03\x04';
    refuse({ code: beginsAsZip ? 'cutOff' : 'foreign' });
  }

  const locator = end - LENGTH.locator64;
  if (locator < 0 || tail.u32(locator) !== SIGNATURE.locator64) {
    return { count: tail.u16(end + 10), length: tail.u32(end + 12), offset: tail.u32(end + 16) };
  }
  const end64 = numbersIn(await readExactly(source, tail.u64(locator + 8), LENGTH.end64));
  if (end64.u32(0) !== SIGNATURE.end64) refuse({ code: 'damagedIndex' });
  return { count: end64.u64(32), length: end64.u64(40), offset: end64.u64(48) };
}

function applyZip64(entry: ZipEntry, extra: Uint8Array) {
  const wide = (['size', 'packedSize', 'offset'] as const).filter(
    (field) => entry[field] === SEE_ZIP64,
  );
  if (wide.length === 0) return;
  const { u16, u64 } = numbersIn(extra);
  let at = 0;
  while (u16(at) !== 1) at += 4 + u16(at + 2);
  wide.forEach((field, index) => (entry[field] = u64(at + 4 + index * 8)));
}

/** The files of an archive, from its directory alone. Nothing is unpacked. */
export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  if (source.size === 0) refuse({ code: 'empty' });
  keepWithin('bytes', source.size);
  const { count, length, offset } = await locateDirectory(source);
  keepWithin('files', count);
  // No real entry comes near 256 bytes on average, so a longer directory is too many files.
  keepWithin('files', length / 256);

  const directory = await readExactly(source, offset, length);
  const { u16, u32 } = numbersIn(directory);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < count;) {
    if (u32(at) !== SIGNATURE.entry) refuse({ code: 'damagedIndex' });
    const nameEnd = at + LENGTH.entry + u16(at + 28);
    const extraEnd = nameEnd + u16(at + 30);
    const entry = {
      // Some Windows tools write backslashes.
      name: strFromU8(directory.subarray(at + LENGTH.entry, nameEnd), true).replace(/\\/g, '/'),
      encrypted: (u16(at + 8) & 1) === 1,
      compression: u16(at + 10),
      crc: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      offset: u32(at + 42),
    };
    applyZip64(entry, directory.subarray(nameEnd, extraEnd));
    entries.push(entry);
    at = extraEnd + u16(at + 32);
  }
  return entries;
}

/** Null when the bytes are not a deflate stream, or hold more than `size`. */
async function inflate(packed: Uint8Array, size: number, rest?: () => Promise<void>) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    bytes.set(piece, filled);
    filled += piece.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_BYTES) {
    try {
      inflater.push(packed.subarray(at, at + INFLATE_BYTES), at + INFLATE_BYTES >= packed.length);
    } catch {
      return null;
    }
    await rest?.();
  }
  return bytes;
}

/**
 * A file's bytes, or null when they do not match its checksum. The caller limits its size. `rest` is
 * awaited often meanwhile.
 */
export async function unpack(
  source: ByteSource,
  entry: ZipEntry,
  rest?: () => Promise<void>,
): Promise<Uint8Array | null> {
  if (entry.encrypted) refuse({ code: 'locked' });
  if (entry.compression !== STORED && entry.compression !== DEFLATED) refuse({ code: 'packing' });

  const { u16, u32 } = numbersIn(await readExactly(source, entry.offset, LENGTH.file));
  if (u32(0) !== SIGNATURE.file) return null;
  const start = entry.offset + LENGTH.file + u16(26) + u16(28);
  const packed = await readExactly(source, start, entry.packedSize);
  const bytes = entry.compression === STORED ? packed : await inflate(packed, entry.size, rest);
  return bytes && checksum(bytes) === entry.crc ? bytes : null;
}
