import AxeBuilder from '@axe-core/playwright';
import { saveSettings } from '@/application/app';
import { launchOptions } from '../../../scripts/lib/browser.mjs';
import { addItems, setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';
import { choose, drawJpeg, LATITUDE, readShown, withExif } from './pictures';

test.use({
  launchOptions: {
    ...launchOptions,
    args: [...launchOptions.args, '--use-fake-device-for-media-stream'],
  },
});

const EDIT = '/items/edit?id=shelf';

const seedWith =
  ({ premium = true, ...details } = {}) =>
  async (app) => {
    await saveSettings(app, { detailLevel: 'full' });
    await setPremium(app, premium);
    await addItems(app, [{ id: 'shelf', name: 'Shelf', ...details }]);
  };

async function save(page) {
  await page.getByTestId('item-save').click();
  await expect(page.getByTestId('item-save')).toHaveCount(0);
}

const storedNames = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((go) => (request.onsuccess = () => go(request.result)));
    const database = await result(indexedDB.open('declutter.photos'));
    return result(database.transaction('photos').objectStore('photos').getAllKeys());
  });

test('a rotated 4000x3000 photo with GPS data is kept upright, at 1600 px, without it', async ({
  app,
  page,
}) => {
  await app.open(EDIT, { seed: seedWith() });
  const original = withExif(await drawJpeg(page, 4000, 3000));
  expect(original.includes(LATITUDE)).toBe(true);
  await choose(page, 'beforePhoto', original);
  await page.getByTestId('beforePhoto-view').waitFor({ timeout: 60_000 });
  await choose(page, 'afterPhoto', withExif(await drawJpeg(page, 400, 300)));
  await page.getByTestId('afterPhoto-view').waitFor();
  await save(page);

  await page.goto(EDIT);
  for (const [slot, width, height] of [
    ['beforePhoto', 1200, 1600],
    ['afterPhoto', 300, 400],
  ]) {
    const { bytes, ...picture } = await readShown(page, slot);
    expect(picture).toEqual({ width, height, quarters: ['blue', 'red', 'yellow', 'green'] });
    expect(bytes.toString('hex', 0, 3)).toBe('ffd8ff');
    expect([bytes.includes('Exif'), bytes.includes(LATITUDE)]).toEqual([false, false]);
  }

  await page.getByTestId('beforePhoto-view').click();
  await expect(page.getByRole('dialog', { name: 'Before photo' })).toBeVisible();
  await app.escapeDialog();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const [row] = await app.rows('SELECT beforePhoto, afterPhoto FROM items');
  expect(row.beforePhoto).toMatch(/^[0-9a-f-]{36}\.jpg$/);
  expect((await storedNames(page)).sort()).toEqual(Object.values(row).sort());
});

test('buying or restoring premium unlocks photos; without it they can only be viewed', async ({
  app,
  page,
}) => {
  await app.open(EDIT, { seed: seedWith({ premium: false }) });
  await page.getByTestId('item-name').fill('Top shelf');
  await expect(page.getByTestId('beforePhoto-library')).toHaveCount(0);
  await page.getByTestId('offer-photos').click();
  await page.getByTestId('upgrade-buy').click();
  await choose(page, 'beforePhoto', await drawJpeg(page, 80, 60));
  await page.getByTestId('beforePhoto-view').waitFor();
  await expect(page.getByTestId('item-name')).toHaveValue('Top shelf');
  await save(page);

  // A reinstall: a new database with the same item, and the same store account.
  const [photo] = await app.rows('SELECT beforePhoto FROM items');
  await app.open(EDIT, { seed: seedWith({ premium: false, ...photo }) });
  expect((await readShown(page, 'beforePhoto')).width).toBe(80);
  await expect(page.getByTestId(/Photo-(remove|camera|library)$/)).toHaveCount(0);
  await page.getByTestId('offer-photos').click();
  await page.getByTestId('upgrade-restore').click();
  await expect(page.getByTestId(/Photo-(remove|camera|library)$/)).toHaveCount(3);
});

test('a file that is not a picture gets a message, and the form is kept', async ({ app, page }) => {
  await app.open(EDIT, { seed: seedWith() });
  await page.getByTestId('item-name').fill('Top shelf');
  const message = page.getByRole('main').getByText('could not be read as a photo');
  for (const mimeType of ['image/jpeg', 'text/plain']) {
    await choose(page, 'afterPhoto', Buffer.from('Not a picture'), mimeType);
    await expect(message).toBeVisible();
    await choose(page, 'afterPhoto', await drawJpeg(page, 80, 60));
    await page.getByTestId('afterPhoto-remove').click();
    await expect(message).toHaveCount(0);
  }
  await expect(page.getByTestId('item-name')).toHaveValue('Top shelf');
});

test('a refused camera is explained, and an allowed one takes a photo', async ({
  app,
  page,
  context,
}) => {
  await app.open(EDIT, { seed: seedWith() });
  await page.getByTestId('afterPhoto-camera').click();
  await expect(page.getByRole('dialog')).toContainText('the browser’s site settings');
  await page.getByTestId('dialog-cancel').click();

  await context.grantPermissions(['camera']);
  await page.getByTestId('afterPhoto-camera').click();
  await page.getByTestId('photo-shutter').click();
  const { bytes, width } = await readShown(page, 'afterPhoto');
  expect([bytes.toString('hex', 0, 3), width]).toEqual(['ffd8ff', 640]);
});

test('a photo that has not arrived is said to be missing, and is kept', async ({ app, page }) => {
  await app.open(EDIT, { seed: seedWith({ beforePhoto: 'elsewhere.jpg' }) });
  await expect(page.getByText('Not on this device yet')).toBeVisible();
  await choose(page, 'afterPhoto', await drawJpeg(page, 80, 60));
  await page.getByTestId('afterPhoto-view').scrollIntoViewIfNeeded();
  expect((await new AxeBuilder({ page }).include('[role=main]').analyze()).violations).toEqual([]);
  await save(page);
  expect(await app.rows('SELECT beforePhoto FROM items')).toEqual([
    { beforePhoto: 'elsewhere.jpg' },
  ]);
});

test('a removed photo leaves storage at a start a day later', async ({ app, page }) => {
  await app.open(EDIT, { seed: seedWith() });
  await choose(page, 'beforePhoto', await drawJpeg(page, 80, 60));
  await page.getByTestId('beforePhoto-remove').click();
  await choose(page, 'afterPhoto', await drawJpeg(page, 60, 80));
  await page.getByTestId('afterPhoto-view').waitFor();
  await save(page);

  await app.open('/settings', { now: '2027-01-07T10:00' });
  await page.clock.fastForward(11_000);
  await page.waitForFunction(() => localStorage.getItem('declutter.unused-photos'));
  expect(await storedNames(page)).toHaveLength(2);
  await app.open('/settings', { now: '2027-01-08T11:00' });
  await page.clock.fastForward(11_000);
  await expect.poll(() => storedNames(page)).toHaveLength(1);
  await page.goto(EDIT);
  expect((await readShown(page, 'afterPhoto')).height).toBe(80);
});
