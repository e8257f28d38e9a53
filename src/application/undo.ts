import { revise, type RecordKind, type RecordOf } from '@/domain/records';
import { isBlankTombstone, removal, reversal } from '@/domain/reversal';
import type { Tables } from '@/services/types/store';
import type { App } from './app';

/** Puts back every record that an action changed. A second call changes nothing. */
export type Undo = () => Promise<void>;

type AnyRecord = RecordOf<RecordKind>;
/** By id, each record as an action found it (if it was there) and as it left it. */
type Edits = Map<string, { before: AnyRecord | undefined; after: AnyRecord }>;

/** The ids of those that have been deleted for good since the action, and must not come back. */
async function erasedSince(
  { journal }: Tables,
  kind: RecordKind,
  stored: AnyRecord[],
  edits: Edits,
) {
  const blank = stored.filter((record) => isBlankTombstone(kind, record)).map(({ id }) => id);
  const restorable =
    kind === 'journal'
      ? (await journal.deletedAmong(blank)).map(({ id }) => id)
      : blank.filter((id) => isBlankTombstone<RecordKind>(kind, edits.get(id)!.after));
  return new Set(blank.filter((id) => !restorable.includes(id)));
}

async function putBack(tables: Tables, kind: RecordKind, edits: Edits, now: number) {
  const stored = await tables.records.get(kind, [...edits.keys()]);
  const erased = await erasedSince(tables, kind, stored, edits);
  const reverted = stored.flatMap((current) => {
    const { before, after } = edits.get(current.id)!;
    if (erased.has(current.id)) return [];
    const changes = before ? reversal(kind, [before, after, current], now) : removal(kind, current);
    return revise(current, changes, now) ?? [];
  });
  await tables.records.put(kind, reverted);
}

/** Runs an action on an app that notes each record written. `undo` is null when none was. */
export async function withUndo<T>(app: App, action: (app: App) => Promise<T>) {
  const byKind = new Map<RecordKind, Edits>();
  const noting = ({ records, ...tables }: Tables): Tables => ({
    ...tables,
    records: {
      ...records,
      async put(kind, written, ...how) {
        const found = await records.get(
          kind,
          written.map(({ id }) => id),
        );
        const stored = new Map(found.map((record) => [record.id, record]));
        const edits: Edits = byKind.get(kind) ?? new Map();
        for (const after of written) {
          edits.set(after.id, { before: stored.get(after.id), ...edits.get(after.id), after });
        }
        if (edits.size > 0) byKind.set(kind, edits);
        await records.put(kind, written, ...how);
      },
    },
  });
  const undo: Undo = async () => {
    await app.write(async (tables) => {
      for (const [kind, edits] of byKind) await putBack(tables, kind, edits, app.clock.now());
    });
    byKind.clear();
  };
  const result = await action({ ...app, write: (job) => app.write((all) => job(noting(all))) });
  return { result, undo: byKind.size > 0 ? undo : null };
}
