import { nameKey } from '../text';
import { createFingerprint } from './ids';
import type { Answers, Destination, Entry, Reason } from './plan.types';
import { eachInTurn, type Pause, stage } from './worksheet';

const IDS_AT_ONCE = 2000;
const DAYS_AT_ONCE = 30;

async function findPresent(
  entries: readonly Entry[],
  startingCountId: string,
  destination: Destination,
  pause: Pause,
) {
  const counted = await destination.hasStartingCount(startingCountId);
  const found = new Map<Entry, Reason>();
  for (let at = 0; at < entries.length; at += IDS_AT_ONCE) {
    const batch = entries.slice(at, at + IDS_AT_ONCE);
    const present = await destination.findItems(batch.map(({ id }) => id));
    for (const entry of batch) {
      const presence = present.get(entry.id) ?? (counted && !entry.dated && 'alreadyHere');
      if (presence) found.set(entry, presence);
    }
    await pause(at / entries.length);
  }
  return found;
}

/** New entries with the day and name of an imported item that the file no longer has. */
async function findEdited(
  entries: readonly Entry[],
  fresh: readonly Entry[],
  destination: Destination,
  pause: Pause,
) {
  const keyOf = ({ day, name }: Pick<Entry, 'day' | 'name'>) =>
    `${day} ${name ? nameKey(name) : ''}`;
  const inFile = new Set(entries.map(({ id }) => id));
  const days = [...new Set(fresh.flatMap(({ day, dated }) => (dated && day) || []))];
  const unmatched = new Set<string>();
  for (let at = 0; at < days.length; at += DAYS_AT_ONCE) {
    for (const item of await destination.importedOn(days.slice(at, at + DAYS_AT_ONCE))) {
      if (!inFile.has(item.id)) unmatched.add(keyOf(item));
    }
    await pause(at / days.length);
  }
  return unmatched.size ? fresh.filter((entry) => unmatched.has(keyOf(entry))) : [];
}

const rowsIn = (entries: readonly Entry[]) => new Set(entries.map(({ source }) => source)).size;

/**
 * Compares a file with what came in before. Only the user knows whether an equal row is another
 * thing, or a similar row the same one, so each kind has an answer that overrules the default.
 */
export async function findRepeats(
  entries: readonly Entry[],
  { addEqual, skipEdited, startingCountId }: Answers & { startingCountId: string },
  destination: Destination,
  pause: Pause,
) {
  let reasons = await findPresent(entries, startingCountId, destination, stage(pause, 0, 0.6));
  // An exported item is the same item for certain.
  const equal = [...reasons].flatMap(([entry, reason]) =>
    reason === 'alreadyHere' && !entry.exported ? entry : [],
  );
  if (addEqual && equal.length > 0) {
    // Marked with the whole file, so that another file can have the same row again.
    const file = createFingerprint();
    await eachInTurn(entries, stage(pause, 0.6, 0.6), ({ id }) => file.add(id));
    const mark = `-${file.read()}`;
    for (const entry of equal) entry.id += mark;
    if (await destination.hasStartingCount(startingCountId)) startingCountId += mark;
    reasons = await findPresent(entries, startingCountId, destination, stage(pause, 0.6, 0.8));
  }
  const fresh = entries.filter((entry) => !reasons.has(entry));
  const overruled = new Set(equal);
  const edited = await findEdited(
    entries,
    fresh.filter((entry) => !overruled.has(entry)),
    destination,
    stage(pause, 0.8, 1),
  );
  if (skipEdited) for (const entry of edited) reasons.set(entry, 'edited');
  return { reasons, startingCountId, equalRows: rowsIn(equal), editedRows: rowsIn(edited) };
}
