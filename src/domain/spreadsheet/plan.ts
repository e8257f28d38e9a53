import { dayUpTo } from '../forms';
import { thingsIn } from '../items';
import { LIMITS } from '../limits';
import { lengthOf } from '../text';
import { isEnough } from './columns';
import { createLabelling } from './labels';
import { matchExported, matchImported } from './matches';
import {
  type Answers,
  ASKED_REMARKS,
  type Destination,
  type Plan,
  type Remark,
  type Row,
  type ThingRow,
} from './plan.types';
import { answerTo, type Ask, choicesOf, withAnswers } from './questions';
import type { Spreadsheet } from './readSpreadsheet';
import { createRowReader } from './rows';
import { settleSpellings } from './spellings';
import { chooseTables, linesOf } from './table';
import { placeUndated } from './undated';
import { checkLimit, eachInTurn, type Pause, stage } from './worksheet';

export const includedRows = (rows: readonly Row[]) =>
  rows.filter((row): row is ThingRow => row.included && !!row.thing);

/** Settles which of these rows come in: by a tap on the row, or else by the answer for its remark. */
function decide(rows: readonly Row[], answers: Answers, ask: Ask) {
  const countOf = (remark: Remark) => rows.filter((row) => row.remark === remark).length;
  const wanted = new Set<Remark | undefined>([undefined, 'bareFigure']);
  for (const part of ASKED_REMARKS.filter(countOf)) {
    const [count, choices] = [countOf(part), choicesOf('skip', 'include')];
    // Only a hidden row could as well be meant.
    const unanswered = part === 'hidden' ? { suggestion: 'skip' } : { answer: 'skip' };
    if (ask({ topic: 'remarks', part, count, choices, ...unanswered }) !== 'skip') wanted.add(part);
  }
  const [count, choices] = [countOf('changed'), choicesOf('update', 'add', 'skip')];
  const changed = count && ask({ topic: 'changed', count, choices, suggestion: 'update' });
  if (changed !== 'skip') wanted.add('changed');
  for (const row of rows) {
    if (row.remark === 'changed' && changed === 'add') row.replaced = undefined;
    row.included = !!row.thing && (answers.rows?.[row.key] ?? wanted.has(row.remark));
  }
}

function summarise(plan: Plan) {
  const rows = includedRows(plan.rows);
  const things = rows.map(({ thing }) => thing);
  const items = things.reduce((sum, one) => sum + Math.ceil(one.quantity / LIMITS.quantity), 0);
  checkLimit('items', items);
  plan.things = thingsIn(things);
  plan.replaced = thingsIn(rows.flatMap((row) => row.replaced ?? []).filter((one) => !one.deleted));
  const days = [...new Set(things.flatMap(({ day }) => day ?? []))].sort();
  if (days[0]) plan.span = [days[0], days.at(-1)!];
  if (plan.list?.counted) {
    plan.list.count = thingsIn(things.filter(({ day }) => !day));
    if (plan.list.count > 0) plan.replaced += plan.list.replaced ?? 0;
    checkLimit('startingCount', plan.list.count);
  } else if (plan.list) plan.memory.list = plan.list;
}

/** Works out what importing would do. It writes nothing. */
export async function planImport(
  file: Spreadsheet,
  given: Answers,
  destination: Destination,
  pause: Pause,
): Promise<Plan> {
  const { today, memory } = destination;
  const noLabels = { category: [], tag: [] };
  const plan: Plan = {
    ...{ questions: [], waiting: true, columns: [], doubtfulColumns: [], rows: [] },
    ...{ things: 0, replaced: 0, newLabels: noLabels, inNotes: noLabels, memory: { ...memory } },
  };
  let answers = given;
  const asked = new Set<string>();
  const ask: Ask = (question) => {
    const key = `${question.topic} ${question.part}`;
    const answer = answerTo(question, answers) ?? question.answer;
    if (!asked.has(key)) plan.questions.push({ ...question, answer });
    asked.add(key);
    return answer ?? question.suggestion;
  };
  const isOpen = () => plan.questions.some((one) => (one.answer ?? one.suggestion) === undefined);

  const [own] = file.readings;
  const codePage = own && ask({ topic: 'codePage', choices: file.readings, answer: own.value });
  const tables = chooseTables(file.worksheets(codePage), ask);
  const headings = [...new Set(tables.flatMap((table) => table.headings))].join('\n');
  answers = withAnswers(memory.byHeadings[headings] ?? {}, given);
  const { roles, outcomes, only } = answers;
  if (headings && (roles || outcomes || only)) {
    plan.memory.byHeadings = { ...memory.byHeadings, [headings]: { roles, outcomes, only } };
  }
  const columns = tables.flatMap((table) => table.columns);
  const chosenRoles = new Map(Object.entries(roles ?? {}));
  for (const column of columns) column.role = chosenRoles.get(column.key) ?? column.role;
  plan.columns = columns.filter((one) => one === columns.find(({ key }) => key === one.key));
  plan.doubtfulColumns = roles ? [] : tables.flatMap(({ doubtful }) => doubtful);
  if (!isEnough(columns)) return plan;

  await pause(0.1);
  const lines = tables.flatMap(linesOf);
  const inTables = lines.filter(({ apart }) => !apart);
  const spellings = settleSpellings(inTables, today, ask);
  if (isOpen()) return plan;
  const readers = new Map(
    tables.map((table) => [table, createRowReader(table, spellings, destination)]),
  );
  const rows: Row[] = [];
  await eachInTurn(lines, stage(pause, 0.2, 0.6), (line) =>
    rows.push(...readers.get(line.table)!(line)),
  );
  decide(rows, answers, ask);

  const remarksInFile = new Map(rows.map((row) => [row, row.remark]));
  // A row that only a tap leaves out is matched too, so that the tap changes no other row.
  const offered = () =>
    rows.filter((row): row is ThingRow => !!row.thing && (row.included || !remarksInFile.get(row)));
  plan.list = await placeUndated(offered(), answers, destination, ask);
  // A browser lets any date be typed.
  if (isOpen() || (plan.list && !dayUpTo(today).safeParse(plan.list.day).success)) return plan;
  await matchExported(offered(), destination, stage(pause, 0.6, 0.7));
  await matchImported(offered(), destination, stage(pause, 0.7, 0.9));
  const matched = rows.filter((row) => row.remark !== remarksInFile.get(row));
  // Putting back a row that the file leaves out does not also say to add it a second time.
  for (const row of matched) if (remarksInFile.get(row)) row.key += ' again';
  decide(matched, answers, ask);

  const ownExport = tables.some((table) => table.ownExport);
  const { label, ...labels } = createLabelling(destination, ownExport);
  await eachInTurn(includedRows(rows), stage(pause, 0.9, 1), (row) => {
    if (!row.thing.day) return;
    label(row.thing);
    if (lengthOf(row.thing.note ?? '') <= LIMITS.itemNote) return;
    Object.assign(row, { remark: 'longNote', thing: undefined, included: false });
  });
  Object.assign(plan, { ...labels, rows, waiting: false });
  summarise(plan);
  return plan;
}
