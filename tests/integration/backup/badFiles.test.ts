import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeAll, expect, test } from 'vitest';
import { loadTranslations } from '@/i18n';
import { failureText } from '@/screens/shared/transfer/failureText';
import { addItems } from '../../support/testApp';
import { jpegOf, openTransferApp } from '../../support/transferApp';

const ITEMS = 'records/item-1.json';
let good;
let original;

beforeAll(async () => {
  loadTranslations();
  const app = await openTransferApp();
  await addItems(app, [{ name: 'Café' }, { beforePhoto: 'a.jpg' }, { quantity: 3 }]);
  await app.photos.write('a.jpg', jpegOf('a picture'));
  good = await app.backUp();
  original = await app.everything();
});

function rezip(change, options = {}) {
  const files = unzipSync(good);
  return zipSync(change(files) ?? files, options);
}

const withJson = (path, change) =>
  rezip((files) => {
    const json = JSON.parse(strFromU8(files[path]));
    change(json);
    files[path] = strToU8(JSON.stringify(json));
  });

const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));

/** Changes a file's entry in the archive's directory. */
function withEntry(path, change) {
  const bytes = Buffer.from(good);
  change(bytes.subarray(bytes.lastIndexOf(path) - 46));
  return bytes;
}

test.each([
  ['an empty file', () => new Uint8Array(), 'The file is empty'],
  ['a CSV export', () => strToU8('id,date,name\r\n'), 'not a backup from this app'],
  ['another ZIP', () => zipSync({ 'a.txt': strToU8('a') }), 'not a backup from this app'],
  [
    'another app’s backup',
    () => zipSync({ 'backup.json': strToU8('{"version":7}') }),
    'not a backup',
  ],
  ['a cut-off file', () => good.subarray(0, good.length / 2), 'cut off'],
  [
    'a newer version, whatever else it changed',
    () => withJson('backup.json', (json) => Object.assign(json, { version: 4, records: 'new' })),
    'newer version of this app (backup version 4)',
  ],
  [
    'an invalid last record',
    () => withJson(ITEMS, (items) => (items[2].quantity = 1000)),
    'Item 3 in records/item-1.json has an invalid “quantity”.',
  ],
  [
    'a day that does not exist',
    () => withJson(ITEMS, (items) => (items[0].day = '2027-02-30')),
    '“day”',
  ],
  ['a record that is no object', () => withJson(ITEMS, (items) => (items[1] = null)), 'Item 2 in'],
  ['a doubled record', () => withJson(ITEMS, (items) => (items[1].id = items[0].id)), '“id”'],
  [
    'a path for an item’s photo',
    () => withJson(ITEMS, (items) => (items[1].beforePhoto = '../a.jpg')),
    '“beforePhoto”',
  ],
  [
    'a path in the list of photos',
    () => withJson('backup.json', (json) => json.photos.push('../a.jpg')),
    'damaged at backup.json',
  ],
  ['a lost part', () => rezip((files) => void delete files[ITEMS]), `${ITEMS} is missing`],
  ['a lost record', () => withJson(ITEMS, (items) => items.pop()), 'incomplete'],
  [
    'more records than it lists',
    () => withJson('backup.json', (json) => (json.records.item = 0)),
    `damaged at ${ITEMS}`,
  ],
  [
    'text that is not UTF-8',
    () => rezip((files) => ({ ...files, [ITEMS]: strToU8(strFromU8(files[ITEMS]), true) })),
    `damaged at ${ITEMS}`,
  ],
  [
    'two backups in one file',
    () => rezip((files) => ({ one: files, two: files })),
    'more than one backup',
  ],
  ['a password', () => withEntry('backup.json', (entry) => (entry[8] |= 1)), 'password'],
  ['bzip2', () => withEntry(ITEMS, (entry) => (entry[10] = 12)), 'plain ZIP'],
  [
    'a part that unpacks to more than it says',
    () => withEntry(ITEMS, (entry) => entry.writeUInt32LE(10, 24)),
    `damaged at ${ITEMS}`,
  ],
  [
    'a huge part',
    () => withEntry(ITEMS, (entry) => entry.writeUInt32LE(4e9, 24)),
    'The limit is 32 MB each',
  ],
  [
    'too many records',
    () => withJson('backup.json', (json) => (json.records.item = 2_000_001)),
    'The limit is 2,000,000 records',
  ],
])('%s is refused with its cause, and nothing changes', async (_, make, message) => {
  const app = await openTransferApp();
  const before = await app.everything();
  const status = await app.restore(make());
  expect(status).toMatchObject({ phase: 'failed', kind: 'checking' });
  expect(failureText(status.error)).toContain(message);
  expect(await app.everything()).toEqual(before);
  expect(app.files.openPicks).toBe(0);
});

test('a file cut off at any byte is refused as cut off', async () => {
  const app = await openTransferApp();
  for (let length = 4; length < good.length; length++) {
    expect((await app.choose(good.subarray(0, length))).error.refusal).toEqual({ code: 'cutOff' });
  }
});

test('a flipped byte anywhere is refused, or costs at most a photo that it names', async () => {
  let app = await openTransferApp();
  let refused = 0;
  for (let at = 0; at < good.length; at++) {
    const bytes = Buffer.from(good);
    bytes[at] ^= 1 << (at % 8);
    const { findings } = await app.choose(bytes);
    const status = await app.restore(bytes);
    if (status.phase === 'failed') {
      expect(status).toMatchObject({ kind: 'checking', error: { refusal: expect.any(Object) } });
      refused++;
    } else {
      const photos = findings.lostPhotos.count ? {} : original.photos;
      expect(await app.everything()).toEqual({ ...original, photos });
      app = await openTransferApp();
    }
  }
  expect(refused).toBeGreaterThan(good.length / 2);
});

test.each([
  ['zipped again', () => rezip((files) => files, { level: 9 })],
  ['zipped again without compression', () => rezip((files) => files, { level: 0 })],
  [
    'zipped again on a Mac',
    () =>
      rezip((files) => ({
        'Meine Sicherung ü 2': { ...files, '.DS_Store': strToU8('junk') },
        '__MACOSX/Meine Sicherung ü 2/._backup.json': strToU8('junk'),
        '__MACOSX/Meine Sicherung ü 2/photos/._a.jpg': strToU8('junk'),
      })),
  ],
  [
    'zipped again on Windows',
    () =>
      rezip((files) =>
        renamed({ 'photos/Thumbs.db': strToU8('junk'), ...files }, (name) =>
          `backup/${name}`.replaceAll('/', '\\'),
        ),
      ),
  ],
  [
    'saved by an editor, with a byte-order mark and CRLF',
    () =>
      rezip((files) => {
        const text = JSON.stringify(JSON.parse(strFromU8(files[ITEMS])), null, 2);
        files[ITEMS] = strToU8(`\ufeff${text.replaceAll('\n', '\r\n')}`);
      }),
  ],
  ['padded at its end', () => Buffer.concat([good, Buffer.alloc(512)])],
  [
    'with files that it does not list',
    () =>
      rezip((files) => ({ ...files, 'photos/../b.jpg': jpegOf(''), 'photos/c.jpg': jpegOf('') })),
  ],
])('a backup %s reads like a clean one', async (_, make) => {
  const app = await openTransferApp();
  expect(await app.restore(make())).toMatchObject({ phase: 'restored' });
  expect(await app.everything()).toEqual(original);
});
