import readXlsxFile from 'read-excel-file/universal';
import { expect, test } from 'vitest';
import { readSpreadsheet } from '@/domain/spreadsheet/readSpreadsheet';
import { sourceOf } from '../../support/transferApp';
import { workbookOf } from '../../support/workbook';

const read = (file, pause = async (_fraction) => {}) => readSpreadsheet(sourceOf(file), pause);

/** It starts with a gap, has gaps throughout, and has its widest row near the end. */
const longSheet = (word) =>
  Array.from({ length: 20_000 }, (_, n) =>
    n % 7 < 2 ? [] : [`${word} ${n % 50}`, null, n, ...(n === 19_000 ? [null, 'Café'] : [])],
  );

test('long sheets are read in pieces, to the same rows as when read whole', async () => {
  const file = workbookOf(
    { First: longSheet('Mug'), Short: [['name'], ['Lamp']], Last: longSheet('Hat') },
    { level: 0 },
  );
  const whole = (await readXlsxFile(file)).map(({ sheet: worksheet, data }) => ({
    name: worksheet,
    rows: data.map((row) => row.map((cell) => String(cell ?? ''))),
  }));
  const fractions = [];
  expect(await read(file, async (fraction) => void fractions.push(fraction))).toEqual(whole);
  expect(new Set(fractions.filter((fraction) => fraction > 0.3)).size).toBeGreaterThan(5);
});

test('a long sheet whose rows go back between two pieces is damaged', async () => {
  const row = (n, pad) => `<row r="${n}"><c r="A${n}"><v>1</v></c>${' '.repeat(pad)}</row>`;
  await expect(read(workbookOf({ A: row(5, 600_000) + row(2, 0) }))).rejects.toThrow('damaged');
});
