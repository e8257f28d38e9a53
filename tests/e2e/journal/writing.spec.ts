import { addEntries } from '../../support/journalEntries';
import { addItems, setPremium } from '../../support/testApp';
import { expect, test } from '../fixtures';

const withEntries = (...entries) => ({
  async seed(app) {
    await setPremium(app);
    await addEntries(app, entries);
  },
});
const LIVE = 'SELECT day, mood, text FROM journal WHERE deleted = 0 ORDER BY seq';
const back = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

async function chooseMood(page, name) {
  await page.getByTestId('journal-mood').click();
  await page.getByRole('radio', { name }).click();
}

test('Back with no wait keeps the words exactly, and none of them reach the address', async ({
  app,
  page,
}) => {
  const words = '  👨‍👩‍👧 <b>teapot</b>\n\n\nשלום עולם\n';
  const text = page.getByTestId('journal-text');
  await app.open('/journal', withEntries());
  await page.getByTestId('journal-new').click();
  await expect(text).toBeFocused();
  await text.fill(words);
  await expect(page).toHaveURL(/\/journal\/entry\?id=[\da-f-]{36}$/);
  await page.goBack();
  await expect(page.getByTestId('journal-row')).toContainText('<b>teapot</b>');
  await page.getByTestId('journal-row').click();
  await expect(text).toHaveValue(words);
  await text.press('Control+End');
  await text.pressSequentially('more');
  await back(page);
  await expect(page.getByTestId('journal-row')).toContainText('more');
  expect(await app.rows(LIVE)).toEqual([{ day: '2027-01-06', mood: null, text: `${words}more` }]);
});

test('half a second after typing, the page can be killed', async ({ app, page, context }) => {
  await app.open('/journal/entry', withEntries());
  await page.getByTestId('journal-text').click();
  await page.clock.pauseAt(new Date('2027-01-06T10:05'));
  await page.keyboard.type('Not a word lost');
  await page.clock.runFor(500);
  // The clock stands still, so only a save that began in that half second can end.
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');
  await page.clock.resume();
  // With scripts off the page hears nothing of its closing, as when its process is killed.
  const cdp = await context.newCDPSession(page);
  await cdp.send('Emulation.setScriptExecutionDisabled', { value: true });
  await page.close();
  const next = await context.newPage();
  await next.goto('/journal');
  await expect(next.getByTestId('journal-row')).toContainText('Not a word lost');
});

test('opening an entry, a prompt or a filled-in link writes nothing', async ({ app, page }) => {
  await app.open('/journal', withEntries({ text: 'As it was', updatedAt: 5 }));
  await page.getByTestId('journal-row').click();
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');
  await back(page);
  await page.getByTestId('journal-new').click();
  await page.getByRole('button', { name: 'Another prompt' }).click();
  await back(page);
  await page.goto('/journal/entry?text=14%20items');
  await expect(page.getByTestId('journal-text')).toHaveValue('14 items');
  await page.clock.runFor(1000);
  expect(await app.rows('SELECT updatedAt FROM journal')).toEqual([{ updatedAt: 5 }]);
});

test('filled-in text and a prompt are kept with one tap each', async ({ app, page }) => {
  const text = page.getByTestId('journal-text');
  await app.open('/journal/entry?text=14%20items', withEntries());
  await page.getByTestId('journal-keep').click();
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');
  await page.reload();
  await expect(text).toHaveValue('14 items');

  await page.goto('/journal/entry');
  const prompt = await text.getAttribute('placeholder');
  await page.getByTestId('journal-prompt').click();
  await page.keyboard.type('The lamp.');
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');
  expect(await app.rows(LIVE)).toMatchObject([
    { text: '14 items' },
    { text: `${prompt}\n\nThe lamp.` },
  ]);
});

test('the date, the mood and the day’s items', async ({ app, page }) => {
  await app.open('/journal/entry', {
    async seed(seeded) {
      await setPremium(seeded);
      await addItems(seeded, [{ day: '2027-01-04', name: 'Teapot', quantity: 3 }]);
    },
  });
  await chooseMood(page, 'Great');
  await page.getByTestId('journal-mood').click();
  await page.getByRole('button', { name: 'Clear mood' }).click();
  await expect(page.getByTestId('journal-mood')).toContainText('Add a mood');
  await chooseMood(page, 'Low');
  await page.getByTestId('journal-day').click();
  await page.getByTestId('journal-day-field').fill('2027-01-07');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByRole('dialog')).toContainText('That date is in the future');
  await page.getByTestId('journal-day-field').fill('2027-01-04');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('journal-items')).toContainText('3 things that day');
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');
  await page.getByTestId('journal-items').click();
  await expect(page.getByRole('main')).toContainText('Teapot');
  await expect(page).toHaveURL('/items/group?day=2027-01-04');
  expect(await app.rows(LIVE)).toEqual([{ day: '2027-01-04', mood: 2, text: '' }]);
});

