import { contentOf, type EntryContent, sameContent } from '@/domain/journal/content';
import type { Draft } from '@/domain/journal/draft';
import { without } from '@/domain/journal/photos';
import { holdsAll, isLargeCut, worthShowing } from '@/domain/journal/versions';
import { keptSince } from '@/domain/recentlyDeleted';
import type { JournalEntry } from '@/domain/records';
import type { Tables } from '@/services/types/store';
import type { App } from '../app';
import { erasableBefore } from '../expiry';

/** Where a save falls in a visit to the editor. */
export interface Visit {
  /** The text after the last key that added something. An emptied entry comes back with it. */
  written: string;
  /** The stored entry is as the visit found it. */
  untouched: boolean;
  /** The stored entry was left alone for long enough to be shown as saved. */
  paused: boolean;
}

export const startVisit = (
  { content, base }: Draft,
  written = content.text || base.text,
): Visit => ({
  written,
  untouched: true,
  paused: true,
});

/**
 * Keeps an entry as it stands before a save that would lose something. While a key is held down,
 * each save loses a little, so the version from before the first of them stands for them all.
 */
export async function keepVersion(
  { journal }: Tables,
  id: string,
  [before, after]: [EntryContent, EntryContent],
  { untouched, paused }: Visit,
  now: number,
) {
  if (!untouched && holdsAll(after, before)) return;
  const [latest] = await journal.versions(id, keptSince(now), 1);
  const atStake = { ...before, photos: without(before.photos, after.photos) };
  const alreadyKept = latest && holdsAll(latest, atStake);
  const whole = untouched || (isLargeCut(before, after) && (paused || !alreadyKept));
  if (!whole && alreadyKept) return;
  if (
    latest &&
    (sameContent(latest, before) || (latest.reason === 'cut' && !isLargeCut(latest, before)))
  ) {
    await journal.dropVersion(latest.seq);
  }
  await journal.keepVersion(id, { ...before, keptAt: now, reason: whole ? 'whole' : 'cut' });
}

/** What an entry can go back to, newest first. */
export const earlierVersions = async (
  { journal }: Tables,
  id: string,
  current: EntryContent,
  now: number,
) =>
  worthShowing(await journal.versions(id, keptSince(now)), current).map((version) => ({
    ...version,
    // Another device's clock may be ahead, and a deletion may have no time yet.
    keptAt: Math.min(version.keptAt, now),
  }));

/** Keeps an entry as it stands here, before a merge from another device or a backup cuts it. */
export async function keepBeforeMerge(
  { journal, items }: Tables,
  ours: JournalEntry,
  merged: JournalEntry,
) {
  // The database itself keeps what a delete takes.
  if (ours.deleted || merged.deleted || !isLargeCut(contentOf(ours), contentOf(merged))) return;
  // As for a deletion, the days count from when it reached this device, however old the edit is.
  const keptAt = Math.max(merged.updatedAt, (await items.deletionClock()).latest);
  await journal.keepVersion(ours.id, { ...contentOf(ours), keptAt, reason: 'whole' });
}

/**
 * After a backup's entries are merged, words that a later edit here has cut become earlier versions.
 * Resolves to how many did.
 */
export async function keepBackupText(
  { journal, records }: Tables,
  entries: readonly JournalEntry[],
  now: number,
) {
  const stored = await records.get(
    'journal',
    entries.map(({ id }) => id),
  );
  const here = new Map(stored.map((entry) => [entry.id, entry]));
  let kept = 0;
  for (const entry of entries) {
    const current = here.get(entry.id);
    const content = { ...contentOf(entry), photos: current?.photos ?? [] };
    if (!current || current.deleted || !isLargeCut(content, contentOf(current))) continue;
    const versions = await journal.versions(entry.id, keptSince(now));
    if (versions.some(({ text }) => text === content.text)) continue;
    await journal.keepVersion(entry.id, { ...content, keptAt: now, reason: 'whole' });
    kept++;
  }
  return kept;
}

/** Erases the earlier versions and deleted entries whose days are over. */
export async function expireVersions(app: App) {
  const before = erasableBefore(app);
  if (before !== null) await app.writeInBackground(({ journal }) => journal.expire(before));
}
