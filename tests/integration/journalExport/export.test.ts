import { expect, test } from 'vitest';
import { createJournalExport } from '@/application/journalExport/journalExport';
import { addDays } from '@/domain/days';
import { loadTranslations } from '@/i18n';
import { journalPages } from '@/screens/journal/export/journalPages';
import { addEntries } from '../../support/journalEntries';
import { addItems } from '../../support/testApp';
import { jpegOf, openTransferApp } from '../../support/transferApp';

loadTranslations();

/** No test here has premium. */
async function open() {
  const app = await openTransferApp();
  const small = { read: async (name) => jpegOf(`small ${name}`) };
  const { task, run } = createJournalExport(app, { files: app.photos, small }, app.files);
  return Object.assign(app, {
    task,
    async exportJournal(choices = undefined) {
      await run(journalPages, choices);
      const page = app.files.handedOver.at(-1)?.bytes.toString() ?? '';
      const all = (pattern) => [...page.matchAll(pattern)].map(([, found]) => found);
      return {
        page,
        status: task.status.getState(),
        words: all(/class="words" dir="auto">(.*?)<\/p>/gs),
        photos: all(/base64,(.*?)"/g).map((data) =>
          Buffer.from(data, 'base64').subarray(2).toString(),
        ),
        counts: all(/>([\d,]+) things? (?:left|that day)/g),
      };
    },
  });
}

test('entries come oldest first and whole, a split text in its order, with each day’s count once', async () => {
  const app = await open();
  await addItems(app, [
    { day: '2026-12-31', quantity: 999 },
    { day: '2026-12-31', quantity: 9 },
    { quantity: 2 },
  ]);
  await addEntries(app, [
    { text: 'Today', overflow: ' and more', mood: 5 },
    { day: '2026-12-31', text: 'Part one', createdAt: 101 },
    { day: '2026-12-31', text: 'Part two', createdAt: 100 },
    { day: '2026-12-31', text: 'Morning', createdAt: 5 },
    { day: '2027-01-02', text: 'Deleted', deleted: true },
  ]);
  const { page, status, words, counts } = await app.exportJournal();
  expect(words).toEqual(['Morning', 'Part one', 'Part two', 'Today and more']);
  expect(counts).toEqual(['1,010', '1,008', '2']);
  expect(page).toMatch(/December 2026<\/h2>.*January 2027<\/h2>.*Great/s);
  expect(status).toMatchObject({ entries: 4, fileName: 'declutter-journal-2027-01-06.html' });
});

test('a range holds both of its ends and nothing else', async () => {
  const app = await open();
  await addEntries(
    app,
    [1, 2, 3, 4].map((date) => ({ day: `2027-01-0${date}`, text: `${date}` })),
  );
  const { words } = await app.exportJournal({ range: { from: '2027-01-02', to: '2027-01-03' } });
  expect(words).toEqual(['2', '3']);
});

