import { applyDraft, type Author, type Draft, newEntry } from '@/domain/journal/draft';
import type { App } from '../app';

export const authorOf = ({ authorId, clock, newId }: App): Author => ({
  authorId,
  now: clock.now(),
  newId,
});

/**
 * Stores a draft, and any text that continues it, in one transaction. The live state is not refreshed,
 * since this runs while the user types.
 */
export function storeDraft(app: App, draft: Draft, continuations: readonly string[]) {
  return app.store.write(async ({ records }) => {
    const author = authorOf(app);
    const [stored] = await records.get('journal', [draft.id]);
    const { entry, otherVersion } = applyDraft(draft, stored, author);
    const sequels = continuations
      .filter((text) => text.trim() !== '')
      .map((text, index) => ({
        ...newEntry(app.newId(), { day: draft.words.day, mood: null, text }, author),
        createdAt: author.now + index + 1,
      }));
    const written = [entry, otherVersion, ...sequels].flatMap((record) => record ?? []);
    await records.put('journal', written);
    return {
      entry: entry ?? stored,
      wrote: written.length > 0,
      keptOtherVersion: otherVersion !== null,
      lastSequelId: sequels.at(-1)?.id,
    };
  });
}
