import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { mergeIncoming } from '@/application/sync/incoming';
import { deleteRecords } from '@/application/records';
import { storable, wholeText } from '@/domain/journal/content';
import { recordSchemas } from '@/domain/schemas/records';
import { settle } from '../../support/fakeDevice';
import { failCommits } from '../../support/nodeSql';
import {
  afterKill,
  changeElsewhere,
  live,
  LONG,
  newestNotice,
  openEditor,
  save,
  stored,
  texts,
} from './editing';

describe('saving', () => {
  test('typing without a pause is stored within half a second, as a valid record', async () => {
    const { app, editor, shown } = await openEditor();
    for (const text of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
      editor.edit({ text });
      await app.clock.advance(100);
    }
    expect(texts(app)).toEqual(['abc']);
    expect(shown().status).toBe('saving');
    await app.clock.advance(400);
    const entry = recordSchemas.journal.parse(await stored(app, editor.id));
    expect(entry).toMatchObject({ text: 'abcde', day: '2027-01-06', mood: null });
    expect(entry.textSeen).toEqual({ [app.authorId]: entry.updatedAt });
    expect(shown().status).toBe('saved');
    expect(app.stash.get('journal-drafts')).toBeNull();
  });

  test('ten seconds of typing write no stash, never show as saved, and are seldom heard of', async () => {
    const { app, editor, shown } = await openEditor();
    const stashing = vi.spyOn(app.stash, 'set');
    let changes = 0;
    app.onChange(() => changes++);
    for (let key = 1; key <= 100; key++) {
      editor.edit({ text: 'a'.repeat(key) });
      await app.clock.advance(100);
      expect(shown().status).toBe('saving');
    }
    expect(changes).toBe(3);
    await app.clock.advance(3000);
    expect([changes, shown().status, texts(app)]).toEqual([4, 'saved', ['a'.repeat(100)]]);
    expect(stashing.mock.calls.map(([key]) => key)).not.toContain('journal-drafts');
  });

  test('Undo puts a removed photo back in its place, once', async () => {
    const { app, editor } = await openEditor();
    await editor.addPhotos(['a.jpg', 'b.jpg']);
    editor.removePhoto('a.jpg');
    await editor.addPhotos(['c.jpg']);
    expect((await stored(app, editor.id)).photos).toEqual(['b.jpg', 'c.jpg']);
    await newestNotice(app).undo();
    await newestNotice(app).undo();
    expect((await stored(app, editor.id)).photos).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  });

  test('opening and closing writes nothing', async () => {
    const { app, entry, leave } = await openEditor({ text: 'As it was' });
    const statements = [];
    app.sql.before = (statement) => statements.push(statement);
    leave();
    await app.clock.advance(5000);
    expect(statements).not.toContain('COMMIT');
    expect(await stored(app, entry.id)).toEqual(entry);
  });

  test('a change of mood is not a change of text', async () => {
    const { app, entry, editor } = await openEditor({ text: 'Same' });
    editor.edit({ mood: 4 });
    await editor.flush();
    expect(await stored(app, entry.id)).toMatchObject({ mood: 4, textSeen: entry.textSeen });
  });

  test('blanks and a date alone make no entry, and a mood alone does', async () => {
    const { app, editor } = await openEditor();
    editor.edit({ text: ' \n', day: '2027-01-02' });
    await editor.flush();
    expect(await stored(app, editor.id)).toBeUndefined();
    editor.edit({ mood: 2 });
    await editor.flush();
    expect(live(app)).toMatchObject([{ day: '2027-01-02', mood: 2 }]);
  });

  test('an emptied entry is removed, and typing brings it back', async () => {
    const { app, entry, editor, shown } = await openEditor({ text: 'Gone soon' });
    editor.edit({ text: '' });
    await editor.flush();
    await settle();
    expect(live(app)).toEqual([]);
    expect(shown()).toMatchObject({ status: 'blank', interruption: null });
    editor.edit({ text: 'Back' });
    await editor.flush();
    expect(live(app)).toMatchObject([{ id: entry.id, text: 'Back' }]);
  });

  test('offered text is written only when it is accepted', async () => {
    const { app, journal } = await openEditor();
    const editor = journal.begin({ text: '14 items in ten minutes.' });
    editor.attach();
    app.lifecycle.emit('left');
    await app.clock.advance(1000);
    expect([live(app), app.stash.get('journal-drafts')]).toEqual([[], null]);
    await editor.keep();
    expect(texts(app)).toEqual(['14 items in ten minutes.']);
  });

  test('any text comes back exactly', async () => {
    const { app, editor, shown } = await openEditor({ text: 'x', mood: 3 });
    const examples: [string][] = [
      ['👨‍👩‍👧 שלום\n\n\n<b>"%_\\</b> '],
      ['{"a":1}'],
      ['007'],
      ['\0\ud800'],
    ];
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        editor.edit({ text });
        await editor.flush();
        await settle();
        expect(texts(app)).toEqual([storable(text)]);
        expect(shown().interruption).toBeNull();
      }),
      { examples },
    );
  });

  test('deleting keeps the latest words for Undo', async () => {
    const { app, entry, editor, leave } = await openEditor({ text: 'One' });
    editor.edit({ text: 'One, two' });
    const undo = await editor.remove();
    leave();
    await app.clock.advance(1000);
    expect(live(app)).toEqual([]);
    await undo();
    expect(live(app)).toMatchObject([{ id: entry.id, text: 'One, two' }]);
  });
});

