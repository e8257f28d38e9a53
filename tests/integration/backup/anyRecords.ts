import fc from 'fast-check';
import { addDays } from '@/domain/days';
import { OUTCOMES } from '@/domain/outcomes';

const id = fc.uuid();
const moment = fc.integer({ min: 0, max: 4e12 });
const day = fc.integer({ min: 0, max: 4000 }).map((offset) => addDays('2017-01-01', offset));
const text = (minLength = 0) => fc.string({ unit: 'binary', minLength, maxLength: 30 });
const labelName = text(1).filter((name) => name.trim() !== '');
const color = fc.constantFrom('#C0583A', '#4877bc');
const photoName = id.map((name) => `${name}.jpg`);
const photo = fc.option(photoName);
const plain = { noNullPrototype: true };

/** Records with these fields, and now and then the optional ones and one that no release knows. */
function some(fields, optional = {}) {
  const always = { id, updatedAt: moment, deleted: fc.boolean(), ...fields };
  const later = fc.constantFrom(null, 'words', [1, { nested: null }]);
  const changedAt = fc.record({ '*': moment, later: moment }, plain);
  const requiredKeys = Object.keys(always);
  return fc.uniqueArray(
    fc.record({ ...always, ...optional, later, changedAt }, { ...plain, requiredKeys }),
    {
      selector: (record) => record.id,
      maxLength: 5,
    },
  );
}

/** A few valid records of every kind, tombstones among them. */
export const anyRecords = fc.record({
  category: some({ name: labelName, color, sortOrder: fc.integer() }),
  tag: some({ name: labelName.map((name) => name.replaceAll(';', ',')), color }),
  goal: some({ target: fc.integer({ min: 1, max: 1e6 }), startDay: day }, { paceDay: day }).map(
    (goals) => goals.map((goal) => ({ ...goal, endDay: addDays(goal.startDay, 30) })),
  ),
  startingCount: some({ count: fc.integer({ min: 1, max: 1e6 }), day }),
  keep: some({
    label: text(),
    answers: fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }),
    decidedAt: moment,
  }),
  journal: some(
    {
      day,
      text: text(),
      mood: fc.option(fc.integer({ min: 1, max: 5 })),
      createdAt: moment,
      textSeen: fc.dictionary(id, moment, plain),
      otherVersionOf: fc.option(id),
    },
    {
      photos: fc.uniqueArray(photoName, { minLength: 1, maxLength: 4 }),
      photoStamps: fc.dictionary(photoName, moment, { ...plain, maxKeys: 2 }),
      overflow: text(1),
    },
  ),
  run: some({
    type: fc.constantFrom('sprint', 'minimalist30', 'categoryAttack', 'seasonal'),
    eventId: id,
    categoryId: id,
    categoryName: fc.option(text()),
    target: fc.integer({ min: 5, max: 200 }),
    startedAt: moment,
    startDay: day,
    endsAt: moment,
    endDay: day,
    completedDays: fc.array(fc.integer({ min: 1, max: 60 })),
    tickedAt: fc.dictionary(fc.integer({ min: 1, max: 60 }).map(String), moment, plain),
    resumes: fc.array(fc.record({ day: fc.integer({ min: 1, max: 30 }), date: day }, plain), {
      maxLength: 1,
    }),
    closedAt: fc.option(moment),
    closedDay: fc.option(day),
    duplicate: fc.boolean(),
  }),
  item: some({
    name: fc.option(text()),
    quantity: fc.integer({ min: 1, max: 999 }),
    categoryId: fc.option(id),
    outcome: fc.constantFrom(...OUTCOMES),
    tagIds: fc.array(id),
    note: fc.option(text()),
    removedAt: moment,
    day,
    challengeRunId: fc.option(id),
    beforePhoto: photo,
    afterPhoto: photo,
    createdAt: moment,
  }),
});
