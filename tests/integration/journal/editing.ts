import { mergeIncoming } from '@/application/sync/incoming';
import { openJournal } from '@/application/journal/journal';
import { earlierVersions } from '@/application/journal/versions';
import { keptSince } from '@/domain/recentlyDeleted';
import { revise } from '@/domain/records';
import { settle } from '../../support/fakeDevice';
import { addEntries } from '../../support/journalEntries';
import { nodeSql } from '../../support/nodeSql';
import { openTestApp } from '../../support/testApp';

export const LONG = `${'First part. '.repeat(400)}\n\n${'Second part. '.repeat(100)}`;

/** An open editor: on a stored entry with these fields, or else on a new one. */
export async function openEditor(fields = undefined) {
  const app = await openTestApp();
  const journal = openJournal(app);
  const [entry] = fields ? await addEntries(app, [fields]) : [];
  const editor = entry ? await journal.open(entry.id) : journal.begin();
  const leave = editor.attach();
  await settle();
  return { app, journal, entry, editor, leave, shown: editor.state.getState };
}

export const live = (app) =>
  app.sql.database.prepare('SELECT * FROM journal WHERE deleted = 0 ORDER BY seq').all();
export const texts = (app) => live(app).map(({ text }) => text);
export const stored = async (app, id) =>
  (await app.store.read(({ records }) => records.get('journal', [id])))[0];

/** The next run of an app that was killed this instant. Its open transaction is lost. */
export async function afterKill(app, drafts = app.stash.get('journal-drafts')) {
  if (app.sql.database.inTransaction) app.sql.database.exec('ROLLBACK');
  const next = await openTestApp({
    sql: nodeSql(app.sql.database.serialize()),
    now: app.clock.now(),
  });
  next.stash.set('journal-drafts', drafts);
  const journal = openJournal(next);
  await settle();
  return { next, journal };
}

export async function changeElsewhere(app, id, changes) {
  const entry = await stored(app, id);
  const updatedAt = entry.updatedAt + 1;
  const theirs = revise(entry, changes, updatedAt);
  if ('text' in changes) theirs.textSeen = { ...entry.textSeen, other: updatedAt };
  await app.write((tables) => mergeIncoming(tables, 'journal', [theirs], 'sync'));
  await settle();
}

export const versionsOf = (app, { id, state }) =>
  app.store.read((tables) =>
    earlierVersions(tables, id, state.getState().content, app.clock.now()),
  );

/** Edits, and waits until the editor shows it as saved. */
export async function save(app, editor, changes) {
  editor.edit(changes);
  await app.clock.advance(700);
}

/** Holds Backspace down until the text has this length. */
export async function holdBackspace(app, editor, length = 0) {
  for (let { text } = editor.state.getState().content; text.length > length;) {
    editor.edit({ text: (text = text.slice(0, -1)) });
    await app.clock.advance(60);
  }
}

export const deletedEntries = (app) =>
  app.store.read(({ journal }) => journal.deleted(keptSince(app.clock.now()), 50));

export const newestNotice = (app) => app.notices.state.getState().notices.at(-1);
