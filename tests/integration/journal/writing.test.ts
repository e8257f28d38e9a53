import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeIncoming } from '@/application/incoming';
import { deleteRecords } from '@/application/records';
import { storable, wholeText } from '@/domain/journal/content';
import { recordSchemas } from '@/domain/schemas/records';
import { settle } from '../../support/fakeDevice';
import { failCommits } from '../../support/nodeSql';
import { afterKill, changeElsewhere, live, LONG, openEditor, save, stored, texts } from './editing';

describe('saving', () => {
  test('typing without a pause is stored within half a second, as a valid record', async () => {
    const { app, writer, editor } = await openEditor();
    for (const text of ['a', 'ab', 'abc', 'abcd', 'abcde']) {
      writer.edit({ text });
      await app.clock.advance(100);
    }
    expect(texts(app)).toEqual(['abc']);
    expect(editor().status).toBe('saving');
    await app.clock.advance(400);
    const entry = recordSchemas.journal.parse(await stored(app, writer.id));
    expect(entry).toMatchObject({ text: 'abcde', day: '2027-01-06', mood: null });
    expect(entry.textSeen).toEqual({ [app.authorId]: entry.updatedAt });
    expect(editor().status).toBe('saved');
    expect(app.stash.get('journal-drafts')).toBeNull();
  });

  test('the rest of the app hears once, when typing pauses', async () => {
    const { app, writer } = await openEditor();
    let changes = 0;
    app.onChange(() => changes++);
    for (let key = 1; key <= 50; key++) {
      writer.edit({ text: 'a'.repeat(key) });
      await app.clock.advance(100);
    }
    expect(changes).toBe(0);
    await app.clock.advance(3000);
    expect(changes).toBe(1);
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
    const { app, entry, writer } = await openEditor({ text: 'Same' });
    writer.edit({ mood: 4 });
    await writer.flush();
    expect(await stored(app, entry.id)).toMatchObject({ mood: 4, textSeen: entry.textSeen });
  });

  test('blanks and a date alone make no entry, and a mood alone does', async () => {
    const { app, writer } = await openEditor();
    writer.edit({ text: ' \n', day: '2027-01-02' });
    await writer.flush();
    expect(await stored(app, writer.id)).toBeUndefined();
    writer.edit({ mood: 2 });
    await writer.flush();
    expect(live(app)).toMatchObject([{ day: '2027-01-02', mood: 2 }]);
  });

  test('an emptied entry is removed, and typing brings it back', async () => {
    const { app, entry, writer, editor } = await openEditor({ text: 'Gone soon' });
    writer.edit({ text: '' });
    await writer.flush();
    await settle();
    expect(live(app)).toEqual([]);
    expect(editor()).toMatchObject({ status: 'blank', interruption: null });
    writer.edit({ text: 'Back' });
    await writer.flush();
    expect(live(app)).toMatchObject([{ id: entry.id, text: 'Back' }]);
  });

  test('offered text is written only when it is accepted', async () => {
    const { app, journal } = await openEditor();
    const writer = journal.begin({ text: '14 items in ten minutes.' });
    writer.attach();
    app.lifecycle.emit('left');
    await app.clock.advance(1000);
    expect([live(app), app.stash.get('journal-drafts')]).toEqual([[], null]);
    writer.edit({});
    await writer.flush();
    expect(texts(app)).toEqual(['14 items in ten minutes.']);
  });

  test('any text comes back exactly', async () => {
    const { app, writer, editor } = await openEditor({ text: 'x', mood: 3 });
    const examples: [string][] = [
      ['👨‍👩‍👧 שלום\n\n\n<b>"%_\\</b> '],
      ['{"a":1}'],
      ['007'],
      ['\0\ud800'],
    ];
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        writer.edit({ text });
        await writer.flush();
        await settle();
        expect(texts(app)).toEqual([storable(text)]);
        expect(editor().interruption).toBeNull();
      }),
      { examples },
    );
  });

  test('deleting keeps the latest words for Undo', async () => {
    const { app, entry, writer, leave } = await openEditor({ text: 'One' });
    writer.edit({ text: 'One, two' });
    const undo = await writer.remove();
    leave();
    await app.clock.advance(1000);
    expect(live(app)).toEqual([]);
    await undo();
    expect(live(app)).toMatchObject([{ id: entry.id, text: 'One, two' }]);
  });
});

