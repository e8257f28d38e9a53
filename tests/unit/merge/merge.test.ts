import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeRecords } from '@/domain/merge/merge';
import { revise } from '@/domain/records';
import { recordSchemas } from '@/domain/schemas/records';
import { entry, rewritten, run, VERSIONS } from './versions';

/** Merges both ways round, and requires the same result. */
function merge(kind, a, b) {
  const merged = mergeRecords(kind, a, b);
  expect(mergeRecords(kind, b, a)).toEqual(merged);
  return merged;
}

test.each(Object.keys(VERSIONS))(
  'versions of one %s converge in any order, with any repeats',
  (name) => {
    const [kind, version] = VERSIONS[name];
    const join = (a, b) => mergeRecords(kind, a, b).record;
    fc.assert(
      fc.property(version, version, version, (a, b, c) => {
        expect(join(a, b)).toEqual(join(b, a));
        const [left, right] = [join(join(a, b), c), join(a, join(b, c))];
        const revived = kind === 'journal' && !left.deleted && [a, b, c].some((one) => one.deleted);
        expect(revived ? [left, right] : [left]).toContainEqual(
          revived ? join(left, right) : right,
        );
        expect(join(join(a, b), a)).toEqual(join(a, b));
        expect(join(a, { ...a })).toEqual(a);
      }),
      { numRuns: 3000, seed: 1 },
    );
  },
);

describe('plain records', () => {
  const tag = { id: 'tag', updatedAt: 5, deleted: false, name: 'Loft', color: '#000000' };

  test('the later write wins, whether it is an edit, a delete or an undo', () => {
    const gone = { ...tag, updatedAt: 6, deleted: true };
    const back = { ...tag, updatedAt: 7 };
    expect(merge('tag', tag, gone).record).toEqual(gone);
    expect(merge('tag', gone, back).record).toEqual(back);
  });

  test('edits to different fields are both kept, and of one field the later', () => {
    const renamed = revise(tag, { name: 'Shed' }, 6);
    const painted = revise(tag, { color: '#111111' }, 9);
    const both = merge('tag', renamed, painted).record;
    expect(both).toMatchObject({ name: 'Shed', color: '#111111', updatedAt: 9 });
    expect(merge('tag', both, revise(tag, { name: 'Barn' }, 7)).record.name).toBe('Barn');
  });

  test('a cleared optional field stays cleared after meeting a version that never had it', () => {
    const filled = revise(tag, { later: 'Words' }, 6);
    const cleared = JSON.parse(JSON.stringify(revise(filled, { later: undefined }, 7)));
    expect(merge('tag', merge('tag', cleared, tag).record, filled).record).toEqual(cleared);
  });

  test('at the same moment a delete wins', () => {
    expect(merge('tag', { ...tag, name: 'Z' }, { ...tag, deleted: true }).record.deleted).toBe(
      true,
    );
  });

  test('the order of keys does not sway a tie', () => {
    const shed = { name: 'Shed', color: '#000000', deleted: false, updatedAt: 5, id: 'tag' };
    expect(merge('tag', tag, shed).record).toEqual(merge('tag', tag, { ...tag, ...shed }).record);
  });
});

