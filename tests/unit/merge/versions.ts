import fc from 'fast-check';

export const run = (changes = {}) => ({
  id: 'run',
  updatedAt: 1,
  deleted: false,
  type: 'minimalist30',
  eventId: null,
  categoryId: null,
  categoryName: null,
  target: null,
  startedAt: 1,
  startDay: '2027-01-06',
  endsAt: null,
  endDay: null,
  completedDays: [],
  tickedAt: {},
  resumes: [],
  closedAt: null,
  closedDay: null,
  duplicate: false,
  ...changes,
});

export const entry = (changes = {}) => ({
  id: 'entry',
  updatedAt: 1,
  deleted: false,
  day: '2027-01-06',
  text: 'First words',
  mood: null,
  createdAt: 1,
  textSeen: { phone: 1 },
  otherVersionOf: null,
  ...changes,
});

/** An entry after a device has changed its text. */
export const rewritten = (from, device, at, text) => ({
  ...from,
  text,
  updatedAt: at,
  textSeen: { ...from.textSeen, [device]: at },
});

// Few stamps and few values, so that ties are common.
const stamp = fc.integer({ min: 1, max: 4 });
const tracked = { updatedAt: stamp, deleted: fc.boolean() };
const stampsBy = (...keys) =>
  fc.dictionary(fc.constantFrom(...keys), stamp, { noNullPrototype: true });

const RESUMES = [
  { day: 2, date: '2027-01-09' },
  { day: 2, date: '2027-01-12' },
  { day: 5, date: '2027-01-20' },
];

/** Gives most versions stamps for some of these fields, between their first and their last. */
const edited = (versions, ...fields) =>
  fc.tuple(versions, fc.option(stamp), stampsBy(...fields)).map(([version, made, stamps]) => {
    if (made === null || made >= version.updatedAt) return version;
    const since = Object.entries(stamps).filter(([, at]) => at > made && at <= version.updatedAt);
    return { ...version, changedAt: { '*': made, ...Object.fromEntries(since) } };
  });

const runs = (type) =>
  fc
    .record({
      ...tracked,
      closedAt: fc.option(stamp, { freq: 2 }),
      completedDays: fc.subarray([1, 2, 3]),
      tickedAt: stampsBy('1', '2', '3'),
      resumes: fc.subarray(type === 'minimalist30' ? RESUMES : []),
    })
    .map((changes) =>
      run({ type, ...changes, closedDay: changes.closedAt && `2027-01-1${changes.closedAt}` }),
    );

const tags = fc
  .record(
    { ...tracked, name: fc.constantFrom('a', 'b', 'c'), later: fc.constantFrom(1, 2) },
    { requiredKeys: ['updatedAt', 'deleted', 'name'] },
  )
  .map((changes) => ({ id: 'tag', color: '#000000', ...changes }));

const entries = fc
  .record({
    ...tracked,
    text: fc.constantFrom('', 'a', 'b', 'c'),
    mood: fc.constantFrom(null, 1, 5),
    textSeen: stampsBy('phone', 'pad'),
  })
  .map(entry);

/** Each is a kind, with versions of one record of that kind. */
export const VERSIONS = {
  tag: ['tag', edited(tags, 'name', 'later')],
  game: ['run', edited(runs('minimalist30'), 'closedAt', 'resumes')],
  event: ['run', edited(runs('seasonal'), 'closedAt', 'completedDays')],
  entry: ['journal', edited(entries, 'text', 'mood')],
};