test('an entry that is left out leaves no trace, and a title is only text', async () => {
  const app = await open();
  await addItems(app, [{ day: '2026-12-01', name: 'Secret letters' }, { name: 'Clock' }]);
  await addEntries(app, [
    { id: 'alone', day: '2026-12-01', text: 'Secret', photos: ['secret.jpg'] },
    { id: 'morning', text: 'Secret too', mood: 1, createdAt: 5 },
    { text: 'For all' },
  ]);
  const choices = { title: ' <i>Dad’s</i> ', leftOutIds: ['alone', 'morning'] };
  const { page, words, counts } = await app.exportJournal(choices);
  expect([words, counts]).toEqual([['For all'], ['1', '1']]);
  expect(page).not.toMatch(/Secret|Rough|Dec(ember)? |<figure>|<i>/);
  expect(page).toMatch(/>&#60;i&#62;Dad’s&#60;\/i&#62;<\/h1>.*Clock/s);
});

test('named things come with their notes and photos, or not at all', async () => {
  const app = await open();
  await app.photos.write('suits.jpg', jpegOf('suits'));
  await addItems(app, [
    { name: 'Suits', quantity: 40, outcome: 'donated', note: '<b>Tweed', beforePhoto: 'suits.jpg' },
  ]);
  await addEntries(app, [{ text: 'The wardrobe' }]);
  expect((await app.exportJournal()).page).toMatch(
    /1 photo.*Suits ×40 · Donated.*&#60;b&#62;Tweed.*<img/s,
  );
  const { page, counts } = await app.exportJournal({ withoutThings: true });
  expect(page).not.toMatch(/1 photo|Suits|Tweed|<img/);
  expect(counts).toEqual(['40', '40']);
});

test('the title and what was left out are remembered after a restart', async () => {
  const app = await open();
  const start = () => createJournalExport(app, { files: app.photos, small: app.photos }, app.files);
  start().remembered.setState({ title: 'For Ruth', leftOutIds: ['private'] });
  expect(start().remembered.getState()).toEqual({ title: 'For Ruth', leftOutIds: ['private'] });
});

test('photos come in the chosen size, and one that has not arrived is marked', async () => {
  const app = await open();
  await app.photos.write('a.jpg', jpegOf('bench'));
  await addEntries(app, [{ photos: ['a.jpg', 'b.jpg'] }]);
  const full = await app.exportJournal();
  expect(full).toMatchObject({ photos: ['bench'], status: { missingPhotos: 1 } });
  expect(full.page).toContain('This photo had not arrived yet');
  expect((await app.exportJournal({ photoSize: 'small' })).photos).toEqual([
    'small a.jpg',
    'small b.jpg',
  ]);
  expect(await app.exportJournal({ photoSize: 'none' })).toMatchObject({
    photos: [],
    status: { missingPhotos: 0 },
  });
});

test('the before and after photos of a day’s items are shown once, with their names', async () => {
  const app = await open();
  for (const name of ['own', 'full', 'bare', 'other'])
    await app.photos.write(`${name}.jpg`, jpegOf(name));
  await addItems(app, [
    { name: '<Shed>', beforePhoto: 'full.jpg', afterPhoto: 'bare.jpg' },
    { day: '2027-01-01', beforePhoto: 'other.jpg' },
  ]);
  await addEntries(app, [{ photos: ['own.jpg'] }, { text: 'Later' }]);
  const { page, photos } = await app.exportJournal();
  expect(photos).toEqual(['own', 'full', 'bare']);
  expect(page).toMatch(/2 entries · 3 photos.*Before photo · &#60;Shed.*After photo/s);
  expect((await app.exportJournal({ photoSize: 'none' })).page).not.toContain('<figure>');
});

async function openWithPhotos(count) {
  const app = await open();
  const names = Array.from({ length: count }, (_, index) => `${index}.jpg`);
  for (const name of names) await app.photos.write(name, jpegOf('x'.repeat(30_000)));
  await addEntries(
    app,
    names.map((name, index) => ({ day: addDays('2026-01-01', index), photos: [name] })),
  );
  return app;
}

test('each photo is written out before the next is read', async () => {
  const app = await openWithPhotos(60);
  const { read } = app.photos;
  let [held, mostHeld] = [0, 0];
  const files = { read: (name) => ((mostHeld = Math.max(mostHeld, ++held)), read(name)) };
  app.files.beforeAppend = () => (held = 0);
  await createJournalExport(app, { files, small: files }, app.files).run(journalPages);
  expect([mostHeld, app.files.handedOver[0].bytes.length > 60 * 40_000]).toEqual([1, true]);
});

test('past 200 photos the small ones are used, unless the user chooses', async () => {
  const app = await openWithPhotos(201);
  expect((await app.exportJournal()).photos[0]).toBe('small 0.jpg');
  expect((await app.exportJournal({ photoSize: 'full' })).photos[0]).toHaveLength(30_000);
});

test('Stop, or full storage, leaves no file', async () => {
  const app = await openWithPhotos(10);
  const unsubscribe = app.task.status.subscribe(({ percent }) => percent >= 50 && app.task.stop());
  expect((await app.exportJournal()).status.phase).toBe('stopped');
  unsubscribe();
  app.files.beforeAppend = () => Promise.reject(new Error('No space left on device'));
  expect((await app.exportJournal()).status.phase).toBe('failed');
  expect([app.files.handedOver.length, app.files.discarded.length]).toEqual([0, 2]);
});
