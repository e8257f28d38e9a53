import { isFromFuture } from '../clockSlack';
import { isErased } from '../items';
import { contentOf } from '../journal/content';
import { type Author, rewrite } from '../journal/draft';
import { type Merged, mergeRecords } from '../merge/merge';
import {
  type Changes,
  type JournalEntry,
  type RecordKind,
  type RecordOf,
  revise,
} from '../records';

/**
 * Whether a backup's record would replace an edit here only because it is stamped in the future.
 * A first category that was never edited has the stamp 0.
 */
const winsByWrongClock = (
  theirs: { updatedAt: number },
  ours: { updatedAt: number },
  now: number,
) => ours.updatedAt > 0 && theirs.updatedAt > ours.updatedAt && isFromFuture(theirs.updatedAt, now);

/** The backup's words as an entry of their own, unless the entry here has seen them. */
function unseenText(theirs: JournalEntry, ours: JournalEntry): JournalEntry[] {
  // For an entry deleted here, the restore offers to bring it back instead.
  if (ours.deleted) return [];
  const later = theirs.updatedAt + 1;
  const winner = { ...ours, updatedAt: later, textSeen: { ...ours.textSeen, restore: later } };
  return mergeRecords('journal', winner, theirs).rescued;
}

interface RestoreRules<R> {
  /** New records that save something of one that a wrong clock keeps out. */
  rescue?(theirs: R, ours: R): R[];
  /** For a kind whose deletion can leave too little here to come back from. */
  bringBack?(ours: R, theirs: R, author: Author): R | null;
}

const RULES: { [K in RecordKind]?: RestoreRules<RecordOf<K>> } = {
  item: {
    bringBack: (ours, theirs, { now }) =>
      revise(ours, isErased(ours) ? theirs : { deleted: false }, now),
  },
  journal: {
    rescue: unseenText,
    bringBack: (ours, theirs, author) => rewrite(ours, contentOf(theirs), author),
  },
};

/** A record deleted here, live again. It keeps its fields if it can, so that an edit made before the deletion survives. */
function broughtBack<K extends RecordKind>(
  kind: K,
  ours: RecordOf<K>,
  theirs: RecordOf<K>,
  author: Author,
) {
  const rules: RestoreRules<RecordOf<K>> | undefined = RULES[kind];
  if (rules?.bringBack) return rules.bringBack(ours, theirs, author);
  return revise(ours, { deleted: false } as Changes<RecordOf<K>>, author.now);
}

/** What restoring does with one record of a backup. */
export interface RecordPlan<R> {
  theirs: R;
  ours: R | undefined;
  /** It is stamped in the future, and so leaves the version here as it is. */
  keptOut: boolean;
  /** The record as the merge leaves it. */
  record: R;
  rescued: R[];
  /** What it becomes if it was deleted here and the user asks for such records back. */
  revived: R | null;
}

export function planRecord<K extends RecordKind>(
  kind: K,
  theirs: RecordOf<K>,
  ours: RecordOf<K> | undefined,
  author: Author,
): RecordPlan<RecordOf<K>> {
  const keptOut = ours !== undefined && winsByWrongClock(theirs, ours, author.now);
  const { record, rescued }: Merged<RecordOf<K>> = keptOut
    ? { record: ours, rescued: RULES[kind]?.rescue?.(theirs, ours) ?? [] }
    : mergeRecords(kind, ours ?? theirs, theirs);
  const revived =
    record.deleted && !theirs.deleted ? broughtBack(kind, record, theirs, author) : null;
  return { theirs, ours, keptOut, record, rescued, revived };
}

/** Items count as things. */
export const amountOf = (kind: RecordKind, record: RecordOf<RecordKind>) =>
  kind === 'item' ? (record as RecordOf<'item'>).quantity : 1;
