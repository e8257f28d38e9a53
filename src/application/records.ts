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

/** Writes a record that has a fixed id, over any that is stored. */
export async function upsert<K extends RecordKind>(
  { records }: Tables,
  kind: K,
  id: string,
  fields: Omit<RecordOf<K>, 'id' | 'updatedAt'>,
  now: number,
) {
  const [stored] = await records.get(kind, [id]);
  const record = stored
    ? revise(stored, fields as Changes<RecordOf<K>>, now)
    : ({ id, updatedAt: now, ...fields } as RecordOf<K>);
  if (record) await records.put(kind, [record]);
}

/** Leaves tombstones, and returns those that were not deleted already. */
export const deleteRecords = <K extends RecordKind>(app: App, kind: K, ids: readonly string[]) =>
  editRecords(app, kind, ids, () => ({ deleted: true }) as Changes<RecordOf<K>>);
