import { test as base, expect } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { copyDatabase, replaceDatabase } from '../support/browserDatabase';
import { openTestApp } from '../support/testApp';

/** Runs in the page: while `window.storageFull` is set, SQLite's commits fail. */
function makeStorageBreakable() {
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message, ...rest) {
    if (!window.storageFull || message.data?.source !== 'COMMIT') {
      return post.call(this, message, ...rest);
    }
    const data = { id: message.id, error: 'database or disk is full' };
    setTimeout(() => this.dispatchEvent(new MessageEvent('message', { data })));
  };
}

export const test = base.extend({
  /** The production build, as a plain static server gives it. */
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixtures' needs from this pattern
    async ({}, use) => {
      const server = createServer(sirv('dist', { single: true }));
      await once(server.listen(0, '127.0.0.1'), 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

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
        await page.getByRole('main').waitFor();
      },
      async tap(times = 1) {
        for (let count = 0; count < times; count++) await page.getByTestId('log-one').click();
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
