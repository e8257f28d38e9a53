import { isDay } from '../days';
import type { Outcome } from '../outcomes';
import { LEAP_YEAR, looksLikeDate, readDate, type Readings, settleOrder } from './dates';
import { wordKey } from './headings';
import { readOutcome } from './outcomeWords';
import { firstOfMonth, yearsFromFirst } from './partialDates';
import type { Answers, Questions, Source } from './plan.types';
import { readQuantity, settleDecimal } from './quantities';
import { eachInTurn, type Pause } from './worksheet';
import type { Table } from './table';

/**
 * Settles, for the whole file, how its dates, numbers and outcomes are written. Each distinct cell
 * is read once.
 */
export async function settleSpellings(table: Table, answers: Answers, pause: Pause) {
  const dates = new Map<string, Readings>();
  const figures = new Set<string>();
  const outcomes = new Map<string, { key: string; outcome: Outcome }>();
  const unclear = new Map<string, Questions['outcomes'][number]>();
  let yearless: string | undefined;
  let monthOnly: string | undefined;

  await eachInTurn(table.rows, pause, (row) => {
    for (const column of table.columnsOf('quantity')) figures.add(table.textOf(row, column));
    const date = table.cell(row, 'date');
    if (!dates.has(date)) {
      const first = firstOfMonth(date);
      if (first) monthOnly ??= date;
      const read =
        !first || answers.months === 'days' ? date : answers.months === 'skip' ? '' : first;
      const readings = readDate(read, LEAP_YEAR);
      dates.set(date, readings);
      if (readings.lacksYear) yearless ??= date;
    }
    const text = table.cell(row, 'outcome');
    if (outcomes.has(text)) return;
    const { outcome: read, certain } = readOutcome(text);
    const key = certain ? read : wordKey(text);
    const answer = Object.hasOwn(answers.outcomes ?? {}, key) ? answers.outcomes?.[key] : undefined;
    const outcome = answer ?? read;
    outcomes.set(text, { key, outcome });
    if (!certain && !unclear.has(key)) unclear.set(key, { key, text, outcome });
  });

  const settledOrder = settleOrder(dates);
  const settledDecimal = settleDecimal(figures);
  const questions: Questions = {
    order: typeof settledOrder === 'string' ? undefined : settledOrder,
    decimal: typeof settledDecimal === 'string' ? undefined : settledDecimal,
    year: yearless ? { example: yearless } : undefined,
    months: monthOnly ? { example: monthOnly, mayBeDay: looksLikeDate(monthOnly) } : undefined,
    outcomes: [...unclear.values()],
  };
  const order = typeof settledOrder === 'string' ? settledOrder : answers.order;
  const decimal = typeof settledDecimal === 'string' ? settledDecimal : answers.decimal;
  const open = (yearless && !answers.year) || (monthOnly && !answers.months);
  if (!order || !decimal || open) return { questions, spellings: null };

  const readingsOf = (row: Source) => dates.get(table.cell(row, 'date'));
  const dayOf = (row: Source) => readingsOf(row)?.[order] ?? null;
  const lackingYear = yearless
    ? table.rows.filter((row) => readingsOf(row)?.lacksYear && dayOf(row))
    : [];
  const years = yearsFromFirst(lackingYear.flatMap((row) => dayOf(row) ?? []));
  const completed = new Map(
    lackingYear.map((row, index) => {
      const day = `${(answers.year ?? 0) + (years[index] ?? 0)}${dayOf(row)?.slice(4)}`;
      return [row, isDay(day) ? day : null];
    }),
  );

  const quantities = new Map([...figures].map((text) => [text, readQuantity(text, decimal)]));
  return {
    questions,
    spellings: {
      day: (row: Source) => (completed.has(row) ? (completed.get(row) ?? null) : dayOf(row)),
      quantity: (text: string) => quantities.get(text) ?? null,
      outcome: (text: string) => outcomes.get(text) ?? { key: '', outcome: 'undecided' as const },
    },
  };
}

export type Spellings = NonNullable<Awaited<ReturnType<typeof settleSpellings>>['spellings']>;
