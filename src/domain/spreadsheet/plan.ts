import { addDays, type Day } from '../days';
import { dayUpTo } from '../forms';
import { LIMITS } from '../limits';
import { lengthOf } from '../text';
import { isEnough } from './columns';
import { readEntries } from './entries';
import { createFingerprint } from './ids';
import { createLabelling } from './labels';
import type { Answers, Destination, Entry, Plan, Reason } from './plan.types';
import { checkLimit, eachInTurn, type Pause, refuseSheet, type Sheet, stage } from './sheet';
import { settleSpellings } from './spellings';
import { chooseSheets, openTable } from './table';

const IDS_AT_ONCE = 2000;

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
  newLabels: { category: [], tag: [] },
  inNotes: { category: [], tag: [] },
});

/** Gives the rows with no date the day that the user chose, if any. */
async function placeUndated(plan: Plan, entries: readonly Entry[], today: Day, pause: Pause) {
  const yesterday = addDays(today, -1);
  const earliest = entries.reduce(
    (first, { day }) => (day && day < first ? day : first),
    yesterday,
  );
  const anyDated = entries.some(({ dated }) => dated);
  // A starting count keeps no names, and a list with no dates would be left with nothing else.
  const suggested = !anyDated && entries.some(({ name }) => name) ? 'day' : 'startingCount';
  const { undated = suggested, undatedDay = earliest } = plan.answers;
  const fingerprint = createFingerprint();
  let above = undatedDay;
  await eachInTurn(entries, pause, (entry) => {
    if (entry.day) return void (above = entry.day);
    fingerprint.add(entry.id);
    if (undated !== 'startingCount') entry.day = undated === 'day' ? undatedDay : above;
  });
  plan.undated = { things: 0, choice: undated, day: undatedDay, anyDated };
  plan.startingCountId = `import-${fingerprint.read()}`;
}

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
  sheets: readonly Sheet[],
  answers: Answers,
  destination: Destination,
  pause: Pause,
): Promise<Plan> {
  const { today } = destination;
  const { question, sheet, chosen } = chooseSheets(sheets, answers.sheet);
  const plan = emptyPlan({ ...answers, sheet }, today);
  plan.questions.sheet = question;
  if (chosen.length === 0) return plan;

  const table = openTable(chosen, answers.fields);
  if (table.columns.length === 0 && !question) refuseSheet({ code: 'onlyHeadings' });
  plan.columns = table.columns;
  plan.unsureOfColumns = table.unsure && !answers.fields;
  if (!isEnough(table.columns)) return plan;

  const { questions, spellings } = await settleSpellings(
    table,
    answers,
    today,
    stage(pause, 0, 0.2),
  );
  Object.assign(plan.questions, questions);
  if (!spellings) return plan;

  const read = await readEntries(table, spellings, { ...answers, today }, stage(pause, 0.2, 0.6));
  Object.assign(plan, { waiting: false, bareDates: read.bareDates });
  plan.leftOut = table.leftOut.concat(read.leftOut);
  await placeUndated(plan, read.entries, today, stage(pause, 0.6, 0.6));

  const counted = await destination.hasStartingCount(plan.startingCountId);
  const labelling = createLabelling(destination, table.ownExport);
  let lastLeftOut: Entry['source'] | undefined;
  function leaveOut({ source }: Entry, reason: Reason) {
    // The parts of a split row are one row to the user.
    if (source !== lastLeftOut) plan.leftOut.push({ ...source, reason });
    lastLeftOut = source;
  }
  for (let at = 0; at < read.entries.length; at += IDS_AT_ONCE) {
    const batch = read.entries.slice(at, at + IDS_AT_ONCE);
    const present = await destination.findItems(batch.map(({ id }) => id));
    await eachInTurn(
      batch,
      () => pause(0.6 + (0.4 * at) / read.entries.length),
      (entry) => {
        const presence = present.get(entry.id) ?? (counted && !entry.dated && 'alreadyHere');
        if (presence) return leaveOut(entry, presence);
        if (entry.day) labelling.label(entry);
        const fits = !entry.day || lengthOf(entry.note ?? '') <= LIMITS.itemNote;
        return fits ? add(plan, entry) : leaveOut(entry, 'longNote');
      },
    );
  }
  if (plan.undated.choice === 'startingCount') {
    checkLimit('startingCount', plan.undated.things);
  }
  // A browser lets any date be typed. The rest stands, so that the question stays in view.
  const dayRefused = plan.undated.things > 0 && !dayUpTo(today).safeParse(plan.undated.day).success;
  if (dayRefused) return { ...plan, waiting: true, entries: [], things: 0 };
  return { ...plan, newLabels: labelling.newLabels, inNotes: labelling.inNotes };
}
