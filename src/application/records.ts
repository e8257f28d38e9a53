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

/** Leaves tombstones, and returns a function that brings the same records back, if there were any. */
export async function deleteRecords<K extends RecordKind>(
  app: App,
  kind: K,
  ids: readonly string[],
) {
  const mark = (deleted: boolean) => () => ({ deleted }) as Changes<RecordOf<K>>;
  const removed = (await editRecords(app, kind, ids, mark(true))).map(({ id }) => id);
  app.notices.dismiss((notice) => notice.kind === 'logged' && removed.includes(notice.itemId));
  return removed.length ? () => editRecords(app, kind, removed, mark(false)) : null;
}
