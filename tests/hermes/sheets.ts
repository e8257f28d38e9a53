import { strToU8 } from 'fflate';
import { applyPlan } from '@/application/spreadsheet/applyPlan';
import { takeBack } from '@/application/spreadsheet/takeBack';
import { planImport } from '@/domain/spreadsheet/plan';
import { readSpreadsheet } from '@/domain/spreadsheet/readSpreadsheet';
import { workbookOf } from '../support/workbook';

const LIST =
  'My list\n\nDate;Item;Qty;Room\n13/02/2026;Café jug;1,200;kitchen\n2 März 2026;Rug;3.0;Loft\n';
const codes = [...LIST].map((character) => character.charCodeAt(0));

/** The same list five ways. The workbook has a sheet large enough for its library to want a Worker. */
const listFiles = () => [
  strToU8(LIST),
  Uint8Array.from(codes),
  Uint8Array.from([0xff, 0xfe, ...codes.flatMap((code) => [code, 0])]),
  Uint8Array.from(codes.flatMap((code) => [0, code])),
  workbookOf({
    Blank: ' '.repeat(600_000),
    Log: [
      ['Date', 'Item', 'Qty', 'Room'],
      [new Date('2026-02-13T00:00:00Z'), 'Café jug', 1200, 'kitchen'],
      [46_083, 'Rug', 3, 'Loft'],
    ],
  }),
];

const pause = async () => {};
const read = (bytes) =>
  readSpreadsheet(
    { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) },
    pause,
  );

/** Reads each kind of file, imports the app's own export, and takes that back. */
export async function importSheets(app, exported) {
  const destination = {
    today: app.today(),
    catalog: app.liveState.getState().catalog,
    premium: false,
    findItems: (ids) => app.store.read(({ imports }) => imports.findItems(ids)),
    importedOn: (days) => app.store.read(({ imports }) => imports.importedOn(days)),
    hasStartingCount: async () => false,
    phrases: { uncategorised: 'Uncategorised', inNote: (_, names) => names },
  };
  const plan = async (bytes) => planImport(await read(bytes), {}, destination, pause);
  const lists = [];
  for (const file of listFiles()) {
    const { entries } = await plan(file);
    lists.push(entries.map(({ source: _source, ...entry }) => entry));
  }
  const photo = await read(
    Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0, 1),
  ).catch((error) => error.refusal);

  const total = () => app.liveState.getState().tally.total;
  await applyPlan(app, 'export.csv', await plan(exported), pause);
  const totals = [total(), (await plan(exported)).things];
  const [past] = await app.store.read(({ imports }) => imports.list());
  await takeBack(app, past, pause);
  return { lists, photo, totals: [...totals, total()] };
}
