import { fieldGroups, OTHER_FIELDS, pick, stampOf, type Tracked } from '../fieldStamps';
import { higher } from './order';

/** Each field follows its later change, so edits to different fields are both kept. */
export function mergeFields<R extends Tracked>(a: R, b: R): R {
  const latest = (group: string) => Math.max(stampOf(a, group), stampOf(b, group));
  const changedAt: Record<string, number> = { [OTHER_FIELDS]: latest(OTHER_FIELDS) };
  const merged = { ...a, updatedAt: Math.max(a.updatedAt, b.updatedAt) };
  for (const fields of fieldGroups(a, b)) {
    const [group] = fields;
    const side = (record: R) => ({ values: pick(record, fields), at: stampOf(record, group) });
    const { values, at } = higher(side(a), side(b), (one) => [one.at]);
    Object.assign(merged, values);
    if (group !== 'deleted' && at > latest(OTHER_FIELDS)) changedAt[group] = at;
  }
  return a.changedAt || b.changedAt ? { ...merged, changedAt } : merged;
}