describe('when things go wrong', () => {
  test('words typed just before the app is left survive its being killed', async () => {
    const { app, writer } = await openEditor({ text: 'One' });
    writer.edit({ text: 'One, two' });
    app.lifecycle.emit('left');
    const { next } = await afterKill(app);
    expect(texts(next)).toEqual(['One, two']);
    expect(next.stash.get('journal-drafts')).toBeNull();
  });

  test('a save that landed unheard is not mistaken for another version', async () => {
    const { app, writer } = await openEditor({ text: 'One' });
    let killed;
    app.sql.before = (statement) => {
      if (statement !== 'COMMIT' || killed) return;
      writer.edit({ text: 'Three' });
      app.lifecycle.emit('left');
      killed = app.stash.get('journal-drafts');
      app.sql.before = failCommits;
    };
    writer.edit({ text: 'Two' });
    await writer.flush();
    await settle();
    expect(texts(app)).toEqual(['Two']);
    app.stash.set('journal-drafts', killed);
    expect(texts((await afterKill(app)).next)).toEqual(['Three']);
  });

  test('a draft that is older than its entry changes nothing, and revives nothing', async () => {
    const { app, writer } = await openEditor();
    const text = 'Two hundred and forty-four characters. '.repeat(7).slice(0, 244);
    writer.edit({ text: text.slice(0, 38) });
    app.lifecycle.emit('left');
    const stale = app.stash.get('journal-drafts');
    await app.clock.advance(100);
    await save(app, writer, { text });
    const { next } = await afterKill(app, stale);
    expect([texts(next), next.stash.get('journal-drafts')]).toEqual([[text], null]);
    await writer.remove();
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
    const { app, journal, writer, leave, editor } = await openEditor();
    app.sql.before = failCommits;
    writer.edit({ text: 'Precious' });
    leave();
    await settle();
    expect(editor()).toMatchObject({ status: 'failed', words: { text: 'Precious' } });
    expect(journal.held.getState().drafts).toMatchObject([{ text: 'Precious' }]);
    expect(await journal.open(writer.id)).toBe(writer);
    expect(texts((await afterKill(app)).next)).toEqual(['Precious']);
  });

  test('with no room anywhere, the editor says so and saves once there is', async () => {
    const { app, journal, writer, editor } = await openEditor();
    const { set } = app.stash;
    app.sql.before = app.stash.set = () => failCommits('COMMIT');
    writer.edit({ text: 'Precious' });
    await writer.flush();
    expect(editor()).toMatchObject({ status: 'failed' });
    [app.sql.before, app.stash.set] = [undefined, set];
    await app.wakeAt('2027-01-06T11:00');
    expect(editor()).toMatchObject({ status: 'saved' });
    expect([texts(app), journal.held.getState().drafts]).toEqual([['Precious'], []]);
  });
});

describe('text over the limit', () => {
  test('it is stored whole, outlives a restart, and continues in a second entry', async () => {
    const { app, writer, editor } = await openEditor({ text: 'Short', day: '2027-01-03' });
    writer.edit({ text: LONG, mood: 5 });
    await app.clock.advance(500);
    expect([editor().status, app.stash.get('journal-drafts')]).toEqual(['saved', null]);
    const entry = recordSchemas.journal.parse(await stored(app, writer.id));
    expect([entry.text.length, wholeText(entry)]).toEqual([5000, LONG]);

    const { next, journal } = await afterKill(app);
    const sequelId = await (await journal.open(writer.id)).split();
    expect(live(next)).toMatchObject([
      { id: writer.id, day: '2027-01-03', mood: 5, text: `${'First part. '.repeat(400)}\n\n` },
      { id: sequelId, day: '2027-01-03', mood: null, text: 'Second part. '.repeat(100) },
    ]);
    expect([journal.held.getState().drafts, next.stash.get('journal-drafts')]).toEqual([[], null]);
  });

  test('a split that fails changes nothing', async () => {
    const { app, writer, editor } = await openEditor();
    writer.edit({ text: LONG });
    app.sql.before = failCommits;
    await expect(writer.split()).rejects.toThrow('disk is full');
    expect([editor().words.text, live(app)]).toEqual([LONG, []]);
  });

  test('deleting it can be undone', async () => {
    const { app, journal, writer, leave } = await openEditor();
    writer.edit({ text: LONG });
    const undo = await writer.remove();
    leave();
    await settle();
    expect([journal.held.getState().drafts, app.stash.get('journal-drafts')]).toEqual([[], null]);
    await undo();
    expect(wholeText(await stored(app, writer.id))).toBe(LONG);
  });

  test('a paste too large for one record is split at once', async () => {
    const { app, writer, editor } = await openEditor();
    await save(app, writer, { text: LONG.repeat(20) });
    expect(texts(app).join('')).toBe(LONG.repeat(20));
    expect(editor()).toMatchObject({ interruption: 'wasSplit', words: { text: texts(app)[0] } });
  });
});

