import { uniteResumes } from '../challenges/gameCalendar';
import { uniteTicks } from '../challenges/season';
import { erasure, isErased } from '../items';
import type { RecordKind, RecordOf } from '../records';
import { mergeFields } from './fields';
import { mergeImported } from './imports';
import { mergeEntries } from './journal';
import { isSame, newerOf } from './order';

export interface Merged<R> {
  record: R;
  /** New records that hold what the merge would otherwise have lost. */
  rescued: R[];
}

type Rule<R> = (a: R, b: R) => Merged<R>;

const alone = <R>(record: R): Merged<R> => ({ record, rescued: [] });

/** An erased item has no fields to give, and must take on no words. */
const mergeItems = (a: RecordOf<'item'>, b: RecordOf<'item'>) =>
  isErased(a) || isErased(b) ? newerOf(a, b) : mergeFields(a, b);

/** The kinds that need more than a merge by field. */
const RULES: { [K in RecordKind]?: Rule<RecordOf<K>> } = {
  item: (a, b) => alone(mergeImported(a, b, mergeItems, erasure)),
  startingCount: (a, b) => alone(mergeImported(a, b, mergeFields, () => ({ deleted: true }))),
  run: (a, b) =>
    alone({
      ...mergeFields(a, b),
      ...uniteTicks(a, b),
      resumes: uniteResumes(a.resumes, b.resumes),
    }),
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
): Merged<RecordOf<K>> =>
  isSame(a, b) ? alone(a) : (RULES[kind]?.(a, b) ?? alone(mergeFields(a, b)));
