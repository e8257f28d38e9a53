import type { RecordKind, RecordOf } from '@/domain/records';
import type { Tables } from '@/services/types/store';

/**
 * Merges valid records from elsewhere into the database, inside the caller's transaction, and
 * returns how many changed anything. Sync and restore share this one rule.
 */
export async function mergeIncoming<K extends RecordKind>(
  { records }: Tables,
  kind: K,
  incoming: readonly RecordOf<K>[],
  source: 'sync' | 'backup',
): Promise<number> {
  const stored = await records.get(
    kind,
    incoming.map(({ id }) => id),
  );
  const stamps = new Map(stored.map(({ id, updatedAt }) => [id, updatedAt]));
  const newer = incoming.filter(({ id, updatedAt }) => updatedAt > (stamps.get(id) ?? -1));
  await records.put(kind, newer, source === 'sync' ? 'sent' : 'unsent');
  return newer.length;
}
