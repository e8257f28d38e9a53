import { strToU8 } from 'fflate';
import { applyPlan } from '@/application/spreadsheet/applyPlan';
import { takeBack } from '@/application/spreadsheet/takeBack';
import { includedRows, planImport } from '@/domain/spreadsheet/plan';
import { readSpreadsheet } from '@/domain/spreadsheet/readSpreadsheet';
import { workbookOf } from '../support/workbook';

const LIST =
  'My list\n\nDate;Item;Qty;Room\n13/02/2026;Café jug;1,200;kitchen\n2 März 2026;Rug;3.0;Loft\n';
const codes = [...LIST].map((character) => character.charCodeAt(0));

/** The same list five ways. The workbook also has a chart, a hidden row and a sum. */
const listFiles = () => [
  strToU8(LIST),
  Uint8Array.from(codes),
  Uint8Array.from([0xff, 0xfe, ...codes.flatMap((code) => [code, 0])]),
  Uint8Array.from([0xfe, 0xff, ...codes.flatMap((code) => [0, code])]),
  workbookOf(
    {
      Chart: null,
      Log: [
        ['Date', 'Item', 'Qty', 'Room'],
        [new Date('2026-02-13T00:00:00Z'), 'Café jug', 1200, 'kitchen'],
        [46_083, 'Rug', 3, 'Loft'],
        [46_083, 'Harp', 1],
        [null, null, { formula: 'SUM(C2:C3)', value: 1203 }],
      ],
    },
    { hidden: [4] },
  ),
];

const pause = async () => {};
const read = (bytes, locale = 'en') =>
  readSpreadsheet(
    { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) },
    locale,
  );

/** Reads each kind of file, imports the app's own export, and takes that back. */
export async function importSheets(app, exported) {
  const destination = {
    today: app.today(),
    catalog: app.liveState.getState().catalog,
    premium: false,
    memory: { byHeadings: {} },
    items: (ids) => app.store.read(({ records }) => records.get('item', ids)),
    importedOn: (days) => app.store.read(({ imports }) => imports.importedOn(days)),
    startingCounts: async () => [],
    phrases: { uncategorised: ['Uncategorised'], inNote: (_, names) => names },
  };
  const plan = async (bytes) => planImport(await read(bytes), {}, destination, pause);
  const lists = [];
  for (const file of listFiles()) {
    lists.push(includedRows((await plan(file)).rows).map(({ thing }) => thing));
  }
  const accented = [
    (await read(Uint8Array.of(0xaf, 0xf3, 0xb3, 0x77), 'pl-PL')).readings[0].text,
    (await read(Uint8Array.of(0x96, 0x7b), 'ja')).readings[0].text,
  ];
  const photo = await read(
    Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0, 1),
  ).catch((error) => error.refusal);

  const total = () => app.liveState.getState().tally.total;
  await applyPlan(app, 'export.csv', await plan(exported), pause);
  const totals = [total(), (await plan(exported)).things];
  const [past] = await app.store.read(({ imports }) => imports.list());
  await takeBack(app, past, pause);
  return { lists, accented, photo, totals: [...totals, total()] };
}
