import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankOn, contentOf } from '@/domain/journal/content';
import { applyDraft, newEntry, rewrite } from '@/domain/journal/draft';
import { mergeEntries } from '@/domain/merge/journal';
import { recordSchemas } from '@/domain/schemas/records';

const by = (authorId, now) => ({ authorId, now, newId: () => 'new' });
const first = newEntry(
  'entry',
  { ...blankOn('2027-01-06'), text: 'Bench', photos: ['z.jpg'] },
  by('phone', 1),
);
const edited = (entry, author, changes) =>
  rewrite(entry, { ...contentOf(entry), ...changes }, author) ?? entry;
const merged = (a, b) => mergeEntries(a, b).record;

test('an entry with no photos has no fields for them', () => {
  const plain = edited(newEntry('entry', blankOn('2027-01-06'), by('phone', 1)), by('phone', 2), {
    text: 'Words',
  });
  expect(
    Object.keys(JSON.parse(JSON.stringify(merged(plain, { ...plain, mood: 2 })))).sort(),
  ).toEqual(
    'changedAt createdAt day deleted id mood otherVersionOf text textSeen updatedAt'.split(' '),
  );
});

test('photos added on two devices at once are all kept, in the order of adding', () => {
  const onPhone = edited(first, by('phone', 20), { photos: ['z.jpg', 'c.jpg', 'b.jpg', 'a.jpg'] });
  const onPad = edited(first, by('pad', 10), { photos: ['z.jpg', 'y.jpg', 'x.jpg'] });
  const { record, rescued } = mergeEntries(onPhone, onPad);
  expect(recordSchemas.journal.parse(record).photos.join()).toBe(
    'z.jpg,y.jpg,x.jpg,c.jpg,b.jpg,a.jpg',
  );
  expect(rescued).toEqual([]);
});

test('a removal outlasts a later edit, and a copy that never saw a photo does not remove it', () => {
  const removed = edited(first, by('phone', 5), { photos: [] });
  expect(merged(removed, edited(first, by('pad', 9), { mood: 2 })).photos).toBeUndefined();
  const unaware = { ...first, photos: undefined, photoStamps: undefined, updatedAt: 99 };
  expect(merged(first, unaware).photos).toEqual(['z.jpg']);
});

test('a photo that a delete never saw becomes an entry of its own', () => {
  const added = edited(first, by('pad', 5), { photos: ['z.jpg', 'new.jpg'] });
  const { record, rescued } = mergeEntries(
    added,
    edited(first, by('phone', 9), blankOn(first.day)),
  );
  expect(record.deleted).toBe(true);
  expect(rescued.map((one) => recordSchemas.journal.parse(one))).toMatchObject([
    { text: '', photos: ['new.jpg'], otherVersionOf: 'entry' },
  ]);
});

test('a photo that arrives while another is being added in the editor stays', () => {
  const base = contentOf(first);
  const draft = { id: 'entry', editCount: 1, base, content: { ...base, photos: ['mine.jpg'] } };
  const theirs = edited(first, by('pad', 5), { photos: ['z.jpg', 'theirs.jpg'] });
  expect(applyDraft(draft, theirs, by('phone', 9)).entry.photos).toEqual([
    'theirs.jpg',
    'mine.jpg',
  ]);
});

test('the order and grouping of merges never change the photos', () => {
  const change = fc.tuple(
    fc.integer({ min: 1, max: 6 }),
    fc.shuffledSubarray(['a.jpg', 'b.jpg', 'z.jpg']),
  );
  const copy = fc
    .array(change, { maxLength: 3 })
    .map((changes) =>
      changes.reduce((entry, [now, photos]) => edited(entry, by('any', now), { photos }), first),
    );
  fc.assert(
    fc.property(copy, copy, copy, (a, b, c) => {
      expect(merged(a, b)).toEqual(merged(b, a));
      expect(merged(merged(a, b), c)).toEqual(merged(a, merged(b, c)));
      expect(merged(a, a)).toEqual(a);
    }),
    { seed: 2027 },
  );
});

test('a photo that is put back keeps its place, also after a merge', () => {
  const all = edited(first, by('phone', 5), { photos: ['z.jpg', 'b.jpg', 'a.jpg'] });
  const removed = edited(all, by('phone', 6), { photos: ['z.jpg', 'a.jpg'] });
  const draft = { id: 'entry', editCount: 1, base: contentOf(removed), content: contentOf(all) };
  const { entry } = applyDraft(draft, removed, by('phone', 7));
  expect([entry.photos, merged(entry, removed).photos]).toEqual([all.photos, all.photos]);
});
