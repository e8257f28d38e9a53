import { t } from 'i18next';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { createLabel, editLabel } from '@/application/catalog/commands';
import { startAttack, startSprint } from '@/application/challenges/commands';
import { chooseLanguage, chosenLanguage, followLanguage, speakAsSet } from '@/application/language';
import { logItem } from '@/application/logging/commands';
import { openNudges } from '@/application/nudges/nudges';
import { createCalendar } from '@/domain/calendar';
import { categoryOf } from '@/domain/catalog';
import { criteriaOf } from '@/domain/itemFilter';
import { loadTranslations } from '@/i18n';
import { formatDay, formatTime } from '@/i18n/format';
import { LANGUAGES, speak, spoken } from '@/i18n/spoken';
import { fakeDevice } from '../../support/fakeDevice';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { openTestApp } from '../../support/testApp';

loadTranslations();
afterEach(async () => {
  vi.restoreAllMocks();
  await speak([]);
});

const KITCHEN = 'category-kitchen';
const catalogOf = (app) => app.liveState.getState().catalog;
const kitchenOf = (app) => categoryOf(catalogOf(app), KITCHEN);

async function choose(app, language) {
  await chooseLanguage(app, language);
  await app.clock.advance(2000);
}

async function openIn(language) {
  const app = await openTestApp();
  onTestFinished(followLanguage(app));
  await choose(app, language);
  return app;
}

test.each([
  [['de-AT'], 'de'],
  [['cs-CZ', 'pl', 'de'], 'pl'],
  [['en-IE', 'fr'], 'en'],
  [['ja-JP'], 'en'],
])('a device that prefers %j speaks %s', async (languages, code) => {
  await speakAsSet(fakeDevice({ languages }));
  expect(spoken.getState()).toBe(code);
});

test('a choice outlasts a restart, and one that does not download changes nothing', async () => {
  const app = await openIn('de');
  vi.spyOn(LANGUAGES.fr, 'load').mockRejectedValue(new Error('offline'));
  expect(await chooseLanguage(app, 'fr')).toBe(false);
  await speak([]);
  await speakAsSet(app);
  expect([chosenLanguage(app), spoken.getState()]).toEqual(['de', 'de']);
  await choose(app, null);
  expect([chosenLanguage(app), spoken.getState()]).toEqual([null, 'en']);
});

test.each([
  ['en-AT', 'de', '6. Jänner', /^15:00$/],
  ['es-US', 'en', 'January 6', /^3:00\sPM$/],
  ['en-US', 'fr', '6 janvier', /^3:00\sPM$/],
  ['pt-BR', 'pt', '6 de janeiro', /^15:00$/],
])('on a device in %s, a date in %s is %s', async (device, language, date, time) => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    return new DateTimeFormat(locale ?? device, options);
  });
  await speak([language]);
  expect(formatDay('2027-01-06', 'dayMonth')).toBe(date);
  expect(
    formatTime(
      Date.UTC(2027, 0, 6, 15),
      createCalendar(() => 0),
    ),
  ).toMatch(time);
});

test('a starter category follows the language, through a new colour, until it is renamed', async () => {
  const app = await openIn('de');
  expect(catalogOf(app).categories.map(({ name }) => name)).toEqual(
    Object.values(LANGUAGES.de.categories),
  );
  expect(await app.sql.query('SELECT id FROM categories WHERE unsent')).toEqual([]);
  await editLabel(app, 'category', kitchenOf(app), { name: 'Küche', color: '#36A036' });
  expect(await app.sql.query('SELECT name FROM categories WHERE unsent')).toEqual([
    { name: 'Kitchen' },
  ]);
  await choose(app, 'pl');
  expect(kitchenOf(app)).toMatchObject({ name: 'Kuchnia', color: '#36A036' });
  await editLabel(app, 'category', kitchenOf(app), { name: 'Spiżarnia', color: '#36A036' });
  await choose(app, 'en');
  expect(kitchenOf(app).name).toBe('Spiżarnia');
});

test.each(['en', 'de', 'fr'])(
  'in %s, "küche" is the kitchen when typed or searched',
  async (code) => {
    const app = await openIn(code);
    const made = await createLabel(app, 'category', { name: 'küche', color: '#36A036' });
    expect(made.problem).toEqual({ code: 'duplicateName' });
    expect(criteriaOf({ search: 'küche' }, catalogOf(app)).words[0].categoryIds).toEqual([KITCHEN]);
    expect(criteriaOf({ search: 'rop' }, catalogOf(app)).words[0].categoryIds).toEqual([]);
  },
);

test('a Küche that an earlier release stored beside Kitchen is one category with it', async () => {
  const app = await openIn('fr');
  const own = {
    id: 'a',
    name: 'Küche',
    color: '#36A036',
    sortOrder: 9,
    updatedAt: 1,
    deleted: false,
  };
  await app.write(({ records }) => records.put('category', [own]));
  expect(kitchenOf(app)).toMatchObject({ name: 'Küche', ids: ['a', KITCHEN] });
  await startAttack(app, { categoryId: KITCHEN, target: 20, deadline: null });
  await logItem(app, { categoryId: 'a', quantity: 3 });
  expect(app.liveState.getState().tally.runs[0].count).toBe(3);
});

test('a running attack and the waiting reminders change language at once', async () => {
  const app = await openIn('en');
  const schedule = vi.fn();
  const notifier = {
    schedule,
    permission: async () => 'granted',
    clearShown: async () => {},
    onTap() {},
  };
  const { reminders } = openNudges(app, notifier, { hold() {}, release() {} }, () => {});
  await startAttack(app, { categoryId: KITCHEN, target: 20, deadline: null });
  await startSprint(app);
  await reminders.turnOn(['sprintReminder']);
  await choose(app, 'de');
  const titles = schedule.mock.calls.flat(2).map(({ title }) => title);
  expect(titles).toEqual(['Time’s up', t('reminders.sprintTitle')]);
  expect(app.liveState.getState().tally.runs.map(({ run }) => run.categoryName)).toContain('Küche');
});

test('a download that fails late leaves a later choice alone', async () => {
  const app = await openIn('de');
  let fail;
  vi.spyOn(LANGUAGES.fr, 'load').mockReturnValue(new Promise((_, reject) => (fail = reject)));
  const french = chooseLanguage(app, 'fr');
  await choose(app, 'pl');
  fail(new Error('offline'));
  await french;
  expect([chosenLanguage(app), spoken.getState()]).toEqual(['pl', 'pl']);
});

test.each(['Kochnische', 'Kitchen'])(
  'a German and a Polish device share one kitchen, also once it is renamed %s',
  async (name) => {
    const { phone, pad } = await openPair();
    // One program speaks one language, so the devices take turns.
    async function pickUp(app, language) {
      await speak([language]);
      await syncAll(phone, pad);
      await app.readAgain('category');
      expect(catalogOf(app).categories).toHaveLength(6);
      return kitchenOf(app);
    }
    const color = '#36A036';
    await editLabel(pad, 'category', await pickUp(pad, 'pl'), { name: 'Kuchnia', color });
    await logItem(pad, { categoryId: KITCHEN, quantity: 2 });

    expect(await pickUp(phone, 'de')).toMatchObject({ name: 'Küche', color });
    await logItem(phone, { categoryId: KITCHEN });
    await editLabel(phone, 'category', kitchenOf(phone), { name, color });
    expect(kitchenOf(phone).name).toBe(name);

    expect(await pickUp(pad, 'pl')).toMatchObject({ name, color, ids: [KITCHEN] });
    expect(pad.total()).toBe(3);
  },
);
