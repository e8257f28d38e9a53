import { t } from 'i18next';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { destinationPhrases } from '@/application/spreadsheet/destination';
import { createCalendar, offsetFromDate } from '@/domain/calendar';
import { buildCatalog } from '@/domain/catalog';
import { planImport } from '@/domain/spreadsheet/plan';
import {
  type Answers,
  type Destination,
  type Plan,
  UNDATED_CHOICES,
} from '@/domain/spreadsheet/plan.types';
import { readSpreadsheet } from '@/domain/spreadsheet/readSpreadsheet';
import { loadTranslations } from '@/i18n';
import * as phrases from '@/i18n/spreadsheetPhrases';
import { basics } from '@/services/sqlite/migrations/v1/basics';

const USAGE = `Usage: npm run -s read-sheet -- FILE [--accept] [--answers JSON] [--premium]
  --accept    take the suggested columns, outcomes and dates from above
  --answers   answer the other questions, as in '{"order":"dayFirst"}'
  --premium   allow more than five tags`;

function stop(message: string, code = 1): never {
  console.error(message);
  process.exit(code);
}

function readOptions() {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        accept: { type: 'boolean' },
        premium: { type: 'boolean' },
        answers: { type: 'string' },
      },
    });
    const [file, extra] = positionals;
    if (!file || extra !== undefined) throw new Error('Name one FILE.');
    const path = resolve(process.env.INIT_CWD ?? '', file);
    return { ...values, path, answers: { ...(JSON.parse(values.answers ?? '{}') as Answers) } };
  } catch (error) {
    return stop(`${(error as Error).message}\n${USAGE}`, 2);
  }
}

/** The first categories are read from their migration, since SQLite for Node takes minutes to build. */
function freshInstall(premium: boolean): Destination {
  const categories = [...basics.matchAll(/\('(category-\w+)', '(\w+)', '(#\w+)'/g)].map(
    ([, id = '', name = '', color = ''], sortOrder) => ({
      id,
      name,
      color,
      sortOrder,
      updatedAt: 0,
      deleted: false,
    }),
  );
  return {
    today: createCalendar(offsetFromDate).dayOf(Date.now()),
    catalog: buildCatalog(categories, []),
    premium,
    findItems: async () => new Map(),
    importedOn: async () => [],
    hasStartingCount: async () => false,
    phrases: destinationPhrases(),
  };
}

/** What the preview would ask, each with the option that answers it. */
function questionsOf(plan: Plan, accept = false) {
  const { answers, questions, columns } = plan;
  const { worksheet, months, order, year, decimal, outcomes } = questions;
  const { things, choice } = plan.undated;
  const unplaced = !choice || (choice === 'rowAbove' ? !answers.undated && !accept : plan.waiting);
  const either = (key: keyof Answers, choices: [string, unknown][]) =>
    choices
      .map(([label, value]) => `\n  ${label}: --answers '${JSON.stringify({ [key]: value })}'`)
      .join('');
  return [
    worksheet &&
      answers.worksheet === undefined &&
      t('spreadsheet.ask.sheet') +
        either('worksheet', [
          ...worksheet.choices.map(({ name, index }): [string, unknown] => [name, index]),
          ...(worksheet.all ? [[t('spreadsheet.ask.allSheets'), 'all'] as [string, unknown]] : []),
        ]),
    months &&
      !answers.months &&
      t('spreadsheet.ask.months', months) +
        either(
          'months',
          phrases.monthChoices(months).map(({ label, value }) => [label, value]),
        ),
    things > 0 &&
      unplaced &&
      `${t('spreadsheet.ask.undated', { count: things })}.` +
        either(
          'undated',
          UNDATED_CHOICES.map((one) => [t(`spreadsheet.ask.undatedChoices.${one}`), one]),
        ) +
        '\n  A date to pick goes in the same object, as "undatedDay":"2026-01-31".',
    order &&
      !answers.order &&
      t('spreadsheet.ask.order', { example: order.example }) +
        either(
          'order',
          order.choices.map((one) => [phrases.orderText(one), one.order]),
        ),
    year &&
      !answers.year &&
      t('spreadsheet.ask.year', year) + either('year', [['For example', 2026]]),
    decimal &&
      !answers.decimal &&
      t('spreadsheet.ask.decimal', decimal) +
        either(
          'decimal',
          (['.', ','] as const).map((mark) => [phrases.decimalText(decimal.example, mark), mark]),
        ),
    plan.unsureOfColumns &&
      !accept &&
      `The headings do not settle every column. Suggested (--accept): ${columns.map(phrases.columnText).join('; ')}`,
    ...outcomes.map(
      ({ key, text, outcome }) =>
        !accept &&
        !answers.outcomes?.[key] &&
        `${t('spreadsheet.ask.outcome', { text })} Suggested (--accept): ${t(`outcomes.${outcome}`)}`,
    ),
  ].filter(Boolean);
}

async function main() {
  loadTranslations();
  const { path, answers, accept, premium = false } = readOptions();
  const file = await open(path);
  const { size } = await file.stat();
  async function read(position: number, length: number) {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, position);
    return buffer.subarray(0, bytesRead);
  }
  const pause = async () => {};
  const worksheets = await readSpreadsheet({ size, read }, pause).finally(() => file.close());
  const plan = await planImport(worksheets, answers, freshInstall(premium), pause);

  const questions = questionsOf(plan, accept);
  if (questions.length > 0) stop(questions.join('\n'));
  for (const row of plan.leftOut) {
    console.error(`Left out. ${phrases.reasonText(row.reason)}. ${phrases.rowText(row)}`);
  }
  if (plan.things === 0) stop(`${t('spreadsheet.result.nothing')}.`);
  if (plan.undated.things > 0 && plan.undated.choice === 'startingCount') {
    console.error(
      t('spreadsheet.result.startingCount', { things: phrases.thingsText(plan.undated.things) }),
    );
  }
  const items = plan.entries.map(({ day, name, quantity, category, outcome, tags, note }) =>
    JSON.stringify({ day, name, quantity, category, outcome, tags, note }),
  );
  console.log(`[\n${items.join(',\n')}\n]`);
}

main().catch((error: unknown) => stop(phrases.refusalText(error)));
