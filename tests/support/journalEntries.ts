import { authorOf } from '@/application/journal/storeDraft';
import { blankOn } from '@/domain/journal/content';
import { newEntry } from '@/domain/journal/draft';

/** Stores entries with these fields. Each is today's, with no mood, unless it says otherwise. */
export async function addEntries(app, fieldsList) {
  const { today } = app.liveState.getState();
  const author = authorOf(app);
  const entries = fieldsList.map((fields) => ({
    ...newEntry(app.newId(), blankOn(today), author),
    ...fields,
  }));
  await app.write(({ records }) => records.put('journal', entries));
  return entries;
}