describe('when things go wrong', () => {
  test('words typed just before the app is left survive its being killed', async () => {
    const { app, editor } = await openEditor({ text: 'One' });
    editor.edit({ text: 'One, two' });
    app.lifecycle.emit('left');
    const { next } = await afterKill(app);
    expect(texts(next)).toEqual(['One, two']);
    expect(next.stash.get('journal-drafts')).toBeNull();
  });

  test('a save that landed unheard is not mistaken for another version', async () => {
    const { app, editor } = await openEditor({ text: 'One' });
    let killed;
    app.sql.before = (statement) => {
      if (statement !== 'COMMIT' || killed) return;
      editor.edit({ text: 'Three' });
      app.lifecycle.emit('left');
      killed = app.stash.get('journal-drafts');
      app.sql.before = failCommits;
    };
    editor.edit({ text: 'Two' });
    await editor.flush();
    await settle();
    expect(texts(app)).toEqual(['Two']);
    app.stash.set('journal-drafts', killed);
    expect(texts((await afterKill(app)).next)).toEqual(['Three']);
  });

  test('a draft that is older than its entry changes nothing, and revives nothing', async () => {
    const { app, editor } = await openEditor();
    const text = 'Two hundred and forty-four characters. '.repeat(7).slice(0, 244);
    editor.edit({ text: text.slice(0, 38) });
    app.lifecycle.emit('left');
    const stale = app.stash.get('journal-drafts');
    await app.clock.advance(100);
    await save(app, editor, { text });
    const { next } = await afterKill(app, stale);
    expect([texts(next), next.stash.get('journal-drafts')]).toEqual([[text], null]);
    await editor.remove();
    expect(texts((await afterKill(app, stale)).next)).toEqual([]);
  });

  test('a draft that release 1.0.0 set aside is stored', async () => {
    const { app, entry } = await openEditor({ text: 'Short' });
    const base = { day: entry.day, mood: null, text: 'Short' };
    const drafts = JSON.stringify([{ id: entry.id, base, words: { ...base, text: LONG } }]);
    const { next } = await afterKill(app, drafts);
    expect(wholeText(await stored(next, entry.id))).toBe(LONG);
  });

  test('a failed save is shown, listed, and stored on the next run', async () => {
    const { app, journal, editor, leave, shown } = await openEditor();
    app.sql.before = failCommits;
    editor.edit({ text: 'Precious' });
    leave();
    await settle();
    expect(shown()).toMatchObject({ status: 'failed', content: { text: 'Precious' } });
    expect(journal.held.getState().drafts).toMatchObject([{ text: 'Precious' }]);
    expect(await journal.open(editor.id)).toBe(editor);
    expect(texts((await afterKill(app)).next)).toEqual(['Precious']);
  });

  test('a save that fails on leaving is shown in a toast, whose Retry stores it', async () => {
    const { app, editor, leave } = await openEditor();
    app.sql.before = failCommits;
    editor.edit({ text: 'Precious' });
    leave();
    await settle();
    app.sql.before = undefined;
    newestNotice(app).retry();
    await settle();
    expect([texts(app), newestNotice(app)]).toEqual([['Precious'], undefined]);
  });

  test('with no room anywhere, the editor says so and saves once there is', async () => {
    const { app, journal, editor, shown } = await openEditor();
    const { set } = app.stash;
    app.sql.before = app.stash.set = () => failCommits('COMMIT');
    editor.edit({ text: 'Precious' });
    await editor.flush();
    expect(shown()).toMatchObject({ status: 'failed' });
    [app.sql.before, app.stash.set] = [undefined, set];
    await app.wakeAt('2027-01-06T11:00');
    expect(shown()).toMatchObject({ status: 'saved' });
    expect([texts(app), journal.held.getState().drafts]).toEqual([['Precious'], []]);
  });
});

