import { strFromU8, strToU8 } from 'fflate';
import { openApp } from '@/application/app';
import { createLabel } from '@/application/catalog/commands';
import {
  joinEvent,
  startAttack,
  startGame,
  startSprint,
  tickTask,
} from '@/application/challenges/commands';
import { mergeIncoming } from '@/application/sync/incoming';
import { editItem } from '@/application/items/commands';
import { logItem, logOne, undoLog } from '@/application/logging/commands';
import { writeCsv } from '@/application/transfer/exportCsv';
import { restoreBackup } from '@/application/transfer/restoreBackup';
import { writeBackup } from '@/application/transfer/saveBackup';
import { statusOf } from '@/domain/challenges/status';
import { addDays, isDay, startOfWeek } from '@/domain/days';
import { criteriaOf } from '@/domain/itemFilter';
import { splitText } from '@/domain/journal/split';
import { mergeRecords } from '@/domain/merge/merge';
import { RECORD_KINDS } from '@/domain/records';
import { foldForSearch, nameKey } from '@/domain/text';
import { openBackup } from '@/domain/transfer/backupReader';
import { openStore } from '@/services/sqlite/openStore';
import { fakeDevice } from '../support/fakeDevice';
import { createMemoryPhotoFiles } from '../support/memoryPhotoFiles';
import { pluralsAndOrdinals } from './plurals';
import { importSheets } from './sheets';

const HOUR = 3_600_000;
const TEXTS = [
  'Küche',
  'STRASSE ß',
  'Grandma’s T-shirt',
  'İzmir',
  'ＡＢＣ',
  '한글 がぎ',
  'كِتاب',
  'ΟΔΟΣ',
  '🧸',
];
const ignore = () => {};

async function bytesOf(write) {
  const pieces = [];
  await write(async (bytes) => void pieces.push(...bytes));
  return Uint8Array.from(pieces);
}

const everything = ({ store }) =>
  Promise.all(
    RECORD_KINDS.map((kind) =>
      store.read(async ({ backup }) => (await backup.page(kind, 0, 1000)).records),
    ),
  );

function statuses(app) {
  const moment = { now: app.clock.now(), today: app.today() };
  return app.liveState.getState().tally.runs.map((facts) => statusOf(facts, moment));
}

/** The app's main job from start to end, with nothing but JavaScript and `connect`'s databases. */
export async function runScenario(connect) {
  let offset = 0;
  const open = async (name) =>
    openApp(
      await openStore(connect(name)),
      fakeDevice({ name, now: '2027-01-06T10:00:00Z', utcOffset: () => offset }),
    );
  const app = await open('phone');
  const photos = createMemoryPhotoFiles();
  const results = {};

  await startGame(app);
  await startAttack(app, { categoryId: 'category-kitchen', target: 5, deadline: '2027-01-20' });
  const event = await joinEvent(app);
  await tickTask(app, event.id, 6);
  await startSprint(app);
  const taps = [1, 2, 3, 4, 5, 6].map(() => logOne(app, { categoryId: 'category-kitchen' }));
  const shownAtOnce = app.liveState.getState().tally.total;
  await undoLog(app, taps[5].id);
  results.taps = [shownAtOnce, app.liveState.getState().tally.total];
  results.firstDay = statuses(app);

  app.clock.set('2027-01-08T01:00:00Z');
  offset = -8 * HOUR;
  logOne(app);
  logOne(app);
  await app.showWrites();
  results.days = app.liveState.getState().tally.days;
  results.secondDay = statuses(app);
  results.calendar = [
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-00-05', '2027-04-31', '2027-01-00'].filter(
      isDay,
    ),
    addDays('2027-12-31', 60),
    startOfWeek('2027-01-06', 0),
  ];

  const tag = await createLabel(app, 'tag', { name: 'Küche', color: '#827870' });
  results.sameName = await createLabel(app, 'tag', { name: 'KÜCHE', color: '#827870' });
  for (const name of TEXTS) await logItem(app, { name, note: '=1, "2"\n3', tagIds: [tag.id] });
  await photos.write('shelf.jpg', Uint8Array.of(0xff, 0xd8, 1, 2));
  await editItem(app, taps[0].id, { day: '2027-01-02', beforePhoto: 'shelf.jpg' });
  results.folded = TEXTS.map((text) => [foldForSearch(text), nameKey(text)]);
  const criteria = criteriaOf({ search: 'kuche' }, app.liveState.getState().catalog);
  results.found = await app.store.read(({ items }) => items.page(criteria, null, 20));
  results.split = splitText('👩‍👧'.repeat(2000)).map((part) => part.length);

  const entry = (text, at) => ({
    id: 'entry',
    day: '2027-01-06',
    mood: null,
    text,
    createdAt: 1,
    updatedAt: at,
    deleted: false,
    textSeen: { [`author-${at}`]: at },
    otherVersionOf: null,
  });
  results.merged = mergeRecords('journal', entry('Here 🧸', 5), entry('There', 9));
  await app.write((tables) =>
    mergeIncoming(tables, 'journal', [entry('Here 🧸', 5), entry('There', 9)], 'sync'),
  );

  results.csv = strFromU8(await bytesOf((sink) => writeCsv(app, sink, ignore)));
  results.utf8 = [...strToU8(TEXTS.join())];

  const zip = await bytesOf((sink) => writeBackup(app, photos, sink, ignore));
  const source = { size: zip.length, read: async (at, length) => zip.subarray(at, at + length) };
  const other = await open('tablet');
  const otherPhotos = createMemoryPhotoFiles();
  const options = { bringBack: false, onProgress: ignore };
  await restoreBackup(other, otherPhotos, await openBackup(source), options);
  results.saved = await everything(app);
  results.restored = await everything(other);
  results.photo = [...(await otherPhotos.read('shelf.jpg'))];
  results.sheets = await importSheets(await open('laptop'), strToU8(results.csv));
  results.plurals = await pluralsAndOrdinals();
  return results;
}
