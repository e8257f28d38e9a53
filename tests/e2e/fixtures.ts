import { expect, test as base } from '@playwright/test';
import { copyDatabase, replaceDatabase } from '../support/browserDatabase';
import { startHost } from '../support/staticHost';
import { openTestApp } from '../support/testApp';

/** Runs in the page: while `window.storageFull` is set, SQLite's commits fail. */
function makeStorageBreakable() {
  const post = Worker.prototype.postMessage;
  const inserts = new Set();
  let inTransaction = false;
  Worker.prototype.postMessage = function (message, ...rest) {
    const { source = '', nativeStatementId: statement } = message.data ?? {};
    if (source.startsWith('INSERT')) inserts.add(statement);
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(source)) inTransaction = source.startsWith('BEGIN');
    const commitsItself = message.type === 'run' && inserts.has(statement) && !inTransaction;
    if (!window.storageFull || !(source === 'COMMIT' || commitsItself)) {
      return post.call(this, message, ...rest);
    }
    const data = { id: message.id, error: 'database or disk is full' };
    setTimeout(() => this.dispatchEvent(new MessageEvent('message', { data })));
  };
}

/** The page hears of a change in its next frame, and is idle once it has rendered that. */
export const drawn = (page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
  });

export const test = base.extend({
  /** The production build, as a plain static server gives it. */
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures' needs from this pattern
    async ({}, use) => {
      const host = await startHost();
      await use(host.url);
      host.stop();
    },
    { scope: 'worker' },
  ],

  /** A host of this test's own, which it may break or stop. */
  // eslint-disable-next-line no-empty-pattern -- as above
  host: async ({}, use) => {
    const host = await startHost();
    await use(host);
    host.stop();
  },

  baseURL: ({ site }, use) => use(site),

  /** Drives the app. Any uncaught error in the page fails the test. */
  app: async ({ page, site, timezoneId }, use) => {
    process.env.TZ = timezoneId;
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await page.addInitScript(makeStorageBreakable);
    await use({
      /** Times are local to the test's zone. `seed` is given an app on the database first. */
      async open(path = '/', { now = '2027-01-06T10:00', seed = undefined } = {}) {
        await page.clock.setSystemTime(new Date(now));
        if (seed) {
          const seeded = await openTestApp({ now });
          await seed(seeded);
          await seeded.settled();
          await replaceDatabase(page, site, seeded.sql.database.serialize());
        }
        await page.goto(path);
        // Home's frame comes ahead of its toasts and Latest, so it is whole once Latest is there.
        const other = page.getByRole('main').filter({ hasNot: page.getByTestId('total-all') });
        await other
          .or(page.getByRole('heading', { level: 2 }))
          .first()
          .waitFor();
      },
      async tap(times = 1) {
        for (let count = 0; count < times; count++) await page.getByTestId('log-one').click();
      },
      /** Sets a category, an outcome or a tag for the next taps, each by its name. */
      async chooseDetails(...names) {
        await page.getByTestId('tap-details').last().press('Enter');
        for (const name of names) await page.getByRole('radio', { name }).press('Enter');
        await page.getByTestId('tap-details-done').press('Enter');
        await page.getByTestId('tap-details-done').waitFor({ state: 'detached' });
      },
      /** react-native-web's Modal listens for Escape only from the frame after it has taken its role. */
      async escapeDialog() {
        await page.getByRole('dialog').waitFor();
        await drawn(page);
        await page.keyboard.press('Escape');
      },
      setTime: (time) => page.clock.setSystemTime(new Date(time)),
      setStorageFull: (full) => page.evaluate((value) => (window.storageFull = value), full),
      /** Closes the app and queries its database. */
      rows: async (statement) => (await copyDatabase(page, site)).query(statement),
    });
    expect(errors).toEqual([]);
  },
});

export { expect };
