import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { launch } from 'puppeteer-core';
import { findFirefox } from '../../scripts/lib/install.mjs';
import { serve } from '../../scripts/lib/serve.mjs';

const { server, url } = await serve('dist', 0);
const scratch = mkdtempSync(join(tmpdir(), 'declutter-firefox-'));
const downloads = folder('downloads');
const errors = [];
let browser;

afterEach(() => browser?.close());
after(() => {
  server.close();
  rmSync(scratch, { recursive: true, force: true });
});

function folder(name) {
  mkdirSync(join(scratch, name), { recursive: true });
  return join(scratch, name);
}

/** Runs in the page. Without a screen, Firefox would cancel its file picker as soon as it opened. */
const holdPickers = () => addEventListener('cancel', (event) => event.stopPropagation(), true);

/** Quits Firefox, starts it on this profile and opens the app. */
async function start(profile, path = '/') {
  if (browser?.connected) await browser.close();
  browser = await launch({
    browser: 'firefox',
    executablePath: findFirefox(),
    userDataDir: folder(profile),
    timeout: 120_000,
    defaultViewport: { width: 390, height: 844 },
    extraPrefsFirefox: {
      'intl.accept_languages': 'en-US',
      // As in Safari and in older Firefox.
      'layout.css.field-sizing.enabled': false,
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
    },
  });
  const page = await browser.newPage();
  page.on('pageerror', (error) => errors.push(error.message));
  await page.evaluateOnNewDocument(holdPickers);
  await page.goto(new URL(path, url).href);
  return page;
}

const byId = (id) => `[data-testid="${id}"]`;
const press = (page, id) => page.locator(byId(id)).click();

async function expectText(page, id, text) {
  const element = await page.waitForSelector(byId(id));
  const shows = (node, wanted) => node.textContent === wanted;
  // After a timeout, the assertion says what was there instead.
  await page.waitForFunction(shows, {}, element, text).catch(() => {});
  assert.equal(await element.evaluate((node) => node.textContent), text);
}

/** Firefox leaves an empty file under the final name until the download ends. */
async function downloadedBackup() {
  for (let tries = 0; tries < 300; tries++, await sleep(100)) {
    const name = readdirSync(downloads).find((file) => /^declutter-backup-.*\.zip$/.test(file));
    if (name && statSync(join(downloads, name)).size > 0) return join(downloads, name);
  }
  assert.fail('No backup was downloaded');
}

test('taps outlast a restart, and their backup restores in another profile', async () => {
  let page = await start('first');
  await press(page, 'log-one');
  await press(page, 'latest-row');
  await page.locator(byId('item-name')).fill('Café jug');
  await press(page, 'item-save');
  await page.waitForSelector(`${byId('latest-row')} ::-p-text(Café jug)`);
  await press(page, 'log-one');
  await press(page, 'log-one');
  // This figure is read from the database, so the taps are stored once it shows.
  await press(page, 'tab-insights');
  await expectText(page, 'outcome-total-undecided', '3');

  page = await start('first');
  await expectText(page, 'total-all', '3');
  await press(page, 'tab-settings');
  await press(page, 'backup-save');
  const backup = await downloadedBackup();

  page = await start('second');
  await press(page, 'log-one');
  await expectText(page, 'total-all', '1');
  await press(page, 'tab-settings');
  await press(page, 'backup-restore');
  await (await page.waitForSelector('input[type=file]')).uploadFile(backup);
  await press(page, 'dialog-confirm');
  await expectText(page, 'backup-result', 'Restored 3 items.');
  await page.goto(url);
  await expectText(page, 'total-all', '4');
  await page.waitForSelector(`${byId('latest-row')} ::-p-text(Café jug)`);
  assert.deepEqual(errors, []);
});

test('a journal entry is as tall as its words, where the browser does not size it', async () => {
  const page = await start('journal', '/upgrade');
  assert.equal(await page.evaluate(() => CSS.supports('field-sizing', 'content')), false);
  await press(page, 'upgrade-buy');
  await page.waitForSelector(byId('upgrade-buy'), { hidden: true });
  // Firefox reports a font that leaving the page cut short as an error.
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  await page.goto(new URL(`/journal/entry?text=${'A+bus+ticket.+'.repeat(150)}`, url).href);
  const field = await page.waitForSelector(byId('journal-text'));
  async function fittedHeight() {
    await page.waitForFunction((area) => area.scrollHeight === area.clientHeight, {}, field);
    return field.evaluate((area) => area.clientHeight);
  }

  const opened = await fittedHeight();
  await page.setViewport({ width: 320, height: 568 });
  const narrow = await fittedHeight();
  assert.ok(narrow > opened);
  await field.evaluate((area) => area.setSelectionRange(area.value.length, area.value.length));
  await field.type('\n\nMore');
  assert.ok((await fittedHeight()) > narrow);
  const { y, height } = await field.boundingBox();
  assert.ok(y + height > 0 && y + height < 568, 'The line being written is in view');
  await field.evaluate((area) => area.select());
  await field.type('Short');
  assert.ok((await fittedHeight()) < 100);
  assert.deepEqual(errors, []);
});
