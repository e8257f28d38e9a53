import { UPGRADED_KINDS, upgradeRecord } from '@/domain/upgrade';
import { recordQueries, selectRecords } from '../queries/records';
import type { Sql } from '../sql';

/** Gives stored records the form that the same ones get when they come from iCloud or a backup. */
export async function upgradeStoredRecords(sql: Sql) {
  const { put } = recordQueries(() => sql);
  for (const kind of UPGRADED_KINDS) {
    for (const mark of ['sent', 'unsent'] as const) {
      const stored = await selectRecords(sql, kind, 'WHERE unsent = ?', [
        Number(mark === 'unsent'),
      ]);
      await put(
        kind,
        stored.map((record) => upgradeRecord(kind, record) as typeof record),
        mark,
      );
    }
  }
}
