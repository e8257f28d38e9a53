import { t } from 'i18next';
import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { destinationPhrases, deviceLocale } from '@/application/spreadsheet/destination';
import { createCalendar, offsetFromDate } from '@/domain/calendar';
import { buildCatalog } from '@/domain/catalog';
import { currencyOf } from '@/domain/money';
import { piecesOf } from '@/domain/spreadsheet/ids';
import { includedRows, planImport } from '@/domain/spreadsheet/plan';
import type { Answers, Destination, Plan } from '@/domain/spreadsheet/plan.types';
import { answering } from '@/domain/spreadsheet/questions';
import { readSpreadsheet } from '@/domain/spreadsheet/readSpreadsheet';
import { loadTranslations } from '@/i18n';
import { translateCategories } from '@/i18n/categories';
import * as phrases from '@/i18n/spreadsheetPhrases';
import { basics } from '@/services/sqlite/migrations/v1/basics';

const USAGE = `Usage: npm run -s read-sheet -- FILE [--accept] [--answers JSON] [--premium]
  --accept    take the app's suggestions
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
    catalog: buildCatalog(translateCategories(categories), []),
    premium,
    currency: currencyOf(null),
    memory: { byHeadings: {} },
    items: async () => [],
    importedOn: async () => [],
    startingCounts: async () => [],
    phrases: destinationPhrases(),
  };
}

/** What the preview would ask, each with the option that answers it. */
function questionsOf(plan: Plan, accept = false) {
  const open = plan.questions.filter(
    ({ answer, suggestion }) => answer === undefined && !(accept && suggestion !== undefined),
  );
  const lines = open.flatMap((question) => [
    phrases.questionText(question),
    ...question.choices.map((choice) => {
      const option = `--answers '${JSON.stringify(answering(question, choice.value))}'`;
      const suggested = choice.value === question.suggestion ? ' (suggested: --accept)' : '';
      return `  ${phrases.choiceText(choice)}: ${option}${suggested}`;
    }),
  ]);
  if (plan.doubtfulColumns.length > 0 && !accept) {
    lines.push(
      `These columns could be read another way: ${plan.doubtfulColumns.map(phrases.columnName).join(', ')}`,
      `  Suggested (--accept): ${plan.columns.map(phrases.columnText).join('; ')}`,
    );
  }
  if (lines.length > 0 || !plan.waiting) return lines;
  return plan.list
    ? [`Give a date up to today for the rows without one, as "undatedDay":"2026-01-31".`]
    : [`Say which column holds the name, the quantity or the date, as "roles":{"A":"name"}.`];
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
  const spreadsheet = await readSpreadsheet({ size, read }, deviceLocale()).finally(() =>
    file.close(),
  );
  const plan = await planImport(spreadsheet, answers, freshInstall(premium), pause);

  const questions = questionsOf(plan, accept);
  if (questions.length > 0) stop(questions.join('\n'));
  for (const { topic, answer, choices } of plan.questions) {
    if (topic !== 'codePage') continue;
    const readings = choices.map(({ value, text }) => `${value} “${text}”`).join(', ');
    console.error(`Not Unicode, so read as ${answer}. "codePage" chooses among: ${readings}`);
  }
  for (const column of plan.columns)
    if (column.role === 'none') console.error(phrases.columnText(column));
  for (const row of plan.rows.filter(({ remark, included }) => remark || !included)) {
    console.error(`${phrases.remarkText(row)}: ${phrases.cellsText(row)}`);
  }
  if (plan.things === 0) stop(`${t('spreadsheet.result.nothing')}.`);
  if (plan.list?.counted)
    console.error(t('spreadsheet.result.startingCount', { count: plan.list.count }));
  const items = includedRows(plan.rows).flatMap(({ thing }) => {
    const { day, name, category, outcome, tags, note, waiting, givenTo } = thing;
    return piecesOf(thing).map(({ quantity, soldFor }) =>
      JSON.stringify({
        day,
        name,
        quantity,
        category,
        outcome,
        tags,
        note,
        waiting,
        soldFor,
        givenTo,
      }),
    );
  });
  console.log(`[\n${items.join(',\n')}\n]`);
}

main().catch((error: unknown) => stop(phrases.refusalText(error)));
