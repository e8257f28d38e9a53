import { expect, test } from 'vitest';
import { startSprint } from '@/application/challenges/commands';
import { logOne, setPresets } from '@/application/logging/commands';
import { openSmallSteps } from '@/application/nudges/smallSteps';
import { createTwoMinutes } from '@/application/nudges/twoMinutes';
import { deleteRecords } from '@/application/records';
import { addDays } from '@/domain/days';
import { areaOf } from '@/domain/nudges/steps';
import { loadTranslations } from '@/i18n';
import { stepBook } from '@/i18n/steps';
import { attackKitchen, KITCHEN } from '../../support/challenges';
import { openTestApp } from '../../support/testApp';

loadTranslations();

const ALL = Object.values(stepBook()).flatMap(({ steps }) => steps);
const topicOfText = (text) =>
  Object.keys(stepBook()).find((key) => stepBook()[key].steps.includes(text));

async function open() {
  const app = await openTestApp();
  const steps = openSmallSteps(app, stepBook);
  const text = () => steps.state.getState().text;
  async function daily(count) {
    const seen = [];
    while (seen.length < count) {
      seen.push(text());
      await app.wakeAt(`${addDays(app.today(), 1)}T10:00`);
    }
    return seen;
  }
  return { app, steps, text, daily };
}

test('there are 300 different steps, each short enough for a lock screen', () => {
  expect(new Set(ALL).size).toBe(300);
  expect(ALL.filter((step) => step.length > 90 || !/[.?]$/.test(step))).toEqual([]);
});

test('daily use goes round the home, and repeats nothing for eight months', async () => {
  const seen = await (await open()).daily(241);
  expect(new Set(seen.slice(0, 240)).size).toBe(240);
  expect(seen[240]).toBe(seen[0]);
  expect(new Set(seen.slice(0, 8).map(topicOfText)).size).toBe(8);
});

test('an attack gets its own steps first, and none again for three months', async () => {
  const { app, daily } = await open();
  await attackKitchen(app, 200);
  const seen = await daily(88);
  expect(new Set(seen).size).toBe(88);
  expect(new Set(seen.slice(0, 29).map(topicOfText))).toEqual(new Set(['kitchen']));
});

test('the chip outranks the attack, and each keeps its step for the day', async () => {
  const { app, steps, text } = await open();
  await attackKitchen(app);
  const kitchen = text();
  await setPresets(app, { categoryId: 'category-books' });
  expect([topicOfText(text()), steps.state.getState().category]).toEqual(['books', 'Books']);
  await setPresets(app, { categoryId: KITCHEN });
  expect(text()).toBe(kitchen);
});

test('a shuffled step outlives a restart, and shuffling never runs out', async () => {
  const { app, steps, text } = await open();
  const seen = Array.from({ length: 500 }, () => (steps.shuffle(), text()));
  expect(new Set(seen.slice(0, 240)).size).toBe(240);
  expect(seen.filter((step, index) => !step || step === seen[index - 1])).toEqual([]);
  expect(openSmallSteps(await app.restart(), stepBook).state.getState().text).toBe(seen.at(-1));
});

test.each([1, 2, 3, 7, 14])('the step foretold for %i days on is the one shown', async (days) => {
  const { app, steps, text } = await open();
  await attackKitchen(app, 50, addDays(app.today(), 2));
  await setPresets(app, { categoryId: 'category-books' });
  const day = addDays(app.today(), days);
  const foretold = steps.textOn(day);
  await app.wakeAt(`${day}T18:00`);
  expect(text()).toBe(foretold);
});

test('a home with no category for children gets no steps about them', async () => {
  const { app, daily } = await open();
  await deleteRecords(app, 'category', ['category-kids']);
  expect((await daily(30)).map(topicOfText)).not.toContain('kids');
});

test.each([
  ['Küche', KITCHEN, 'kitchen'],
  ['Garage', KITCHEN, 'storage'],
  ['Hobbies', 'category-kids', 'any'],
  ['BATHROOM', 'new', 'bathroom'],
  ['Kids’ clothes', 'new', 'kids'],
  ['Old shoes', 'new', 'hall'],
  ['Bookkeeping', 'new', 'any'],
  ['釣り', 'new', 'any'],
])('%s (%s) has the steps of %s', (name, id, topic) => {
  expect(areaOf(stepBook(), { name, ids: [id] })).toBe(topic);
});

test.each(['[{"topic":', '7', '[null,{"topic":"attic","index":1}]'])(
  'a log of %s is dropped',
  async (log) => {
    const app = await openTestApp();
    app.stash.set('small-steps', log);
    expect(ALL).toContain(openSmallSteps(app, stepBook).state.getState().text);
  },
);

async function startCountdown() {
  const app = await openTestApp();
  const screen = { awake: false };
  const timer = createTwoMinutes(app, {
    hold: () => (screen.awake = true),
    release: () => (screen.awake = false),
  });
  timer.start();
  const said = () => app.notices.state.getState().notices.flatMap(({ text }) => text ?? []);
  return { app, timer, screen, said };
}

test('two minutes keep the screen on, end with their count, and store no run', async () => {
  const { app, timer, screen, said } = await startCountdown();
  logOne(app);
  logOne(app);
  await app.clock.advance(119_999);
  expect([screen.awake, said()]).toEqual([true, []]);
  await app.clock.advance(1);
  expect([timer.state.getState(), screen.awake]).toEqual([null, false]);
  expect(said()).toEqual(['Time’s up: 2 things in two minutes.']);
  expect(await app.store.read(({ records }) => records.live('run'))).toEqual([]);
});

test.each([
  ['a long sleep', (app) => app.wakeAt('2027-01-06T12:00')],
  ['a clock put back', (app) => app.wakeAt('2027-01-06T09:00')],
  ['a sprint', (app) => startSprint(app)],
])('%s ends the two minutes quietly', async (_, interrupt) => {
  const { app, timer, screen, said } = await startCountdown();
  await interrupt(app);
  await app.clock.advance(1000);
  expect([timer.state.getState(), screen.awake, said()]).toEqual([null, false, []]);
});
