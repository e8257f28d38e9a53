import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { startGame, startSprint } from '@/application/challenges/commands';
import { runInPlay } from '@/application/challenges/currentRuns';
import { openJournal } from '@/application/journal/journal';
import { deleteRecords, editRecords } from '@/application/records';
import { erasure } from '@/domain/items';
import { addEntries } from '../../support/journalEntries';
import { addItems } from '../../support/testApp';
import { jpegOf, openTransferApp } from '../../support/transferApp';

function rezip(file, change) {
  const files = unzipSync(file);
  change(files);
  return zipSync(files);
}

describe('a backup made with the clock in 2030', () => {
  /** Two devices with the same records, the first with its clock ahead from now on. */
  async function openBoth(fill) {
    const [ahead, right] = [await openTransferApp(), await openTransferApp()];
    const records = await fill(ahead);
    await right.restore(await ahead.backUp());
    await ahead.wakeAt('2030-01-06T10:00');
    await right.wakeAt('2027-01-07T10:00');
    return { ahead, right, ids: records.map(({ id }) => id) };
  }

  test('replaces and deletes no edit here, says so, and adds the rest', async () => {
    const { ahead, right, ids } = await openBoth((app) => addItems(app, [{}, {}]));
    await editRecords(ahead, 'item', [ids[0]], () => ({ name: 'Stale' }));
    await deleteRecords(ahead, 'item', [ids[1]]);
    await editRecords(ahead, 'category', ['category-kids'], () => ({ name: 'Toys' }));
    await addItems(ahead, [{ name: 'New' }]);
    const file = await ahead.backUp();
    await editRecords(right, 'item', ids, () => ({ name: 'Later edit' }));

    expect((await right.choose(file)).findings).toMatchObject({
      fromFuture: 2,
      deletedThere: { item: 0 },
    });
    await right.restore(file);
    const { item, category } = await right.everything();
    expect(item.map(({ name }) => name).sort()).toEqual(['Later edit', 'Later edit', 'New']);
    expect(right.liveState.getState().tally.total).toBe(3);
    expect(category.map(({ name }) => name)).toContain('Toys');
  });

  test('leaves an entry’s words, and keeps its own beside them, once', async () => {
    const { ahead, right, ids } = await openBoth((app) => addEntries(app, [{ text: 'First' }]));
    for (const [app, text] of [
      [ahead, 'From 2030'],
      [right, 'Later edit'],
    ]) {
      const writer = await openJournal(app).open(ids[0]);
      writer.edit({ text });
      await writer.flush();
    }
    const file = await ahead.backUp();
    await right.restore(file);
    await right.restore(file);
    expect(await right.sql.query('SELECT text, otherVersionOf FROM journal ORDER BY text')).toEqual(
      [
        { text: 'From 2030', otherVersionOf: ids[0] },
        { text: 'Later edit', otherVersionOf: null },
      ],
    );
  });
});

test.each([
  ['missing', (file) => rezip(file, (files) => delete files['photos/a.jpg'])],
  ['no JPEG', (file) => rezip(file, (files) => (files['photos/a.jpg'] = strToU8('<html>')))],
  ['altered', (file) => Buffer.from(file.toString('latin1').replace('jug!', 'jog!'), 'latin1')],
])('a photo that is %s is named, and all the rest is restored', async (_, damage) => {
  const from = await openTransferApp();
  await addItems(from, [{ name: 'Café jug', beforePhoto: 'a.jpg', afterPhoto: 'b.jpg' }, {}]);
  await from.photos.write('a.jpg', jpegOf('a jug!'));
  await from.photos.write('b.jpg', jpegOf('a shelf'));
  const sound = await from.backUp();

  const to = await openTransferApp();
  expect((await to.choose(damage(sound))).findings).toMatchObject({
    photos: 1,
    lostPhotos: { count: 1, first: [{ file: 'a.jpg', name: 'Café jug', day: '2027-01-06' }] },
  });
  expect((await to.restore(damage(sound))).restored).toMatchObject({
    added: { item: 2 },
    photos: 1,
  });
  expect(await to.photos.list()).toEqual(['b.jpg']);
  await to.restore(sound);
  expect(await to.everything()).toEqual(await from.everything());
});

describe('the warning that an earlier run takes the place of the one being played', () => {
  const gameDays = (count) =>
    Array.from({ length: count }, (_, index) => ({
      day: `2027-01-0${index + 1}`,
      quantity: index + 1,
    }));

  test.each([
    ['a long-lapsed game', startGame, '2026-06-01T09:00', 0, false],
    ['a game that missed yesterday', startGame, '2027-01-01T09:00', 4, false],
    ['a game that the backup’s items keep alive', startGame, '2027-01-01T09:00', 5, true],
    ['a game begun earlier today', startGame, '2027-01-06T08:00', 0, true],
    ['a game begun later', startGame, '2027-01-06T10:00:30', 0, false],
    ['a sprint that had ended', startSprint, '2027-01-06T09:00', 0, false],
    ['a sprint that was running', startSprint, '2027-01-06T09:55', 0, true],
  ])('matches what a restore does with %s', async (_, start, now, daysMet, warns) => {
    const [from, to] = [await openTransferApp({ now }), await openTransferApp()];
    await start(from);
    await from.wakeAt('2027-01-06T10:00:30');
    await addItems(from, gameDays(daysMet));
    const played = await start(to);
    await to.wakeAt('2027-01-06T10:01');
    const file = await from.backUp();
    expect((await to.choose(file)).findings.rivalRun).toBe(warns);
    await to.restore(file);
    expect(runInPlay(to, played.type).id !== played.id).toBe(warns);
  });
});

test('a newer release’s kinds are counted and left out, and the rest is restored', async () => {
  const from = await openTransferApp();
  await addItems(from, [{ quantity: 2 }]);
  const file = rezip(await from.backUp(), (files) => {
    const manifest = JSON.parse(strFromU8(files['backup.json']));
    manifest.records.room = 1;
    files['backup.json'] = strToU8(JSON.stringify(manifest));
    files['records/room-1.json'] = strToU8('[{"id":"attic","updatedAt":1,"deleted":false}]');
  });
  const to = await openTransferApp();
  expect((await to.choose(file)).findings.unknown).toBe(1);
  await to.restore(file);
  expect(await to.everything()).toEqual(await from.everything());
});

test('an item erased since comes back as the backup has it', async () => {
  const app = await openTransferApp();
  const [item] = await addItems(app, [{ name: 'Lamp', quantity: 4 }]);
  const file = await app.backUp();
  await editRecords(app, 'item', [item.id], erasure);
  await app.restore(file, { bringBack: true });
  expect((await app.everything()).item).toMatchObject([{ ...item, updatedAt: item.updatedAt + 2 }]);
});