describe('text over the limit', () => {
  test('it is stored whole, outlives a restart, and continues in a second entry', async () => {
    const { app, editor, shown } = await openEditor({ text: 'Short', day: '2027-01-03' });
    editor.edit({ text: LONG, mood: 5 });
    await app.clock.advance(500);
    expect([shown().status, app.stash.get('journal-drafts')]).toEqual(['saved', null]);
    const entry = recordSchemas.journal.parse(await stored(app, editor.id));
    expect([entry.text.length, wholeText(entry)]).toEqual([5000, LONG]);

    const { next, journal } = await afterKill(app);
    const sequelId = await (await journal.open(editor.id)).split();
    expect(live(next)).toMatchObject([
      { id: editor.id, day: '2027-01-03', mood: 5, text: `${'First part. '.repeat(400)}\n\n` },
      { id: sequelId, day: '2027-01-03', mood: null, text: 'Second part. '.repeat(100) },
    ]);
    expect([journal.held.getState().drafts, next.stash.get('journal-drafts')]).toEqual([[], null]);
  });

  test('a split that fails changes nothing', async () => {
    const { app, editor, shown } = await openEditor();
    editor.edit({ text: LONG });
    app.sql.before = failCommits;
    await expect(editor.split()).rejects.toThrow('disk is full');
    expect([shown().content.text, live(app)]).toEqual([LONG, []]);
  });

  test('deleting it can be undone', async () => {
    const { app, journal, editor, leave } = await openEditor();
    editor.edit({ text: LONG });
    const undo = await editor.remove();
    leave();
    await settle();
    expect([journal.held.getState().drafts, app.stash.get('journal-drafts')]).toEqual([[], null]);
    await undo();
    expect(wholeText(await stored(app, editor.id))).toBe(LONG);
  });

  test('a paste too large for one record is split at once', async () => {
    const { app, editor, shown } = await openEditor();
    await save(app, editor, { text: LONG.repeat(20) });
    expect(texts(app).join('')).toBe(LONG.repeat(20));
    expect(shown()).toMatchObject({ interruption: 'wasSplit', content: { text: texts(app)[0] } });
  });
});

