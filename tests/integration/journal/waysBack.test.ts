import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { restoreEntries } from '@/application/journal/commands';
import { contentOf } from '@/domain/journal/content';
import { settle } from '../../support/fakeDevice';
import {
  afterKill,
  deletedEntries,
  live,
  newestNotice,
  openEditor,
  save,
  stored,
  texts,
  versionsOf,
} from './editing';

const TEXT = 'I found a bus ticket from 1974 in his best suit';
const withoutLastWord = (text) => text.replace(/\s*\S+$/, '');
const contentNow = async (app, id) => contentOf(await stored(app, id));

describe.each([
  ['Undo', (_app, _id, undo) => undo()],
  ['Recently deleted', (app, id) => restoreEntries(app, [id])],
])('by %s', (_way, takeBack) => {
  test('an entry erased a word at a time, with pauses, comes back whole', async () => {
    const { app, editor, leave } = await openEditor({ text: TEXT });
    for (let text = TEXT; text;) await save(app, editor, { text: (text = withoutLastWord(text)) });
    leave();
    await settle();
    await takeBack(app, editor.id, newestNotice(app).undo);
    expect(texts(app)).toEqual([TEXT]);
  });

  test('an entry deleted after its text was cleared has its words, and no second toast', async () => {
    const { app, editor, leave } = await openEditor({ text: TEXT, mood: 2 });
    await save(app, editor, { text: '' });
    const undo = await editor.remove();
    leave();
    await settle();
    expect(newestNotice(app)).toBeUndefined();
    await takeBack(app, editor.id, undo);
    expect(live(app)).toMatchObject([{ text: TEXT, mood: 2 }]);
  });

  test('an entry deleted while its photos were prepared has them all', async () => {
    const { app, editor, leave } = await openEditor({ text: TEXT });
    await editor.addPhotos(['a.jpg']);
    const undo = await editor.remove();
    leave();
    await editor.addPhotos(['b.jpg']);
    expect(live(app)).toEqual([]);
    await takeBack(app, editor.id, undo);
    expect((await contentNow(app, editor.id)).photos).toEqual(['a.jpg', 'b.jpg']);
    await editor.addPhotos(['c.jpg']);
    expect(await contentNow(app, editor.id)).toMatchObject({
      text: TEXT,
      photos: ['a.jpg', 'b.jpg', 'c.jpg'],
    });
  });

  test('photos from an earlier visit follow an entry that a later visit deleted', async () => {
    const { app, journal, editor, leave } = await openEditor({ text: TEXT });
    leave();
    await settle();
    const later = await journal.open(editor.id);
    const leaveAgain = later.attach();
    await save(app, later, { text: 'Rewritten' });
    const undo = await later.remove();
    await editor.addPhotos(['a.jpg']);
    leaveAgain();
    await settle();
    await editor.addPhotos(['b.jpg']);
    await editor.addPhotos(['c.jpg']);
    expect(live(app)).toEqual([]);
    await takeBack(app, editor.id, undo);
    expect(texts(app)).toEqual(['Rewritten']);
    expect((await contentNow(app, editor.id)).photos).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });
});

test('a photo from an earlier visit leaves the open editor as the entry’s owner', async () => {
  const { app, journal, editor, leave } = await openEditor({ text: TEXT });
  leave();
  await settle();
  const later = await journal.open(editor.id);
  later.attach();
  await editor.addPhotos(['a.jpg']);
  later.edit({ text: 'Typed just before leaving' });
  app.lifecycle.emit('left');
  const { next } = await afterKill(app);
  expect(await contentNow(next, editor.id)).toMatchObject({
    text: 'Typed just before leaving',
    photos: ['a.jpg'],
  });
});

test('an entry cleared before midnight and retyped after it keeps its day', async () => {
  const { app, editor } = await openEditor();
  await save(app, editor, { text: TEXT });
  await app.wakeAt('2027-01-06T23:57');
  await save(app, editor, { text: '' });
  await app.wakeAt('2027-01-07T00:03');
  await save(app, editor, { text: 'Again' });
  expect([app.today(), live(app)]).toMatchObject(['2027-01-07', [{ day: '2027-01-06' }]]);
});

test('writing about a day again leaves the first entry in Recently deleted', async () => {
  const { app, journal } = await openEditor();
  const writeAbout = () => journal.open('about-today', { text: 'Day 3' });
  const first = await writeAbout();
  await save(app, first, { text: TEXT });
  await first.remove();
  await save(app, await writeAbout(), { text: 'A second try' });
  expect(await deletedEntries(app)).toMatchObject([{ text: TEXT }]);
  expect((await writeAbout()).state.getState().content.text).toBe('A second try');
  await restoreEntries(app, [first.id]);
  expect(texts(app)).toEqual([TEXT, 'A second try']);
});

