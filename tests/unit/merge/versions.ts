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
  state: 'active',
  completedDays: [],
  tickedAt: {},
  unofficial: false,
  failureSeen: null,
  closedAt: null,
  result: null,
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

const PICK_UPS = [
  { day: 2, date: '2027-01-09' },
  { day: 2, date: '2027-01-12' },
  { day: 5, date: '2027-01-20' },
];

const runs = (type) =>
  fc
    .record({
      ...tracked,
      state: fc.constantFrom('active', 'completed', 'abandoned'),
      closedAt: fc.option(stamp, { freq: 2 }),
      completedDays: fc.subarray([1, 2, 3]),
      tickedAt: stampsBy('1', '2', '3'),
      unofficial: fc.boolean(),
      failureSeen: fc.constantFrom(null, '2027-01-02', '2027-01-09'),
      pickUps: fc.subarray(type === 'minimalist30' ? PICK_UPS : []),
    })
    .map(({ pickUps, ...changes }) =>
      run({
        type,
        ...changes,
        result: changes.closedAt && changes.completedDays.length,
        ...(pickUps.length > 0 && { pickUps }),
      }),
    );

/** Each is a kind, with versions of one record of that kind. */
export const VERSIONS = {
  tag: [
    'tag',
    fc
      .record({ ...tracked, name: fc.constantFrom('a', 'b', 'c') })
      .map((changes) => ({ id: 'tag', color: '#000000', ...changes })),
  ],
  game: ['run', runs('minimalist30')],
  event: ['run', runs('seasonal')],
  entry: [
    'journal',
    fc
      .record({
        ...tracked,
        text: fc.constantFrom('', 'a', 'b', 'c'),
        mood: fc.constantFrom(null, 1, 5),
        textSeen: stampsBy('phone', 'pad'),
      })
      .map(entry),
  ],
};
