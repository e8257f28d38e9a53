import type { Day } from '../days';
import { dayUpTo } from '../forms';
import { LIMITS } from '../limits';
import { lengthOf } from '../text';
import { isEnough } from './columns';
import { readEntries } from './entries';
import { createLabelling } from './labels';
import type { Answers, Destination, Entry, Plan } from './plan.types';
import { findRepeats } from './repeats';
import {
  checkLimit,
  eachInTurn,
  type Pause,
  refuseSpreadsheet,
  type Worksheet,
  stage,
} from './worksheet';
import { settleSpellings } from './spellings';
import { chooseWorksheets, openTable } from './table';
import { placeUndated } from './undated';

const emptyPlan = (answers: Answers, today: Day): Plan => ({
  answers,
  questions: { outcomes: [] },
  waiting: true,
  columns: [],
  unsureOfColumns: false,
  entries: [],
  leftOut: [],
  things: 0,
  span: null,
  undated: { things: 0, choice: 'startingCount', day: today, anyDated: false },
  startingCountId: '',
  bareDates: 0,
  equalRows: 0,
  editedRows: 0,
  newLabels: { category: [], tag: [] },
  inNotes: { category: [], tag: [] },
});

function add(plan: Plan, entry: Entry) {
  const { day, quantity } = entry;
  plan.entries.push(entry);
  plan.things += quantity;
  if (!entry.dated) plan.undated.things += quantity;
  if (!day) return;
  const [first, last] = plan.span ?? [day, day];
  plan.span = [day < first ? day : first, day > last ? day : last];
}

/** Works out what importing would do. It writes nothing. */
export async function planImport(
  worksheets: readonly Worksheet[],
  answers: Answers,
  destination: Destination,
  pause: Pause,
): Promise<Plan> {
  const { today } = destination;
  const { question, worksheet, chosen } = chooseWorksheets(worksheets, answers.worksheet);
  const plan = emptyPlan({ ...answers, worksheet }, today);
  plan.questions.worksheet = question;
  if (chosen.length === 0) return plan;

  const table = openTable(chosen, answers.fields);
  if (table.columns.length === 0 && !question) refuseSpreadsheet({ code: 'onlyHeadings' });
  plan.columns = table.columns;
  plan.unsureOfColumns = table.unsure && !answers.fields;
  if (!isEnough(table.columns)) return plan;

  const { questions, spellings } = await settleSpellings(table, answers, stage(pause, 0, 0.2));
  Object.assign(plan.questions, questions);
  if (!spellings) return plan;

  const read = await readEntries(table, spellings, { ...answers, today }, stage(pause, 0.2, 0.6));
  Object.assign(plan, { waiting: false, bareDates: read.bareDates });
  plan.leftOut = table.leftOut.concat(read.leftOut);
  Object.assign(plan, await placeUndated(read.entries, answers, today, stage(pause, 0.6, 0.6)));

  const { startingCountId } = plan;
  const { reasons, ...repeats } = await findRepeats(
    read.entries,
    { ...answers, startingCountId },
    destination,
    stage(pause, 0.6, 0.9),
  );
  Object.assign(plan, repeats);
  const labelling = createLabelling(destination, table.ownExport);
  let lastLeftOut: Entry['source'] | undefined;
  await eachInTurn(read.entries, stage(pause, 0.9, 1), (entry) => {
    if (entry.day && !reasons.has(entry)) labelling.label(entry);
    const tooLong = entry.day && lengthOf(entry.note ?? '') > LIMITS.itemNote;
    const reason = reasons.get(entry) ?? (tooLong && 'longNote');
    if (!reason) return add(plan, entry);
    // The parts of a split row are one row to the user.
    if (entry.source !== lastLeftOut) plan.leftOut.push({ ...entry.source, reason });
    lastLeftOut = entry.source;
  });

  const { things, choice, day } = plan.undated;
  if (choice === 'startingCount') checkLimit('startingCount', things);
  // The rest stands, so that the question stays in view. A browser lets any date be typed.
  const unplaced = things > 0 && !(choice && dayUpTo(today).safeParse(day).success);
  if (unplaced) return { ...plan, waiting: true, entries: [], things: 0 };
  return { ...plan, newLabels: labelling.newLabels, inNotes: labelling.inNotes };
}
