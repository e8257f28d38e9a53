import { createLabel, deleteLabel, editLabel } from '@/application/catalog/commands';
import * as challenges from '@/application/challenges/commands';
import { saveKept } from '@/application/decide/commands';
import { editItem } from '@/application/items/commands';
import { logItem, logOne, undoLog } from '@/application/logging/commands';
import { saveGoal, saveStartingCount } from '@/application/progress/commands';
import { deleteRecords } from '@/application/records';
import { withUndo } from '@/application/undo';
import { statusOf } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import { OUTCOMES } from '@/domain/outcomes';

/** Mostly one of the first few, so that devices often work on the same record. */
export function liveId({ pick, random }, { disk }, table) {
  const limit = random() < 0.7 ? 2 : 100;
  const query = `SELECT id FROM ${table} WHERE NOT deleted ORDER BY id LIMIT ?`;
  return pick(disk.database.prepare(query).pluck().all(limit));
}

const liveState = ({ app }) => app.liveState.getState();

async function write(editor, content) {
  editor?.edit(content);
  await editor?.flush();
}

async function takePhoto(app) {
  const name = `${app.newId()}.jpg`;
  await app.photoFiles.write(name, new TextEncoder().encode(name));
  return name;
}

const photosIn = (editor) => editor?.state.getState().content.photos ?? [];

const onEntry = (act) => async (world, device) => {
  const id = liveId(world, device, 'journal');
  if (id) await act(world, device, await device.journal.open(id));
};

const onRun = (act) => async (world, device) => {
  const { tally, today } = liveState(device);
  const facts = world.pick(tally.runs);
  if (facts) await act(world, device.app, statusOf(facts, { now: device.app.clock.now(), today }));
};

const undoably = async ({ app, undos }, action) => undos.push((await withUndo(app, action)).undo);

const remove = (kind, table) => async (world, device) => {
  const id = liveId(world, device, table);
  if (id) await undoably(device, (app) => deleteRecords(app, kind, [id]));
};

const labelDraft = ({ pick }) => ({
  name: pick(['Loft', 'LOFT', 'Shed', 'Toys']),
  color: '#C0583A',
});

/** What a person does, through the app's own commands, each with its weight. */
export const USER = {
  tap: [4, (_, { app }) => void logOne(app)],
  tapAndUndo: [1, (_, { app }) => undoLog(app, logOne(app).id)],
  logPhoto: async ({ word }, { app }) =>
    logItem(app, { name: word(), beforePhoto: await takePhoto(app) }),
  editItem: [
    8,
    async (world, device) => {
      const id = liveId(world, device, 'items');
      const { catalog, today } = liveState(device);
      const details = {
        name: world.word(),
        note: world.pick([null, world.word()]),
        quantity: world.pick([1, 2, 30]),
        outcome: world.pick(OUTCOMES),
        categoryId: world.pick(catalog.categories)?.id ?? null,
        tagIds: catalog.tags.map((tag) => tag.id),
        day: addDays(today, -world.pick([0, 1, 2])),
      };
      const some = Object.entries(details).filter(() => world.random() < 0.3);
      if (id) await editItem(device.app, id, Object.fromEntries(some));
    },
  ],
  deleteItem: [2, remove('item', 'items')],
  deleteEntry: [
    2,
    onEntry(async (_, device, editor) => editor && device.undos.push(await editor.remove())),
  ],
  deleteKept: remove('keep', 'keeps'),
  undo: [2, (_, device) => device.undos.pop()?.()],

  newEntry: [2, ({ word }, { journal }) => write(journal.begin(), { text: word() })],
  rewrite: [8, onEntry(({ word }, _, editor) => write(editor, { text: word() }))],
  redate: onEntry(({ pick }, device, editor) =>
    write(editor, { day: addDays(liveState(device).today, -pick([1, 2, 3])) }),
  ),
  setMood: [2, onEntry(({ pick }, _, editor) => write(editor, { mood: pick([1, 3, 5]) }))],
  addPhoto: [
    4,
    onEntry(async (_, { app }, editor) =>
      write(editor, { photos: [...photosIn(editor), await takePhoto(app)] }),
    ),
  ],
  removePhoto: [
    2,
    onEntry((_, __, editor) => write(editor, { photos: photosIn(editor).slice(1) })),
  ],

  newLabel: (world, { app }) =>
    createLabel(app, world.pick(['category', 'tag']), labelDraft(world)),
  async changeLabel(world, device) {
    const { categories, tags } = liveState(device).catalog;
    const [kind, labels] = world.pick([
      ['category', categories.slice(-2)],
      ['tag', tags],
    ]);
    const label = world.pick(labels);
    if (label)
      await world.pick([editLabel, deleteLabel])(device.app, kind, label, labelDraft(world));
  },
  keep: ({ word }, { app }) => saveKept(app, word(), [true, true, false, true]),
  setGoal({ pick }, device) {
    const { today } = liveState(device);
    return saveGoal(device.app, { target: pick([50, 500]), startDay: today, endDay: today });
  },
  setStartingCount: ({ pick }, device) =>
    saveStartingCount(device.app, { count: pick([40, 600]), day: liveState(device).today }),
  deleteStartingCount: remove('startingCount', 'starting_counts'),

  startRun: [
    2,
    ({ pick }, { app }) => {
      const plan = { categoryId: 'category-storage', target: 5, deadline: null };
      const { startSprint, startGame, joinEvent, startAttack } = challenges;
      return pick([startSprint, startGame, joinEvent, joinEvent, () => startAttack(app, plan)])(
        app,
      );
    },
  ],
  tick: [
    5,
    onRun(({ pick, random }, app, { run, openDays = [] }) =>
      challenges.tickTask(app, run.id, pick(openDays), random() < 0.7),
    ),
  ],
  decide: [
    2,
    onRun(({ pick }, app, { run }) => {
      const { closeRun, carryOn } = challenges;
      return pick([closeRun, closeRun, carryOn])(app, run.id);
    }),
  ],
  resumeGame: [
    4,
    (_, device) => {
      const game = liveState(device).tally.runs.find(({ run }) => run.type === 'minimalist30');
      return game && challenges.carryOn(device.app, game.run.id);
    },
  ],
  async reopenRun(world, device) {
    const id = liveId(world, device, 'runs');
    if (id) await challenges.carryOn(device.app, id);
  },
  async removeRun(world, device) {
    const id = liveId(world, device, 'runs');
    if (id) await undoably(device, (app) => challenges.removeRun(app, id));
  },
};
