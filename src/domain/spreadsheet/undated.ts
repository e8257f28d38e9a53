import type { Day } from '../days';
import { createFingerprint } from './ids';
import type { Answers, Entry, Plan } from './plan.types';
import { eachInTurn, type Pause } from './worksheet';

function suggestChoice(entries: readonly Entry[]): Plan['undated']['choice'] {
  const dated = entries.filter(({ day }) => day);
  // A starting count keeps no names, and any one day would be made up. Only the user can say.
  if (dated.length === 0) return entries.some(({ name }) => name) ? undefined : 'startingCount';
  const rows = new Set(dated.map(({ source }) => source));
  const eachDayOnce = new Set(dated.map(({ day }) => day)).size === rows.size;
  return entries[0]?.day && eachDayOnce ? 'rowAbove' : 'startingCount';
}

/** Gives the rows with no date the day that the user chose, if any. */
export async function placeUndated(
  entries: readonly Entry[],
  answers: Answers,
  today: Day,
  pause: Pause,
) {
  const choice = answers.undated ?? suggestChoice(entries);
  const earliest = entries.reduce((first, { day }) => (day && day < first ? day : first), today);
  const day =
    (choice !== 'rowAbove' ? answers.undatedDay : undefined) ?? (choice === 'day' ? '' : earliest);
  const anyDated = entries.some(({ dated }) => dated);
  const fingerprint = createFingerprint();
  let above = day;
  await eachInTurn(entries, pause, (entry) => {
    if (entry.day) return void (above = entry.day);
    fingerprint.add(entry.id);
    if (choice === 'day') entry.day = day || null;
    if (choice === 'rowAbove') entry.day = above;
  });
  return {
    undated: { things: 0, choice, day, anyDated },
    startingCountId: `import-${fingerprint.read()}`,
  };
}
