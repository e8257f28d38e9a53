import { readFileSync } from 'node:fs';
import { expect, test } from '../fixtures';

const NOT_DOWNLOADED = /did not download/;

const refuse = (pattern) => (request, response) =>
  pattern.test(request.url) && response.writeHead(503).end();

/** As a host does that has lost a file, and lets the browser keep its answer. */
const answerWithPage = (pattern) => (request, response) =>
  pattern.test(request.url) &&
  response
    .writeHead(200, { 'Content-Type': 'text/html', 'Cache-Control': 'max-age=600' })
    .end(readFileSync('dist/index.html'));

async function expectToLog(page, total = '1') {
  await page.getByTestId('log-one').click();
  await expect(page.getByTestId('total-all')).toHaveText(total);
  await page.getByTestId('latest-row').first().waitFor();
  await page.reload();
  await expect(page.getByTestId('total-all')).toHaveText(total);
}

test('a pool with too few files does no harm, after a first start that was cut off or with data', async ({
  page,
  host,
}) => {
  await page.goto(`${host.url}/metadata.json`);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await page.goto(host.url);
  await expectToLog(page);

  await page.goto(`${host.url}/metadata.json`);
  const removeSpareFiles = async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for (const [name, file] of await Array.fromAsync(pool.entries())) {
      if ((await file.getFile()).size <= 4096) await pool.removeEntry(name);
    }
  };
  await expect(() => page.evaluate(removeSpareFiles)).toPass();
  await page.goto(host.url);
  await expectToLog(page, '2');
});

for (const quotaSize of [2_000, 20_000, 100_000]) {
  test(`a first visit with room for ${quotaSize} bytes says so, and starts once there is space`, async ({
    page,
    context,
    host,
  }) => {
    const cdp = await context.newCDPSession(page);
    await cdp.send('Storage.overrideQuotaForOrigin', { origin: host.url, quotaSize });
    await page.goto(host.url);
    await expect(page.getByText(/free some space/i)).toBeVisible();
    await cdp.send('Storage.overrideQuotaForOrigin', { origin: host.url });
    await page.reload();
    await expectToLog(page);
  });
}

for (const [file, pattern] of [
  ['SQLite', /\.wasm$/],
  ['the worker', /worker-/],
]) {
  for (const [fault, intercept] of [
    ['is refused', refuse],
    ['comes as a page', answerWithPage],
  ]) {
    test(`when ${file} ${fault}, the app says so and Try again opens Home`, async ({
      page,
      host,
    }) => {
      host.intercept = intercept(pattern);
      await page.goto(host.url);
      await expect(page.getByText(NOT_DOWNLOADED)).toBeVisible();
      host.intercept = undefined;
      await page.getByRole('button', { name: 'Try again' }).click();
      await expectToLog(page);
    });
  }
}

test('when the second bundle comes as a page, Home still logs and a retry brings the rest', async ({
  page,
  host,
}) => {
  host.intercept = answerWithPage(/screens-/);
  await page.goto(host.url);
  await page.getByTestId('log-one').click();
  await page.getByTestId('tab-settings').click();
  await expect(page.getByText(NOT_DOWNLOADED)).toBeVisible();
  host.intercept = undefined;
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('latest-row')).toBeVisible();
  await expect(page.getByTestId('total-all')).toHaveText('1');
});

test('while the host is down, Retry leaves the working app in place', async ({ page, host }) => {
  host.intercept = refuse(/screens-/);
  await page.goto(host.url);
  await page.getByTestId('log-one').waitFor();
  await page.getByTestId('tab-settings').click();
  await expect(page.getByText(NOT_DOWNLOADED)).toBeVisible();
  host.intercept = refuse(/./);
  await Promise.all([
    page.waitForResponse(/scripts.json/),
    page.getByRole('button', { name: 'Try again' }).click(),
  ]);
  await page.getByTestId('tab-home').click();
  await page.getByTestId('log-one').click();
  await expect(page.getByTestId('total-all')).toHaveText('1');
});

test('when the first bundle is refused, the page says so', async ({ page, host }) => {
  host.intercept = refuse(/index-/);
  await page.goto(host.url);
  await expect(page.getByText(NOT_DOWNLOADED)).toBeVisible();
});

test('a screen asked for before the second bundle arrives opens once it has', async ({
  page,
  host,
}) => {
  const arrival = new Promise((resolve) => void page.route(/screens-/, resolve));
  await page.goto(host.url);
  await page.getByTestId('add-pile').click();
  await (await arrival).continue();
  await expect(page.getByTestId('pile-save')).toBeVisible();
});

test('the +1 works before the second bundle, and keeps its Undo and its focus afterwards', async ({
  page,
  host,
}) => {
  await page.clock.install();
  const arrival = new Promise((resolve) => void page.route(/screens-/, resolve));
  await page.goto(host.url);
  await page.getByTestId('log-one').click();
  await expect(page.getByTestId('total-all')).toHaveText('1');
  const button = await page.getByTestId('log-one').elementHandle();
  await page.clock.fastForward(6000);
  await (await arrival).continue();
  await expect(page.getByTestId('toast-undo')).toBeVisible();
  await page.clock.fastForward(6000);
  await expect(page.getByTestId('toast-undo')).toBeHidden();
  await expect(page.getByTestId('latest-row')).toBeVisible();
  expect(await button.evaluate((same) => same === document.activeElement)).toBe(true);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('total-all')).toHaveText('2');
});

test('Home gives way to the tab that Back reached before the second bundle', async ({
  page,
  host,
}) => {
  const arrival = new Promise((resolve) => void page.route(/screens-/, resolve));
  await page.goto(host.url);
  await page.getByTestId('log-one').waitFor();
  await page.evaluate(() => history.replaceState(null, '', '/settings'));
  await (await arrival).continue();
  await page.getByTestId('backup-save').click({ trial: true });
  await page.getByTestId('tab-home').click();
  await page.getByTestId('log-one').click({ trial: true });
});
