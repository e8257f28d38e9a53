import { type Changes, type RecordKind, type RecordOf, revise } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from './app';

type Edit<K extends RecordKind> = (record: RecordOf<K>) => Changes<RecordOf<K>>;

/** Edits stored records inside a transaction, and returns those that changed. */
export async function reviseRecords<K extends RecordKind>(
  { records }: Tables,
  kind: K,
  ids: readonly string[],
  edit: Edit<K>,
  now: number,
): Promise<RecordOf<K>[]> {
  const stored = await records.get(kind, ids);
  const revised = stored.flatMap((record) => revise(record, edit(record), now) ?? []);
  await records.put(kind, revised);
  return revised;
}

/** Edits stored records. One that an edit leaves as it was is not written. */
export const editRecords = <K extends RecordKind>(
  app: App,
  kind: K,
  ids: readonly string[],
  edit: Edit<K>,
) => app.write((tables) => reviseRecords(tables, kind, ids, edit, app.clock.now()));

const mark =
  <K extends RecordKind>(deleted: boolean): Edit<K> =>
  () =>
    ({ deleted }) as Changes<RecordOf<K>>;

/** Leaves tombstones, and returns those that were not deleted already. */
export async function markDeleted<K extends RecordKind>(app: App, kind: K, ids: readonly string[]) {
  const removed = await editRecords(app, kind, ids, mark<K>(true));
  const gone = new Set(removed.map(({ id }) => id));
  app.notices.dismiss((notice) => notice.kind === 'logged' && gone.has(notice.itemId));
  return removed;
}

/** Deletes records, and returns a function that brings the same ones back, if there were any. */
export async function deleteRecords<K extends RecordKind>(
  app: App,
  kind: K,
  ids: readonly string[],
) {
  const removed = (await markDeleted(app, kind, ids)).map(({ id }) => id);
  return removed.length ? () => editRecords(app, kind, removed, mark<K>(false)) : null;
}
