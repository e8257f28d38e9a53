import { describe, expect, test } from 'vitest';
import { eraseDeleted } from '@/application/deleted/recentlyDeleted';
import { restoreEntries } from '@/application/journal/commands';
import { expireVersions, keepBackupText } from '@/application/journal/versions';
import { contentOf } from '@/domain/journal/content';
import { mergePhotos } from '@/domain/journal/photos';
import { settle } from '../../support/fakeDevice';
import { createMemoryPhotoFiles } from '../../support/memoryPhotoFiles';
import { failCommits } from '../../support/nodeSql';
import {
  changeElsewhere,
  deletedEntries,
  holdBackspace,
  live,
  newestNotice,
  openEditor,
  save,
  stored,
  texts,
  versionsOf,
} from './editing';

const OLD = 'The workbench went to a neighbour who will use it.';
const MORE = `${OLD} I kept the plane and the small brass square.`;

const versionTexts = async (app, editor) => (await versionsOf(app, editor)).map(({ text }) => text);

describe('earlier versions', () => {
  test('each visit keeps the entry as it found it, and fixing slips keeps nothing', async () => {
    const { app, journal, editor, leave } = await openEditor({ text: OLD });
    for (const text of [`${OLD} I kpet`, `${OLD} I k`, `${OLD} I kept teh`, MORE]) {
      await save(app, editor, { text });
    }
    expect(await versionTexts(app, editor)).toEqual([OLD]);
    leave();
    const again = await journal.open(editor.id);
    again.attach();
    await save(app, again, { text: `${MORE}!` });
    expect(await versionTexts(app, again)).toEqual([MORE, OLD]);
    expect(await app.sql.query('SELECT seq FROM journal_versions')).toHaveLength(2);
  });

  test('a large cut keeps what it cut from, also when made a letter at a time', async () => {
    const { app, editor } = await openEditor();
    await save(app, editor, { text: MORE });
    await holdBackspace(app, editor, 4);
    await editor.flush();
    expect(await versionTexts(app, editor)).toEqual([MORE]);
  });

  test('restoring one keeps what it replaces, and doing it twice changes nothing', async () => {
    const { app, editor, shown } = await openEditor({
      text: OLD,
      mood: 2,
      day: '2027-01-02',
      photos: ['a.jpg'],
    });
    await save(app, editor, { text: `${OLD}!`, mood: 5, day: '2027-01-04', photos: ['b.jpg'] });
    const [version] = await versionsOf(app, editor);
    await editor.restore(version);
    const restored = await stored(app, editor.id);
    await editor.restore(version);
    expect(await stored(app, editor.id)).toEqual(restored);
    expect(contentOf(restored)).toEqual({
      text: OLD,
      mood: 5,
      day: '2027-01-04',
      photos: ['a.jpg', 'b.jpg'],
    });
    expect(await versionsOf(app, editor)).toMatchObject([{ text: `${OLD}!`, mood: 5 }]);
    expect(shown().interruption).toBeNull();
  });

  test('words that cannot be saved are not replaced by a version', async () => {
    const { app, entry, editor, shown } = await openEditor({ text: OLD });
    app.sql.before = failCommits;
    editor.edit({ text: MORE });
    await expect(editor.restore(contentOf(entry))).rejects.toThrow('disk is full');
    expect(shown().content.text).toBe(MORE);
  });

  test('a large cut from another device keeps a version, however late it arrives', async () => {
    const { app, entry, editor } = await openEditor({
      text: MORE,
      mood: 3,
      updatedAt: 5,
      textSeen: { pad: 5 },
    });
    await app.write(({ items }) =>
      items.setDeletionClock({ latest: app.clock.now(), behindSince: null }),
    );
    await changeElsewhere(app, entry.id, { text: `${MORE}!` });
    await changeElsewhere(app, entry.id, { text: MORE });
    expect(await versionTexts(app, editor)).toEqual([]);
    await changeElsewhere(app, entry.id, { text: '' });
    expect(await versionsOf(app, editor)).toMatchObject([{ text: MORE, mood: 3 }]);
  });

  test('an entry emptied while the clock is behind has versions with real times', async () => {
    const { app, editor } = await openEditor({ text: OLD });
    const now = app.clock.now();
    await app.write(({ items }) => items.setDeletionClock({ latest: now + 1e9, behindSince: now }));
    await save(app, editor, { text: '' });
    expect(await versionsOf(app, editor)).toMatchObject([{ text: OLD, keptAt: app.clock.now() }]);
  });

  test('a backup’s words become a version, once, when a later edit has cut them', async () => {
    const { app, entry, editor } = await openEditor({ text: OLD, mood: 3 });
    await app.write(({ records }) => records.put('journal', [{ ...entry, text: '' }]));
    await settle();
    for (let restores = 0; restores < 2; restores++)
      await app.write((tables) => keepBackupText(tables, [entry], app.clock.now()));
    expect(await app.sql.query('SELECT text FROM journal_versions')).toEqual([{ text: OLD }]);
    expect(await versionTexts(app, editor)).toEqual([OLD]);
  });
});

