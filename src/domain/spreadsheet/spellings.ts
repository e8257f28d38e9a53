import type { Day } from '../days';
import type { Outcome } from '../outcomes';
import { readDate, type Readings, settleOrder } from './dates';
import { wordKey } from './headings';
import { readOutcome } from './outcomeWords';
import type { Answers, Questions } from './plan.types';
import { readQuantity, settleDecimal } from './quantities';
import { eachInTurn, type Pause } from './sheet';
import type { Table } from './table';

/**
 * Settles, for the whole file, how its dates, numbers and outcomes are written. Each distinct cell
 * is read once.
 */
export async function settleSpellings(table: Table, answers: Answers, today: Day, pause: Pause) {
  const year = answers.year ?? Number(today.slice(0, 4));
  const dates = new Map<string, Readings>();
  const figures = new Set<string>();
  const outcomes = new Map<string, { key: string; outcome: Outcome }>();
  const unclear = new Map<string, Questions['outcomes'][number]>();
  let yearless: string | undefined;

  await eachInTurn(table.rows, pause, (row) => {
    figures.add(table.cell(row, 'quantity'));
    const date = table.cell(row, 'date');
    if (!dates.has(date)) {
      const readings = readDate(date, year);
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
    outcomes: [...unclear.values()],
  };
  const order = typeof settledOrder === 'string' ? settledOrder : answers.order;
  const decimal = typeof settledDecimal === 'string' ? settledDecimal : answers.decimal;
  if (!order || !decimal || (yearless && !answers.year)) return { questions, spellings: null };

  const quantities = new Map([...figures].map((text) => [text, readQuantity(text, decimal)]));
  return {
    questions,
    spellings: {
      day: (text: string) => dates.get(text)?.[order] ?? null,
      quantity: (text: string) => quantities.get(text) ?? null,
      outcome: (text: string) => outcomes.get(text) ?? { key: '', outcome: 'undecided' as const },
    },
  };
}

export type Spellings = NonNullable<Awaited<ReturnType<typeof settleSpellings>>['spellings']>;
