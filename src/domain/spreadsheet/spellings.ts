import { type Day, isDay } from '../days';
import { withWesternDigits } from '../numbers';
import { OUTCOMES } from '../outcomes';
import type { Role } from './columns';
import { LEAP_YEAR, looksLikeDate, readDate, settleOrder } from './dates';
import { firstOfMonth, yearsFromFirst } from './partialDates';
import { settleDecimal } from './quantities';
import { type Ask, choicesOf } from './questions';
import { cellOf, columnsOf, type Line, textOf } from './table';
import { type OutcomeMeaning, readOutcome, TICKED, UNTICKED, wordKey } from './words';

// How a file writes its dates, numbers, outcomes and ticks is settled once, for all of its rows.

const YEARS_OFFERED = 6;

const distinct = (lines: readonly Line[], role: Role) => [
  ...new Set(lines.flatMap((line) => columnsOf(line.table, role).map((one) => textOf(line, one)))),
];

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
      return [cell, readDate(first && months !== 'first' ? '' : (first ?? cell), LEAP_YEAR)];
    }),
  );

  const settled = settleOrder(dates);
  const order = typeof settled === 'string' ? settled : ask({ topic: 'order', ...settled });
  const readingOf = (line: Line) => dates.get(cellOf(line, 'date'));
  const days = new Map(lines.map((line) => [line, order && readingOf(line)?.[order]]));

  const example = cells.find((cell) => dates.get(cell)?.lacksYear);
  if (!example) return days;
  const years = Array.from({ length: YEARS_OFFERED }, (_, ago) => parseInt(today, 10) - ago);
  const choices = years.map((value) => ({ value, text: `${value}` }));
  const year = ask({ topic: 'year', example, choices }) ?? LEAP_YEAR;
  const yearless = lines.filter((line) => readingOf(line)?.lacksYear && days.get(line));
  const offsets = yearsFromFirst(yearless.map((line) => days.get(line)!));
  yearless.forEach((line, index) => {
    const day = `${year + offsets[index]!}${days.get(line)!.slice(4)}`;
    days.set(line, isDay(day) ? day : null);
  });
  return days;
}

function settleMark(lines: readonly Line[], ask: Ask) {
  const settled = settleDecimal(distinct(lines, 'quantity'));
  if (typeof settled === 'string') return settled;
  // As "1200" and "1.2", with no grouping that could be misread in turn.
  const choices = (['.', ','] as const).map((value) => {
    const digits = withWesternDigits(settled.example).replace(
      new RegExp(`[^\\d${value}]`, 'g'),
      '',
    );
    return { value, text: `${Number(digits.replace(',', '.'))}` };
  });
  return ask({ topic: 'decimal', ...settled, choices }) ?? '.';
}

/** By the cell. `key` is the same for all spellings of one word. */
function settleOutcomes(lines: readonly Line[], ask: Ask) {
  const choices = choicesOf<OutcomeMeaning>(...OUTCOMES, 'leaveOut');
  const asked = new Map<string, OutcomeMeaning | undefined>();
  return new Map(
    distinct(lines, 'outcome').map((example) => {
      const { outcome: suggestion, certain } = readOutcome(example);
      const key = certain ? suggestion : wordKey(example);
      if (!certain && !asked.has(key)) {
        asked.set(key, ask({ topic: 'outcomes', part: key, example, choices, suggestion }));
      }
      return [example, { key, meaning: asked.get(key) ?? suggestion }];
    }),
  );
}

/** The cells of the "only rows where" column whose rows are left out, by their `wordKey`. */
function settleUnticked(lines: readonly Line[], ask: Ask) {
  const ticksKeep = lines.some(({ table }) => columnsOf(table, 'only')[0]?.meaning === 'kept');
  const choices = choicesOf('include', 'skip');
  const unticked = new Map(distinct(lines, 'only').map((cell) => [wordKey(cell), cell]));
  for (const [part, example] of [...unticked]) {
    const suggestion = (ticksKeep ? TICKED : UNTICKED).test(part) ? 'skip' : 'include';
    if (ask({ topic: 'only', part, example, choices, suggestion }) !== 'skip')
      unticked.delete(part);
  }
  return unticked;
}

export const settleSpellings = (lines: readonly Line[], today: Day, ask: Ask) => ({
  days: settleDays(lines, today, ask),
  decimal: settleMark(lines, ask),
  outcomes: settleOutcomes(lines, ask),
  unticked: settleUnticked(lines, ask),
});

export type Spellings = ReturnType<typeof settleSpellings>;