/**
 * Plays steps against the app and a plain model of it. `expected` is the entry, and `written` its
 * text after this visit's last key that added something.
 */
async function play(steps, count) {
  let { app, journal, editor, leave } = await openEditor({ text: TEXT });
  const { id } = editor;
  let expected = await contentNow(app, id);
  let written = TEXT;
  let made = 0;
  const isBlank = () => !expected.text && !expected.mood && expected.photos.length === 0;
  const newPhoto = () => `${++made}.jpg`;

  function edit(changes) {
    expected = { ...expected, ...changes };
    editor.edit(changes);
  }

  /** On a blank page, the entry begins with its first save. */
  async function add(text) {
    const begins = !expected.text;
    edit({ text: (written = text) });
    if (begins) await app.clock.advance(300);
  }

  async function goBack() {
    app.notices.dismiss(() => true);
    leave();
    await settle();
  }

  async function restart() {
    app.lifecycle.emit('left');
    ({ next: app, journal } = await afterKill(app));
  }

  async function reopen() {
    expect(live(app)).toHaveLength(1);
    expect(await contentNow(app, id)).toEqual(expected);
    editor = await journal.open(id);
    leave = editor.attach();
    written = expected.text;
  }

  async function bringBack(undo, pick) {
    const way = ['Undo', 'Recently deleted', 'Recently deleted after a restart'][pick % 3];
    count(way);
    expect(live(app)).toEqual([]);
    if (way.endsWith('restart')) await restart();
    for (let times = 0; times < 2; times++)
      await (way === 'Undo' ? undo() : restoreEntries(app, [id]));
    expect(await deletedEntries(app)).toEqual([]);
  }

  const moves = {
    type: () => add(`${expected.text} word${++made}`.trim()),
    overwrite: () => add(`new${++made} start`),
    eraseWord: () => edit({ text: withoutLastWord(expected.text) }),
    async eraseAll(pick) {
      while (expected.text) {
        moves.eraseWord();
        await app.clock.advance(pick * 70);
      }
    },
    wait: (pick) => app.clock.advance(pick * 100),
    async mood(pick) {
      if (expected.text) edit({ mood: pick % 2 ? null : 1 + (pick % 5) });
      await editor.flush();
    },
    redate: (pick) => expected.text && edit({ day: `2027-01-0${1 + (pick % 6)}` }),
    async addPhoto() {
      expected = { ...expected, photos: [...expected.photos, newPhoto()] };
      await editor.addPhotos(expected.photos.slice(-1));
    },
    async removePhoto(pick) {
      const name = expected.text && expected.photos[pick % expected.photos.length];
      if (!name) return;
      editor.removePhoto(name);
      if (pick % 4 === 0) await newestNotice(app).undo();
      else expected = { ...expected, photos: expected.photos.filter((one) => one !== name) };
    },
    async leave(pick) {
      await goBack();
      const undo = newestNotice(app)?.undo;
      if (isBlank()) await bringBack(undo, pick);
      else if (!expected.text) await undo().then(() => count('Undo of clearing'));
      else expect(undo).toBeUndefined();
      expected = { ...expected, text: expected.text || written };
      await reopen();
    },
    async delete(pick) {
      const undo = await editor.remove();
      await goBack();
      expect(newestNotice(app)).toBeUndefined();
      if (pick % 4 === 0) await moves.addPhoto();
      await bringBack(undo, pick);
      expected = { ...expected, text: expected.text || written };
      await reopen();
    },
    async restoreVersion(pick) {
      await editor.flush();
      const versions = await versionsOf(app, editor);
      const version = versions[pick % versions.length];
      if (!version) return;
      count('a version');
      await editor.restore(version);
      const photos = [...new Set([...version.photos, ...expected.photos])];
      expected = { ...expected, text: version.text || expected.text, photos };
      written = version.text || written;
    },
    async restart() {
      if (!expected.text && !isBlank()) return;
      await restart();
      if (isBlank()) await bringBack(null, 1);
      expected = { ...expected, text: expected.text || written };
      await reopen();
    },
  };

  for (const [name, pick] of [...steps, ['leave', 0]]) {
    await moves[name](pick);
    await settle();
    expect(editor.state.getState()).toMatchObject({ content: expected, interruption: null });
  }
}

test('after any typing, erasing, photos, deletes and restarts, each way back gives the whole entry', async () => {
  const names =
    `type type overwrite eraseWord eraseAll eraseAll wait mood redate addPhoto removePhoto
    removePhoto leave delete restoreVersion restart`.split(/\s+/);
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(11));
  const taken: Record<string, number> = {};
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), (steps) =>
      play(steps, (way) => (taken[way] = (taken[way] ?? 0) + 1)),
    ),
    { seed: 2027, numRuns: Number(process.env.RUNS ?? 100) },
  );
  expect(Object.values(taken).filter((times) => times >= 5)).toHaveLength(5);
}, 300_000);
