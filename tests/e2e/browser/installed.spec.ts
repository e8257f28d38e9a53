import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeInstallable } from '../../../scripts/lib/installable.mjs';
import { startHost } from '../../support/staticHost';
import { expect, test } from '../fixtures';

test.use({ serviceWorkers: 'allow' });

async function install(page, url) {
  await page.goto(`${url}/`);
  await page.getByTestId('log-one').click();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Resolves to how the download of the host's present build ended. */
const checkForUpdate = (page) =>
  page.evaluate(async () => {
    const { installing, waiting } = await (await navigator.serviceWorker.ready).update();
    const worker = installing ?? waiting;
    while (worker.state === 'installing')
      await new Promise((done) => (worker.onstatechange = done));
    return worker.state;
  });

/** A copy of the build whose page is marked as the next one. */
async function nextBuild(folder) {
  cpSync('dist', folder, { recursive: true, filter: (path) => !path.endsWith('sw.js') });
  const page = readFileSync('dist/index.html', 'utf8').replace('<body>', '<body data-next>');
  writeFileSync(join(folder, 'index.html'), page);
  await makeInstallable(folder, '');
  return folder;
}

for (const [place, folder, base] of [
  ['the root of a site', 'dist', ''],
  ['a sub-path', '.cache/sub-path', '/apps/declutter'],
]) {
  test(`from ${place}, with the server stopped, a reload logs, shows every tab and saves a backup`, async ({
    page,
  }) => {
    const host = await startHost(folder, base);
    await install(page, host.url);
    host.stop();

    await page.reload();
    await page.getByTestId('log-one').click();
    await expect(page.getByTestId('total-all')).toHaveText('2');
    for (const tab of ['Items', 'Challenges', 'Insights', 'Settings']) {
      await page.getByTestId(`tab-${tab.toLowerCase()}`).click();
      await expect(page.getByRole('heading', { level: 1, name: tab })).toBeVisible();
    }
    await expect(page).toHaveURL(`${host.url}/settings`);
    await page.reload();
    const download = page.waitForEvent('download');
    await page.getByTestId('backup-save').click();
    expect((await download).suggestedFilename()).toMatch(/^declutter-backup-.*\.zip$/);
    expect(await page.evaluate(() => document.fonts.check('16px Ionicons'))).toBe(true);

    await page.goto(`${host.url}/progress/goal`);
    await expect(page.getByTestId('goal-save')).toBeVisible();
  });
}

test('the browser finds a sound manifest and its icons', async ({ page, context, host }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(host.url);
  const { errors, data, url } = await (
    await context.newCDPSession(page)
  ).send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(new URL(src, url).href)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('an update waits while the user types, comes with the next start, and keeps the data', async ({
  page,
  context,
  host,
}, { outputDir }) => {
  await install(page, host.url);
  await page.getByTestId('latest-row').click();
  await page.getByTestId('item-name').fill('Half a na');
  host.folder = await nextBuild(outputDir);
  expect(await checkForUpdate(page)).toBe('installed');

  const second = await context.newPage();
  await second.goto(host.url);
  await expect(second.getByText('Open in another tab', { exact: true })).toBeVisible();
  await second.close();
  await expect(page.getByTestId('item-name')).toHaveValue('Half a na');
  await expect(page.locator('[data-next]')).toHaveCount(0);
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('latest-row')).toContainText('Half a na');

  host.stop();
  await expect(async () => {
    await page.goto('about:blank');
    await page.waitForTimeout(500);
    await page.goto(host.url);
    expect(await page.locator('[data-next]').count()).toBe(1);
  }).toPass({ timeout: 60_000 });
  await expect(page.getByTestId('latest-row')).toContainText('Half a na');
});

test('a bundle that is cut short in the HTTP cache is fetched again', async ({ page, host }) => {
  const [bundle] = /_expo[^"]*screens-\w+\.js/.exec(readFileSync('dist/sw.js', 'utf8'));
  await page.goto(`${host.url}/metadata.json`);
  host.intercept = (_, response) =>
    response.writeHead(200, { 'Cache-Control': 'max-age=600' }).end('// cut');
  await page.evaluate(async (path) => (await fetch(path)).text(), bundle);
  host.intercept = undefined;
  const ending = await page.evaluate(async () => {
    const { installing } = await navigator.serviceWorker.register('sw.js');
    return new Promise((done) => (installing.onstatechange = () => done(installing.state)));
  });
  expect(ending).toBe('installed');
});

test('an update with a file from another build is not taken', async ({ page, host }, {
  outputDir,
}) => {
  await install(page, host.url);
  host.folder = await nextBuild(outputDir);
  cpSync('dist/index.html', join(outputDir, 'index.html'));
  expect(await checkForUpdate(page)).toBe('redundant');
  host.stop();
  await page.reload();
  await expect(page.getByTestId('total-all')).toHaveText('1');
});
