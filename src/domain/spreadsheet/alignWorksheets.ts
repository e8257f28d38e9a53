import { layoutOf } from './columns';
import { wordKey } from './headings';
import type { Worksheet } from './worksheet';

/** Moves the cells of several sheets so that a column means the same in all of them. */
export function alignWorksheets(worksheets: readonly Worksheet[]): readonly Worksheet[] {
  if (worksheets.length < 2) return worksheets;
  const keys: string[] = [];
  const headings: string[] = [];
  const placed = worksheets.map((worksheet) => {
    const { columns, headingRow } = layoutOf([worksheet]);
    const places = new Map<number, number>();
    for (const { index, heading, field, isPart } of columns) {
      const meant = field && !isPart ? `field ${field}` : wordKey(heading) || `column ${index}`;
      let place = keys.findIndex((key, at) => key === meant && !places.has(at));
      if (place < 0) {
        place = keys.push(meant) - 1;
        headings.push(heading);
      }
      places.set(place, index);
    }
    return { ...worksheet, headingRow, places };
  });
  return placed.map(({ name, rows, headingRow, places }) => ({
    name,
    rows: rows.map((cells, row) => {
      if (row <= headingRow) return row === headingRow ? headings : cells;
      return keys.map((_, place) => cells[places.get(place) ?? -1] ?? '');
    }),
  }));
}