describe('runs', () => {
  const closing = (closedAt) => ({ closedAt, closedDay: `2027-01-1${closedAt}` });
  const closed = revise(run(), closing(2), 2);

  test('carrying on later, without having seen the closing, opens the run again', () => {
    const resumes = [{ day: 2, date: '2027-01-09' }];
    expect(merge('run', closed, revise(run(), { resumes }, 9)).record).toMatchObject({
      closedAt: null,
      resumes,
    });
  });

  test('of closing and carrying on, the later decision wins', () => {
    const carriedOn = revise(closed, { closedAt: null, closedDay: null }, 5);
    expect(merge('run', closed, carriedOn).record).toEqual(carriedOn);
    expect(merge('run', carriedOn, revise(run(), closing(8), 8)).record).toMatchObject(closing(8));
  });

  test('ticks from both devices survive, and so does a later untick', () => {
    const event = (completedDays, tickedAt) => run({ type: 'seasonal', completedDays, tickedAt });
    expect(
      merge('run', event([1, 2], { 1: 10, 2: 20 }), event([3], { 1: 30, 3: 15 })).record,
    ).toEqual(event([2, 3], { 1: 30, 2: 20, 3: 15 }));
  });

  test('a tick that arrives after an event has closed is kept', () => {
    const event = { ...closed, type: 'seasonal', completedDays: [1], tickedAt: { 1: 1 } };
    const ticked = run({ type: 'seasonal', completedDays: [2], tickedAt: { 2: 20 } });
    expect(merge('run', event, ticked).record).toMatchObject({
      closedAt: 2,
      completedDays: [1, 2],
    });
  });
});

describe('journal entries', () => {
  const first = entry();
  const onPhone = rewritten(first, 'phone', 5, 'From the phone');
  const onPad = rewritten(first, 'pad', 7, 'From the pad');

  test('text written over knowingly is simply replaced', () => {
    const again = rewritten(onPhone, 'pad', 9, 'Better');
    expect(merge('journal', onPhone, again)).toEqual({ record: again, rescued: [] });
  });

  test('text that the winner never saw becomes a valid second entry', () => {
    const { record, rescued } = merge('journal', onPhone, onPad);
    expect(record).toEqual(onPad);
    expect(rescued).toEqual([{ ...onPhone, id: expect.any(String), otherVersionOf: 'entry' }]);
    expect(recordSchemas.journal.parse(rescued[0]).id).not.toBe('entry');
  });

  test('the same text is rescued under the same id and stamp, whatever beat it', () => {
    const [{ id, updatedAt }] = merge('journal', onPhone, onPad).rescued;
    const withMood = { ...onPhone, mood: 2, updatedAt: 6 };
    expect(merge('journal', withMood, rewritten(first, 'mini', 8, 'Else')).rescued).toMatchObject([
      { id, updatedAt },
    ]);
  });

  test('a later change of mood keeps the new text, in one entry', () => {
    expect(merge('journal', onPhone, { ...first, mood: 4, updatedAt: 9 })).toEqual({
      record: { ...onPhone, mood: 4, updatedAt: 9 },
      rescued: [],
    });
  });

  test('a later delete stands, and text that it never saw is rescued', () => {
    const { record, rescued } = merge('journal', onPhone, {
      ...first,
      deleted: true,
      updatedAt: 9,
    });
    expect(record.deleted).toBe(true);
    expect(rescued).toMatchObject([{ text: 'From the phone', deleted: false }]);
  });

  test('text deleted and brought back survives a later delete that never saw it', () => {
    const blind = { ...first, deleted: true, updatedAt: 9 };
    const both = merge('journal', { ...onPhone, deleted: true, updatedAt: 6 }, blind).record;
    expect(merge('journal', { ...onPhone, updatedAt: 7 }, both).rescued).toMatchObject([
      { text: 'From the phone' },
    ]);
  });

  test.each([
    ['a delete that saw the text', onPhone, { ...onPhone, deleted: true, updatedAt: 9 }],
    ['text that its writer deleted', { ...onPhone, deleted: true, updatedAt: 6 }, onPad],
    ['the same words on both devices', onPhone, rewritten(first, 'pad', 7, onPhone.text)],
    ['blank text', rewritten(first, 'phone', 5, ' '), onPad],
  ])('%s rescues nothing', (_, a, b) => {
    expect(merge('journal', a, b).rescued).toEqual([]);
  });

  test('two texts written in the same millisecond both survive', () => {
    const { record, rescued } = merge('journal', onPhone, rewritten(first, 'pad', 5, 'Twin'));
    expect([record.text, rescued[0].text].sort()).toEqual(['From the phone', 'Twin']);
  });
});