test('an earlier version, a delete, an emptying and cleared text can each be taken back', async ({
  app,
  page,
}) => {
  const [text, row, undo, status] = [
    'journal-text',
    'journal-row',
    'toast-undo',
    'journal-status',
  ].map((id) => page.getByTestId(id));
  async function restoreLatest() {
    await page.getByTestId('journal-menu').click();
    await page.getByTestId('journal-versions').click();
    await page.getByTestId('journal-version-restore').first().click();
  }
  await app.open('/journal', withEntries({ text: 'The first, and longer' }));
  await row.click();
  await text.fill('Second');
  await restoreLatest();
  await expect(text).toHaveValue('The first, and longer');
  const toast = await page.getByTestId('toast').boundingBox();
  expect(toast.y + toast.height).toBeLessThanOrEqual((await status.boundingBox()).y);
  await restoreLatest();
  await expect(text).toHaveValue('Second');

  await page.getByTestId('journal-menu').click();
  await page.getByTestId('journal-delete').click();
  await expect(page.getByText('A place for the rest of it')).toBeVisible();
  await undo.click();
  await row.click();
  await text.fill('Sec');
  await expect(status).toHaveText('Saving…');
  await expect(status).toHaveText('Saved');
  await text.fill('');
  await back(page);
  await expect(row).toHaveCount(0);
  await undo.click();

  await row.click();
  await expect(text).toHaveValue('Second');
  await chooseMood(page, 'Good');
  await text.fill('');
  await back(page);
  await expect(row).toContainText('A mood, and no words');
  await row.click();
  await undo.click();
  await expect(text).toHaveValue('Second');
  await expect(page.getByTestId('journal-elsewhere')).toHaveCount(0);
  expect(await app.rows(LIVE)).toEqual([{ day: '2027-01-06', mood: 4, text: 'Second' }]);
});

test('a link with an id and a text returns to the entry that it made', async ({ app, page }) => {
  const link = '/journal/entry?id=about-run&text=14%20items';
  await app.open(link, withEntries());
  await page.getByTestId('journal-text').fill('14 items, and the lamp');
  await expect(page.getByTestId('journal-status')).toHaveText('Saved');
  await page.goto(link);
  await expect(page.getByTestId('journal-text')).toHaveValue('14 items, and the lamp');
  expect(await app.rows(LIVE)).toHaveLength(1);
});

test('a failed save is shown, and the words stay until it works', async ({ app, page }) => {
  await app.open('/journal', withEntries());
  await page.getByTestId('journal-new').click();
  await app.setStorageFull(true);
  await page.getByTestId('journal-text').fill('Precious');
  await expect(page.getByTestId('journal-failed')).toContainText('storage is full');
  await expect(page.getByTestId('journal-failed')).toContainText('may be lost if the app closes');
  await expect(page.getByTestId('journal-text')).toHaveValue('Precious');
  await back(page);
  await expect(page.getByTestId('journal-row')).toContainText('Not saved yet');
  await page.getByTestId('toast-retry').waitFor();
  await app.setStorageFull(false);
  await page.getByTestId('toast-retry').click();
  await expect(page.getByTestId('journal-row')).not.toContainText('Not saved yet');
  expect(await app.rows(LIVE)).toMatchObject([{ text: 'Precious' }]);
});

test('a long paste outlives a restart and continues in a second entry', async ({ app, page }) => {
  const [first, second] = ['One more. '.repeat(500), 'The rest. '.repeat(100)];
  const text = page.getByTestId('journal-text');
  await app.open('/journal/entry', withEntries());
  await text.fill(first.slice(0, 4499));
  await expect(page.getByTestId('journal-counter')).toHaveCount(0);
  await text.fill(first);
  await expect(page.getByTestId('journal-counter')).toHaveText('5,000 / 5,000');
  await text.fill(first + second);
  await page.goto('/journal');
  await expect(page.getByTestId('journal-row')).toContainText('Too long for one entry');
  await page.getByTestId('journal-row').click();
  await expect(text).toHaveValue(first + second);
  await expect(page.getByTestId('journal-too-long')).toContainText('1,000 characters over');
  await page.getByRole('button', { name: 'Continue in a second entry' }).click();
  await expect(text).toHaveValue(second);
  expect(await app.rows(LIVE)).toMatchObject([{ text: first }, { text: second }]);
});

test('an entry that was emptied before a reload is offered back', async ({ app, page }) => {
  const text = page.getByTestId('journal-text');
  await app.open('/journal/entry?id=bench', withEntries({ id: 'bench', text: 'The workbench.' }));
  await text.fill('');
  await expect(page.getByTestId('journal-menu')).toBeVisible();
  await expect(page.getByTestId('journal-status')).toHaveText('Saves as you type');
  await page.reload();
  await page.getByTestId('journal-restore').click();
  await expect(text).toHaveValue('The workbench.');
});
