import { thingsIn } from '../items';
import { createNumbering, hashOf, nameHash, piecesOf, stemOf } from './ids';
import type { Answers, Destination, Thing, ThingRow, UndatedList } from './plan.types';
import { type Ask, choicesOf } from './questions';

/** A list is known again by this many of its names. */
const FIRST_ROWS = 20;

/** The earlier list that this one replaces, if any. One whose names are mostly here is suggested. */
function replacedList(lists: readonly UndatedList[], names: ReadonlySet<string>, ask: Ask) {
  if (lists.length === 0) return undefined;
  const alike = lists.find(
    ({ firstRows = [] }) =>
      firstRows.filter((name) => names.has(name)).length * 2 > firstRows.length,
  );
  const choices = [...lists.map(({ id, count }) => ({ value: id, count })), ...choicesOf('none')];
  const chosen = ask({ topic: 'replaces', choices, suggestion: alike?.id });
  return lists.find(({ id }) => id === chosen);
}

function askForDay(things: readonly Thing[], count: number, ask: Ask) {
  const anyDated = things.some(({ day }) => day);
  const choices = choicesOf('startingCount', 'day', 'rowAbove').slice(0, anyDated ? 3 : 2);
  // A starting count keeps no names, and any one day would be made up. Only the user can say.
  const isOpen = !anyDated && things.some(({ name }) => name);
  const suggestion = things[0]?.day ? 'rowAbove' : isOpen ? undefined : 'startingCount';
  return ask({ topic: 'undated', count, choices, suggestion });
}

/** Gives the rows with no date their day, if they get one, and returns the list that they make. */
export async function placeUndated(
  rows: readonly ThingRow[],
  { undatedDay }: Answers,
  { today, memory, items, startingCounts }: Destination,
  ask: Ask,
): Promise<UndatedList | undefined> {
  const undated = rows.filter(({ thing }) => !thing.day);
  if (undated.length === 0) return undefined;
  const [all, things] = [rows.map(({ thing }) => thing), undated.map(({ thing }) => thing)];

  // 1.1.0 named rows by what they say, and a starting count by its rows.
  const nextId = createNumbering();
  const earlierIds = new Map(all.map((one) => [one, nextId(stemOf(one.day, one.fingerprint))]));
  const pieces = things.flatMap((one) => piecesOf({ ...one, id: earlierIds.get(one)! }));
  const importedAs = hashOf(pieces.map(({ id }) => id).join(''));
  const counts = (await startingCounts()).filter(({ id }) => id.startsWith('import-'));
  if (counts.some((one) => (one.importedAs ?? one.id).endsWith(importedAs))) {
    for (const row of undated) row.remark = 'alreadyHere';
  }
  const stored = await items([...earlierIds.values()]);
  if (stored.length === all.length && stored.some(({ deleted }) => !deleted)) {
    const days = new Map(stored.map(({ id, day }) => [id, day]));
    for (const thing of things) thing.day = days.get(earlierIds.get(thing)!)!;
    return undefined;
  }

  const count = thingsIn(things);
  const names = things.map(({ name, category }) => nameHash(name ?? category));
  const earliest = all.reduce((first, { day }) => (day && day < first ? day : first), today);
  // Named by its first row, so that two devices agree on a list that has grown.
  const id = createNumbering(new Set(counts.map((one) => one.id)))(
    `import-${things[0]!.fingerprint}`,
  );
  const list = { id, count, importedAs, firstRows: names.slice(0, FIRST_ROWS) };
  if (undated[0]!.remark === 'alreadyHere') return { ...list, day: earliest, counted: true };

  const lists: UndatedList[] = counts.map((one) => ({ ...one, counted: true }));
  const isMixed = things.length < all.length;
  if (memory.list && !isMixed) lists.push(memory.list);
  // Among dated rows, these are a list only if they go to the starting count.
  let choice = isMixed ? askForDay(all, count, ask) : undefined;
  const isList = !isMixed || choice === 'startingCount';
  const replaced = isList ? replacedList(lists, new Set(names), ask) : undefined;
  if (replaced) choice = replaced.counted ? 'startingCount' : 'day';
  choice ??= askForDay(all, count, ask);

  if (choice === 'rowAbove') {
    for (const row of undated) {
      if (row.dayAbove === null) Object.assign(row, { remark: 'badDate', thing: undefined });
      else row.thing.day = row.dayAbove ?? earliest;
    }
    return undefined;
  }
  const day = replaced?.day ?? undatedDay ?? (choice === 'day' ? '' : earliest);
  if (choice === 'day') for (const thing of things) thing.day = day;
  return {
    ...list,
    id: replaced?.id ?? (choice === 'day' ? day : id),
    day,
    counted: choice !== 'day',
    replaced: replaced?.count,
  };
}
