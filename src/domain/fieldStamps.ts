import { isSame } from './merge/order';

/** What every record has. */
export interface Tracked {
  id: string;
  updatedAt: number;
  deleted: boolean;
  changedAt?: Record<string, number>;
}

/** In `changedAt`, stands for every field that is not listed. */
export const OTHER_FIELDS = '*';

/** Fields that mean something only beside another, and so change and merge with it. */
const GOES_WITH = new Map([
  ['removedAt', 'day'],
  ['endDay', 'startDay'],
  ['closedDay', 'closedAt'],
  ['duplicate', 'closedAt'],
  ['resumes', 'closedAt'],
  ['overflow', 'text'],
  ['textSeen', 'text'],
]);
const NOT_CONTENT = ['id', 'updatedAt', 'changedAt', OTHER_FIELDS];

const groupOf = (field: string) => GOES_WITH.get(field) ?? field;

/** The fields of both versions, in groups. A group is named by its first field. */
export function fieldGroups(a: Tracked, b: Tracked): [string, ...string[]][] {
  // An optional field that was cleared is known by its stamp alone.
  const named = { ...a, ...b, ...a.changedAt, ...b.changedAt };
  const fields = Object.keys(named).filter((field) => !NOT_CONTENT.includes(field));
  return [...new Set(fields.map(groupOf))].map((name) => [
    name,
    ...fields.filter((field) => GOES_WITH.get(field) === name),
  ]);
}

export const pick = (record: object, fields: readonly string[]) =>
  Object.fromEntries(fields.map((field) => [field, record[field as keyof object] as unknown]));

/**
 * When a group of fields last changed. Every write says whether the record is deleted, so an edit
 * that is later than a delete brings the record back.
 */
export function stampOf({ changedAt, updatedAt }: Tracked, group: string): number {
  if (!changedAt || group === 'deleted') return updatedAt;
  return changedAt[group] ?? changedAt[OTHER_FIELDS] ?? updatedAt;
}

/** The `changedAt` of `edited`, or null when it does not differ from `record`. */
export function restamped(record: Tracked, edited: Tracked) {
  const changed = fieldGroups(record, edited)
    .filter(
      (fields) => !fields.every((field) => isSame(record[field as 'id'], edited[field as 'id'])),
    )
    .map(([group]) => group);
  if (changed.length === 0) return null;
  const stamps: Record<string, number> = { [OTHER_FIELDS]: record.updatedAt, ...record.changedAt };
  for (const group of changed) if (group !== 'deleted') stamps[group] = edited.updatedAt;
  return stamps;
}