describe('emptying an entry', () => {
  test.each([
    ['Shorter', 'Shorter'],
    [OLD.slice(0, 13), OLD],
  ])('after “%s”, Undo brings back what was last added to', async (text, written) => {
    const { app, editor, shown, leave } = await openEditor({ text: OLD });
    await save(app, editor, { text });
    await save(app, editor, { day: '2027-01-03' });
    editor.edit({ text: '' });
    leave();
    await settle();
    expect([live(app), shown().emptied]).toEqual([[], true]);
    await newestNotice(app).undo();
    const once = live(app);
    await newestNotice(app).undo();
    expect(once).toMatchObject([{ text: written, day: '2027-01-03' }]);
    expect(live(app)).toEqual(once);
  });

  test('with Backspace held down, Recently deleted has all of it', async () => {
    const { app, editor } = await openEditor();
    await save(app, editor, { text: MORE });
    await holdBackspace(app, editor);
    await editor.flush();
    expect(await deletedEntries(app)).toMatchObject([{ id: editor.id, text: MORE }]);
  });

  test('cleared text comes back beside its mood, also in an editor opened since', async () => {
    const { app, journal, editor, leave } = await openEditor({ text: OLD, mood: 3 });
    editor.edit({ text: '' });
    leave();
    await settle();
    const again = await journal.open(editor.id);
    again.attach();
    await newestNotice(app).undo();
    await settle();
    expect(again.state.getState()).toMatchObject({
      content: { text: OLD, mood: 3 },
      interruption: null,
    });
  });
});

describe('recently deleted', () => {
  const pictured = { text: OLD, mood: 2, photos: ['b.jpg', 'a.jpg'] };

  test('the tombstone has no words or photos, and a restore brings back all', async () => {
    const { app, entry, editor } = await openEditor(pictured);
    await editor.remove();
    expect(contentOf(await stored(app, entry.id))).toMatchObject({
      text: '',
      mood: null,
      photos: [],
    });
    expect(await deletedEntries(app)).toMatchObject([{ id: entry.id, ...pictured }]);
    expect([await restoreEntries(app, [entry.id]), await restoreEntries(app, [entry.id])]).toEqual([
      1, 0,
    ]);
    expect(await stored(app, entry.id)).toMatchObject({ ...pictured, textSeen: entry.textSeen });
    expect(await deletedEntries(app)).toEqual([]);
  });

  test('photos that Undo brings back outlast a merge with the delete', async () => {
    const { app, entry, editor } = await openEditor(pictured);
    const undo = await editor.remove();
    const tombstone = await stored(app, entry.id);
    await undo();
    expect(mergePhotos(tombstone, await stored(app, entry.id)).photos).toEqual(pictured.photos);
  });

  test('a late Undo makes no empty entry of one that was written and deleted again', async () => {
    const { app, journal, entry, editor, leave } = await openEditor({ text: OLD });
    const undo = await editor.remove();
    leave();
    const again = await journal.open(entry.id, {});
    await save(app, again, { text: 'Anew' });
    await again.remove();
    await undo();
    expect([live(app), await deletedEntries(app)]).toMatchObject([[], [{ text: 'Anew' }]]);
  });

  test('a delete made on another device is kept here too', async () => {
    const { app, entry } = await openEditor({ text: OLD });
    await changeElsewhere(app, entry.id, { deleted: true, text: '' });
    expect(await deletedEntries(app)).toMatchObject([{ text: OLD }]);
  });

  test('deleting for good erases its words, versions and photos at once', async () => {
    const { app, entry, editor } = await openEditor(pictured);
    const files = createMemoryPhotoFiles();
    for (const name of [...pictured.photos, 'other.jpg']) await files.write(name, Uint8Array.of(1));
    await save(app, editor, { text: 'Shorter', photos: ['a.jpg'] });
    await eraseDeleted(app, files, [{ entry }]);
    expect(await versionTexts(app, editor)).toEqual([OLD]);
    const undo = await editor.remove();
    await eraseDeleted(app, files, [{ entry }]);
    await undo();
    expect([texts(app), await app.sql.query('SELECT 1 FROM journal_versions')]).toEqual([[], []]);
    expect(await files.list()).toEqual(['other.jpg']);
  });

  test('it goes after 30 days, and one start with a wrong clock erases nothing', async () => {
    const { app, editor } = await openEditor({ text: OLD });
    await editor.remove();
    async function keptAt(time) {
      app.clock.set(time);
      await expireVersions(app);
      return [
        (await deletedEntries(app)).length,
        (await app.sql.query('SELECT 1 FROM journal_versions')).length,
      ];
    }
    expect(await keptAt('2030-01-06T10:00')).toEqual([0, 1]);
    expect(await keptAt('2027-02-05T09:00')).toEqual([1, 1]);
    expect(await keptAt('2027-02-05T11:00')).toEqual([0, 1]);
    expect(await keptAt('2027-02-06T11:00')).toEqual([0, 0]);
  });
});
