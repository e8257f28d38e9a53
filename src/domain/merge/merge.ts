import type { RecordKind, RecordOf } from '../records';
import { mergeEntries } from './journal';
import { isSame, newerOf } from './order';
import { mergeRuns } from './run';

export interface Merged<R> {
  record: R;
  /** New records that hold what the merge would otherwise have lost. */
  rescued: R[];
}

type Rule<R> = (a: R, b: R) => Merged<R>;

const laterWins = <R extends RecordOf<RecordKind>>(a: R, b: R) => ({
  record: newerOf(a, b),
  rescued: [],
});

const RULES: { [K in RecordKind]: Rule<RecordOf<K>> } = {
  category: laterWins,
  tag: laterWins,
  goal: laterWins,
  startingCount: laterWins,
  keep: laterWins,
  item: laterWins,
  run: (a, b) => ({ record: mergeRuns(a, b), rescued: [] }),
  journal: mergeEntries,
};

/**
 * Merges two versions of one record. Order and repeats never change `record`. Nor does grouping,
 * except that for a journal entry deleted and brought back it can decide which text is the rescued
 * one; those results merge to one in turn.
 */
export const mergeRecords = <K extends RecordKind>(
  kind: K,
  a: RecordOf<K>,
  b: RecordOf<K>,
): Merged<RecordOf<K>> => (isSame(a, b) ? { record: a, rescued: [] } : RULES[kind](a, b));
