import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openJournal } from '@/application/journal/journal';
import { earlierVersions } from '@/application/journal/versions';
import { contentOf, wholeText } from '@/domain/journal/content';
import { settle } from '../../support/fakeDevice';
import { failCommits } from '../../support/nodeSql';
import { openTestApp } from '../../support/testApp';
import {
  afterKill,
  deletedEntries,
  newestNotice,
  holdBackspace,
  live,
  stored,
  versionsOf,
} from './editing';

const ID = 'entry';
const KEY = 'journal-drafts';

/** One person, one entry, and a device whose stash reaches the disk late. */
async function startWorld() {
  const app = await openTestApp();
  const world = {
    app,
    journal: openJournal(app),
    editor: null,
    detach: null,
    undo: null,
    sentences: 0,
    /** Every value that the stash has had. A kill can leave any of them. */
    stashes: [null],
    shownAsSaved: new Set<string>(),
  };
  watchStash(world);
  return world;
}

function watchStash({ app: { stash }, stashes }) {
  const { set } = stash;
  stash.set = (key, value) => {
    if (key === KEY) stashes.push(value);
    set(key, value);
  };
}

async function shown(world) {
  if (!world.editor) {
    world.editor = await world.journal.open(ID, {});
    world.detach = world.editor.attach();
  }
  return world.editor;
}

async function leave(world) {
  const { app, editor, detach } = world;
  if (!editor) return;
  world.editor = null;
  detach();
  await settle();
  world.undo = newestNotice(app)?.undo ?? world.undo;
  app.notices.dismiss(() => true);
}

/** Each is unlike every other, and long enough that losing it is a large cut. */
const sentence = (world) => `<${String(++world.sentences).padStart(3, '0').repeat(8)}>`;
const stateOf = ({ editor }) => editor.state.getState();
const withoutLast = (text) => text.replace(/ ?<\d+>$/, '');
const editing = (changes) => async (world, pick) => (await shown(world)).edit(changes(world, pick));
/** With full storage a command fails, which the screens report. */
const mayFail = (command) =>
  command.catch((error) => expect(error.message).toMatch(/disk is full/));

const STEPS = {
  type: editing((world) => ({ text: `${stateOf(world).content.text} ${sentence(world)}`.trim() })),
  replace: editing((world) => ({ text: sentence(world) })),
  cut: editing((world) => ({ text: withoutLast(stateOf(world).content.text) })),
  clear: editing(() => ({ text: '' })),
  redate: editing((_, pick) => ({ day: `2027-01-0${1 + (pick % 6)}` })),
  mood: editing((_, pick) => ({ mood: pick % 3 || null })),
  photo: editing((_, pick) => ({ photos: pick % 2 ? [`${pick}.jpg`] : [] })),
  async backspace(world) {
    const editor = await shown(world);
    await holdBackspace(world.app, editor, withoutLast(stateOf(world).content.text).length);
  },
  async pause(world) {
    await world.app.clock.advance(500);
    if (world.editor && stateOf(world).status === 'saved') {
      world.shownAsSaved.add(stateOf(world).content.text);
    }
  },
  moment: ({ app }, pick) => app.clock.advance(pick * 10),
  leave,
  async remove(world) {
    await mayFail((await shown(world)).remove().then((undo) => (world.undo = undo)));
    await leave(world);
  },
  async undoTwice({ app, undo, editor, journal }) {
    const unsaved = ['saving', 'failed'].includes(editor?.state.getState().status);
    // Undo under new words that are still unsaved makes two texts, which are rightly both kept.
    if (!undo || unsaved || journal.held.getState().drafts.length) return;
    await mayFail(undo());
    const once = await stored(app, ID);
    await mayFail(undo());
    expect(await stored(app, ID)).toEqual(once);
  },
  async restore(world, pick) {
    const editor = await shown(world);
    const versions = await versionsOf(world.app, editor);
    if (versions.length) await mayFail(editor.restore(versions[pick % versions.length]));
  },
  storage({ app }, pick) {
    app.sql.before = pick % 3 === 0 ? failCommits : undefined;
  },
  async crash(world, pick) {
    world.stashes.length = Math.max(1, world.stashes.length - (pick % 8));
    const { next, journal } = await afterKill(world.app, world.stashes.at(-1));
    Object.assign(world, { app: next, journal, editor: null, undo: null });
    world.stashes.push(next.stash.get(KEY));
    watchStash(world);
  },
};

/** The texts that the screens offer: the entry's, its earlier versions' and Recently deleted's. */
async function reachableTexts({ app }) {
  const entry = await stored(app, ID);
  if (!entry) return [];
  const lists = [
    await deletedEntries(app),
    await app.store.read((tables) =>
      earlierVersions(tables, ID, contentOf(entry), app.clock.now()),
    ),
  ];
  return [wholeText(entry), ...lists.flat().map(({ text }) => text)];
}

test('every text that was shown as saved can still be reached, and none is doubled', async () => {
  const names = [...Object.keys(STEPS), 'type', 'type', 'pause', 'pause', 'pause', 'pause'];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(40));
  let checked = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
      async (steps) => {
        const world = await startWorld();
        for (const [name, pick] of steps) {
          await STEPS[name](world, pick);
          await settle();
          const reachable = await reachableTexts(world);
          const lost = [...world.shownAsSaved].filter(
            (text) => !reachable.some((one) => one.includes(text)),
          );
          expect(lost).toEqual([]);
          const sentences = live(world.app).flatMap(({ text }) => text.match(/<\d+>/g) ?? []);
          expect(sentences).toEqual([...new Set(sentences)]);
          expect(live(world.app).filter(({ id }) => id !== ID)).toEqual([]);
          expect(world.editor && stateOf(world).interruption).toBeNull();
        }
        checked += world.shownAsSaved.size;
      },
    ),
    { seed: 2027, numRuns: Number(process.env.RUNS ?? 150) },
  );
  expect(checked).toBeGreaterThan(150);
}, 300_000);
