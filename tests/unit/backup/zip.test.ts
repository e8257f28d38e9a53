import { zipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { listZip, unpack } from '@/domain/transfer/zipReader';
import { checksum, createZipWriter, DEFLATED, STORED } from '@/domain/transfer/zipWriter';
import { sourceOf } from '../../support/transferApp';

async function zipOf(fill, now = Date.UTC(2027, 0)) {
  const pieces = [];
  const zip = createZipWriter(async (bytes) => void pieces.push(bytes), now);
  await fill(zip);
  await zip.finish();
  return sourceOf(Buffer.concat(pieces));
}

test('the checksum is CRC-32', () => {
  expect(checksum(Buffer.from('123456789'))).toBe(0xcbf43926);
});

test('an archive can hold more than 65,535 files', async () => {
  const source = await zipOf(async (zip) => {
    for (let n = 0; n < 66_000; n++) await zip.add(`${n}`, Buffer.from(`file ${n}`), STORED);
  });
  const entries = await listZip(source);
  expect(entries).toHaveLength(66_000);
  expect(Buffer.from(await unpack(source, entries.at(-1))).toString()).toBe('file 65999');
});

test('a file that starts beyond 4 GB is found through its ZIP64 field', async () => {
  const START = 5e9;
  const small = Buffer.from(zipSync({ 'a.txt': [Buffer.from('far away'), { level: 0 }] }));
  const entryAt = small.indexOf('PK\x01\x02');
  const u64 = (...values) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
  const hex = (digits) => Buffer.from(digits, 'hex');
  const entry = Buffer.concat([small.subarray(entryAt, -22), hex('01000800'), u64(START)]);
  entry.writeUInt16LE(12, 30);
  entry.writeUInt32LE(0xffffffff, 42);
  const tail = Buffer.concat([
    small.subarray(0, entryAt),
    entry,
    ...[hex('504b0606'), u64(44), Buffer.alloc(12), u64(1, 1, entry.length, START + entryAt)],
    ...[hex('504b060700000000'), u64(START + entryAt + entry.length), hex('01000000')],
    hex(`504b050600000000${'ff'.repeat(12)}0000`),
  ]);
  const source = {
    size: START + tail.length,
    read: async (offset, length) =>
      Uint8Array.from({ length }, (_, index) => tail[offset + index - START] ?? 0),
  };
  const [found] = await listZip(source);
  expect(found.offset).toBe(START);
  expect(Buffer.from(await unpack(source, found)).toString()).toBe('far away');
});

test('a file over the size limit is refused without being read', async () => {
  const read = vi.fn();
  await expect(listZip({ size: 64e9 + 1, read })).rejects.toMatchObject({
    refusal: { code: 'overLimit', limit: 'bytes' },
  });
  expect(read).not.toHaveBeenCalled();
});

test('a clock that was reset to 1970 does not stop a backup', async () => {
  const source = await zipOf((zip) => zip.add('a', Buffer.from('text'), DEFLATED), 0);
  expect(await listZip(source)).toMatchObject([{ name: 'a', size: 4 }]);
});
