import { PERSONAL_FIELDS, shownValue, TEXT_FIELDS, type ItemField } from '@/domain/itemFields';
import { wholeText } from '@/domain/journal/content';
import type { RecordKind, RecordOf } from '@/domain/records';
import { foldForSearch } from '@/domain/text';
import type { Origin } from '../types/store';

/** `plain` is stored as it is, `flag` as 0 or 1, and `json` as text. */
type Encoding = 'plain' | 'flag' | 'json';

export interface Layout<R> {
  table: string;
  /** Any other field, optional or from a newer release, is stored in the JSON column `extra`. */
  columns: { [Field in keyof R]: Encoding };
  /** Fills the table's `search` column. */
  search?(record: R): string;
  /** SQL for columns that are set when a row is first stored, given the SQL for each field. */
  setOnce?(valueOf: (field: keyof R) => string, origin: Origin): Record<string, string>;
}

const LAST_LOGGED_AT = '(SELECT max(loggedAt) FROM items WHERE deleted = 0)';
const LAST_CREATED_AT = `(SELECT createdAt FROM items WHERE deleted = 0 AND loggedAt = ${LAST_LOGGED_AT} ORDER BY seq DESC LIMIT 1)`;

/**
 * An item logged here follows all others, whatever the clock says. One from elsewhere does so too
 * if it is newer than the last of them, and otherwise takes the place of its own time.
 */
function loggedAt(createdAt: string, origin: Origin) {
  const last = `max(${createdAt}, ifnull(${LAST_LOGGED_AT} + 1, 0))`;
  if (origin === 'here') return last;
  return `iif(${createdAt} <= ${LAST_CREATED_AT}, ${createdAt}, ${last})`;
}

const tracked = { id: 'plain', updatedAt: 'plain', deleted: 'flag' } as const;

export const LAYOUTS: { [K in RecordKind]: Layout<RecordOf<K>> } = {
  item: {
    table: 'items',
    columns: {
      ...tracked,
      name: 'plain',
      quantity: 'plain',
      categoryId: 'plain',
      outcome: 'plain',
      tagIds: 'json',
      note: 'plain',
      removedAt: 'plain',
      day: 'plain',
      challengeRunId: 'plain',
      beforePhoto: 'plain',
      afterPhoto: 'plain',
      createdAt: 'plain',
    },
    search: (item) =>
      foldForSearch(
        TEXT_FIELDS.map((field) => shownValue(item, field))
          .filter(Boolean)
          .join('\n'),
      ),
    setOnce: (valueOf, origin) => ({ loggedAt: loggedAt(valueOf('createdAt'), origin) }),
  },
  category: {
    table: 'categories',
    columns: { ...tracked, name: 'plain', color: 'plain', sortOrder: 'plain' },
  },
  tag: { table: 'tags', columns: { ...tracked, name: 'plain', color: 'plain' } },
  run: {
    table: 'runs',
    columns: {
      ...tracked,
      type: 'plain',
      eventId: 'plain',
      categoryId: 'plain',
      categoryName: 'plain',
      target: 'plain',
      startedAt: 'plain',
      startDay: 'plain',
      endsAt: 'plain',
      endDay: 'plain',
      completedDays: 'json',
      tickedAt: 'json',
      resumes: 'json',
      closedAt: 'plain',
      closedDay: 'plain',
      duplicate: 'flag',
    },
  },
  journal: {
    table: 'journal',
    columns: {
      ...tracked,
      day: 'plain',
      text: 'plain',
      mood: 'plain',
      createdAt: 'plain',
      textSeen: 'json',
      otherVersionOf: 'plain',
    },
    search: (entry) => foldForSearch(wholeText(entry)),
  },
  keep: {
    table: 'keeps',
    columns: { ...tracked, label: 'plain', answers: 'json', decidedAt: 'plain' },
  },
  startingCount: {
    table: 'starting_counts',
    columns: { ...tracked, count: 'plain', day: 'plain' },
  },
  goal: {
    table: 'goals',
    columns: { ...tracked, target: 'plain', startDay: 'plain', endDay: 'plain' },
  },
};

/** SQL for an item's field, whether or not it has a column. */
export const itemValue = (field: ItemField) =>
  field in LAYOUTS.item.columns ? field : `extra ->> '${field}'`;

/** SQL for whether an item holds anything that sets it apart. */
export const IS_PERSONAL = `coalesce(${PERSONAL_FIELDS.map(itemValue).join()}) IS NOT NULL`;
