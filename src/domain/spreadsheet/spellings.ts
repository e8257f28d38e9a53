import { type Day, isDay } from '../days';
import { OUTCOMES } from '../outcomes';
import type { Role } from './columns';
import { DATE_ORDERS, isReadable, looksLikeDate, readDate, type Readings } from './dates';
import { firstOfMonth, yearsFromFirst } from './partialDates';
import { figureOf } from './quantities';
import { type Ask, choicesOf } from './questions';
import { cellOf, columnsOf, type Line, textOf } from './table';
import { type OutcomeMeaning, readOutcome, TICKED, UNTICKED, wordKey } from './words';

// How a file writes its dates, numbers, outcomes and ticks is settled once, for all of its rows.

const YEARS_OFFERED = 6;

const distinct = (lines: readonly Line[], role: Role) => [
  ...new Set(lines.flatMap((line) => columnsOf(line.table, role).map((one) => textOf(line, one)))),
];

/** The one order of day and month that reads every date, or else the user's. */
function settleOrder(dates: ReadonlyMap<string, Readings>, ask: Ask) {
  const readable = [...dates].filter(([, days]) => isReadable(days));
  const fitsAny = DATE_ORDERS.filter((order) => readable.some(([, days]) => days[order]));
  const fitsAll = fitsAny.filter((order) => readable.every(([, days]) => days[order]));
  const orders = fitsAll.length ? fitsAll : fitsAny;
  const differing = readable.filter(([, days]) => new Set(orders.map((one) => days[one])).size > 1);
  const shown = differing.find(([, days]) => orders.every((one) => days[one])) ?? differing[0];
  if (!shown) return orders[0];
  const [example, days] = shown;
  const choices = orders.map((value) => ({ value, day: days[value], lacksYear: days.lacksYear }));
  return ask({ topic: 'order', example, choices });
}

function settleDays(lines: readonly Line[], today: Day, ask: Ask) {
  const cells = distinct(lines, 'date');
  const month = cells.find(firstOfMonth);
  const ways = choicesOf('first', 'days', 'skip').filter(
    ({ value }) => value !== 'days' || looksLikeDate(month ?? ''),
  );
  const months = month && ask({ topic: 'months', example: month, choices: ways });
  const dates = new Map(
    cells.map((cell) => {
      const first = months === 'days' ? null : firstOfMonth(cell);
      return [cell, readDate(first && months !== 'first' ? '' : (first ?? cell))];
    }),
  );

  const order = settleOrder(dates, ask);
  const readingOf = (line: Line) => dates.get(cellOf(line, 'date'));
  const days = new Map(lines.map((line) => [line, order && readingOf(line)?.[order]]));

  const example = cells.find((cell) => dates.get(cell)?.lacksYear);
  if (!example) return days;
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => parseInt(today, 10) - ago);
  const choices = years.map((value) => ({ value, text: `${value}` }));
  const year = ask({ topic: 'year', example, choices }) ?? 0;
  const yearless = lines.filter((line) => readingOf(line)?.lacksYear && days.get(line));
  const offsets = yearsFromFirst(yearless.map((line) => days.get(line)!));
  yearless.forEach((line, index) => {
    const day = `${year + offsets[index]!}${days.get(line)!.slice(4)}`;
    days.set(line, isDay(day) ? day : null);
  });
  return days;
}

/** With no other clue, "1,200" is read as in English, and "1.200" is asked about. */
function settleMark(lines: readonly Line[], ask: Ask) {
  const figures = distinct(lines, 'quantity').map(figureOf);
  const find = (pattern: RegExp) => figures.find((figure) => pattern.test(figure));
  const point = find(/\.(\d\d?|\d{4,})$|,\d{3}[.,]\d|^0\./);
  const comma = find(/,(\d\d?|\d{4,})$|\.\d{3}[.,]\d|^0,/);
  if (!point !== !comma) return point ? '.' : ',';
  const example = find(/^[1-9]\d{0,2}\.\d{3}$/) ?? (comma && find(/^[1-9]\d{0,2},\d{3}$/));
  if (!example) return '.';
  // As "1200" and "1.2", with no grouping that could be misread in turn.
  const under = (mark: string) => Number(example.replace(/\D/, example.includes(mark) ? '.' : ''));
  const choices = choicesOf('.', ',').map(({ value }) => ({ value, text: `${under(value)}` }));
  return ask({ topic: 'decimal', example, choices }) ?? '.';
}

/** By the cell. `key` is the same for all spellings of one word. */
function settleOutcomes(lines: readonly Line[], ask: Ask) {
  const choices = choicesOf<OutcomeMeaning>(...OUTCOMES, 'leaveOut');
  return new Map(
    distinct(lines, 'outcome').map((example) => {
      const { outcome: suggestion, certain } = readOutcome(example);
      const key = certain ? suggestion : wordKey(example);
      const question = { topic: 'outcomes', part: key, example, choices, suggestion } as const;
      return [example, { key, meaning: certain ? suggestion : ask(question) }];
    }),
  );
}

/** The cells of the "only rows where" column whose rows are left out. */
function settleUnticked(lines: readonly Line[], ask: Ask) {
  const ticksKeep = lines.some(({ table }) => columnsOf(table, 'only')[0]?.meaning === 'kept');
  const choices = choicesOf('include', 'skip');
  return distinct(lines, 'only').filter((example) => {
    const part = wordKey(example);
    const suggestion = (ticksKeep ? TICKED : UNTICKED).test(part) ? 'skip' : 'include';
    return ask({ topic: 'only', part, example, choices, suggestion }) === 'skip';
  });
}

export const settleSpellings = (lines: readonly Line[], today: Day, ask: Ask) => ({
  days: settleDays(lines, today, ask),
  decimal: settleMark(lines, ask),
  outcomes: settleOutcomes(lines, ask),
  unticked: new Set(settleUnticked(lines, ask)),
});

export type Spellings = ReturnType<typeof settleSpellings>;