describe('an entry that changes while it is open', () => {
  test('an untouched editor follows it', async () => {
    const { app, entry, editor } = await openEditor({ text: 'Old' });
    await changeElsewhere(app, entry.id, { text: 'Theirs' });
    expect(editor()).toMatchObject({
      words: { text: 'Theirs' },
      interruption: 'changedElsewhere',
    });
    expect(texts(app)).toEqual(['Theirs']);
  });

  test.each([
    ['a short edit', 'Mine', 'Mine'],
    ['an edit that was too long for a while', LONG, 'Mine'],
  ])('%s keeps their text as the other version', async (_name, first, last) => {
    const { app, entry, writer, editor } = await openEditor({ text: 'Old' });
    writer.edit({ text: first });
    await changeElsewhere(app, entry.id, { text: 'Theirs' });
    await writer.flush();
    writer.edit({ text: last });
    await writer.flush();
    expect(live(app)).toMatchObject([
      { id: entry.id, text: 'Mine', otherVersionOf: null },
      { text: 'Theirs', otherVersionOf: entry.id },
    ]);
    expect(editor().interruption).toBe('keptOtherVersion');
  });

  test('saved words that a later edit never saw are kept too', async () => {
    const { app, entry, writer } = await openEditor({ text: 'Old' });
    writer.edit({ text: 'Mine' });
    await writer.flush();
    const updatedAt = app.clock.now() + 60_000;
    const textSeen = { ...entry.textSeen, other: updatedAt };
    const theirs = { ...entry, text: 'Theirs', updatedAt, textSeen };
    await app.write((tables) => mergeIncoming(tables, 'journal', [theirs], 'sync'));
    await settle();
    await writer.flush();
    expect(texts(app).sort()).toEqual(['Mine', 'Theirs']);
  });

  test('their mood and my text make one entry', async () => {
    const { app, entry, writer, editor } = await openEditor({ text: 'Old' });
    writer.edit({ text: 'Mine' });
    await changeElsewhere(app, entry.id, { mood: 5 });
    await writer.flush();
    expect(live(app)).toMatchObject([{ text: 'Mine', mood: 5 }]);
    expect(editor().words.mood).toBe(5);
  });

  test('a delete leaves the words on the editor, to keep or not', async () => {
    const { app, entry, writer, editor } = await openEditor({ text: 'Old' });
    await deleteRecords(app, 'journal', [entry.id]);
    await writer.flush();
    await settle();
    expect(editor()).toMatchObject({ status: 'offered', interruption: 'deletedElsewhere' });
    expect(live(app)).toEqual([]);
    writer.edit({});
    await writer.flush();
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
      const { app, writer } = await openEditor({ text: 'a' });
      const slow = () => new Promise((resolve) => app.clock.after(40, resolve));
      let last = 'a';
      for (const one of steps) {
        if ('type' in one) writer.edit({ text: (last = one.type) });
        else if ('wait' in one) await app.clock.advance(one.wait);
        else app.sql.before = { fine: undefined, slow, full: failCommits }[one.storage];
      }
      app.lifecycle.emit('left');
      expect(texts((await afterKill(app)).next)).toEqual(last ? [last] : []);
    }),
  );
});

test('an editor left blank past midnight is written on the new day', async () => {
  const { app, writer } = await openEditor();
  await app.wakeAt('2027-01-08T09:00');
  writer.edit({ text: 'Now' });
  await writer.flush();
  expect(live(app)).toMatchObject([{ day: '2027-01-08' }]);
});

test('a split makes no entry of blank lines', async () => {
  const { app, writer } = await openEditor();
  writer.edit({ text: `${'Word after word. '.repeat(294)}\n\n\n` });
  await writer.split();
  expect(texts(app)).toHaveLength(1);
});