describe('an entry that changes while it is open', () => {
  test('an untouched editor follows it', async () => {
    const { app, entry, shown } = await openEditor({ text: 'Old' });
    await changeElsewhere(app, entry.id, { text: 'Theirs' });
    expect(shown()).toMatchObject({
      content: { text: 'Theirs' },
      interruption: 'changedElsewhere',
    });
    expect(texts(app)).toEqual(['Theirs']);
  });

  test.each([
    ['a short edit', 'Mine', 'Mine'],
    ['an edit that was too long for a while', LONG, 'Mine'],
  ])('%s keeps their text as the other version', async (_name, first, last) => {
    const { app, entry, editor, shown } = await openEditor({ text: 'Old' });
    editor.edit({ text: first });
    await changeElsewhere(app, entry.id, { text: 'Theirs' });
    await editor.flush();
    editor.edit({ text: last });
    await editor.flush();
    expect(live(app)).toMatchObject([
      { id: entry.id, text: 'Mine', otherVersionOf: null },
      { text: 'Theirs', otherVersionOf: entry.id },
    ]);
    expect(shown().interruption).toBe('keptOtherVersion');
  });

  test('saved words that a later edit never saw are kept too', async () => {
    const { app, entry, editor } = await openEditor({ text: 'Old' });
    editor.edit({ text: 'Mine' });
    await editor.flush();
    const updatedAt = app.clock.now() + 60_000;
    const textSeen = { ...entry.textSeen, other: updatedAt };
    const theirs = { ...entry, text: 'Theirs', updatedAt, textSeen };
    await app.write((tables) => mergeIncoming(tables, 'journal', [theirs], 'sync'));
    await settle();
    await editor.flush();
    expect(texts(app).sort()).toEqual(['Mine', 'Theirs']);
  });

  test('their mood and my text make one entry', async () => {
    const { app, entry, editor, shown } = await openEditor({ text: 'Old' });
    editor.edit({ text: 'Mine' });
    await changeElsewhere(app, entry.id, { mood: 5 });
    await editor.flush();
    expect(live(app)).toMatchObject([{ text: 'Mine', mood: 5 }]);
    expect(shown().content.mood).toBe(5);
  });

  test('a delete leaves the words on the editor, to keep or not', async () => {
    const { app, entry, editor, shown } = await openEditor({ text: 'Old' });
    await deleteRecords(app, 'journal', [entry.id]);
    await editor.flush();
    await settle();
    expect(shown()).toMatchObject({ status: 'offered', interruption: 'deletedElsewhere' });
    expect(live(app)).toEqual([]);
    await editor.keep();
    expect(live(app)).toMatchObject([{ id: entry.id, text: 'Old' }]);
  });
});

test('whatever the order of keys, pauses, failures and kills, the last words are the only entry', async () => {
  const step = fc.oneof(
    fc.record({ type: fc.constantFrom('a', 'b', 'c', '') }),
    fc.record({ wait: fc.constantFrom(0, 100, 300, 2500) }),
    fc.record({ storage: fc.constantFrom('fine', 'slow', 'full') }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
      const { app, editor } = await openEditor({ text: 'a' });
      const slow = () => new Promise((resolve) => app.clock.after(40, resolve));
      let last = 'a';
      for (const one of steps) {
        if ('type' in one) editor.edit({ text: (last = one.type) });
        else if ('wait' in one) await app.clock.advance(one.wait);
        else app.sql.before = { fine: undefined, slow, full: failCommits }[one.storage];
      }
      app.lifecycle.emit('left');
      expect(texts((await afterKill(app)).next)).toEqual(last ? [last] : []);
    }),
  );
});

test('an editor left blank past midnight is written on the new day', async () => {
  const { app, editor } = await openEditor();
  await app.wakeAt('2027-01-08T09:00');
  editor.edit({ text: 'Now' });
  await editor.flush();
  expect(live(app)).toMatchObject([{ day: '2027-01-08' }]);
});

test('a split makes no entry of blank lines', async () => {
  const { app, editor } = await openEditor();
  editor.edit({ text: `${'Word after word. '.repeat(294)}\n\n\n` });
  await editor.split();
  expect(texts(app)).toHaveLength(1);
});
