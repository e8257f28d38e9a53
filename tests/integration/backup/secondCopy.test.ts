import { expect, test } from 'vitest';
import { saveSettings } from '@/application/app';
import { deleteItems, restoreItems } from '@/application/items/commands';
import { readSinceBackup, syncsNowhere } from '@/application/transfer/secondCopy';
import { DAY_MS } from '@/domain/days';
import { isBackupDue } from '@/domain/transfer/secondCopy';
import { withImporter } from '../../support/importApp';
import { addEntries } from '../../support/journalEntries';
import { openPair } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';
import { openTransferApp } from '../../support/transferApp';

const state = (app) => app.liveState.getState();
const thingsSinceBackup = async (app) => (await app.store.read(readSinceBackup)).things;

test.each([
  [199, 29, false],
  [200, 0, true],
  [1, 30, true],
  [0, -1, false],
  [0, -365, true],
  [0, null, false],
])('with %i new things after %s days, a backup is due: %s', (things, days, due) => {
  expect(isBackupDue(things, days === null ? null : 0, days * DAY_MS)).toBe(due);
});

test('a saved backup starts the count again, and one that fails does not', async () => {
  const app = await openTransferApp();
  await addItems(app, [{ quantity: 250 }]);
  await saveSettings(app, { backupHint: 'dismissed' });
  app.files.beforeAppend = () => Promise.reject(new Error('no space'));
  await app.transfer.saveBackup();
  expect(state(app).settings).toMatchObject({ lastBackup: null, backupHint: 'dismissed' });

  app.files.beforeAppend = undefined;
  await app.backUp();
  await addItems(app, [{ quantity: 7 }]);
  expect(state(app).settings).toMatchObject({
    lastBackup: { at: app.clock.now() },
    backupHint: null,
  });
  expect(await thingsSinceBackup(app)).toBe(7);
});

test('taking back an import that the backup holds hides nothing that was logged since', async () => {
  const app = withImporter(await openTransferApp());
  await app.import('Date,Items\n2026-03-01,400\n');
  await app.backUp();
  await app.takeBack();
  await addItems(app, [{ quantity: 250 }]);
  expect([app.total(), await thingsSinceBackup(app)]).toEqual([250, 250]);
});

test('a thing that is brought back counts only if the backup does not hold it', async () => {
  const app = await openTransferApp();
  await addItems(app, [
    { id: 'pile', quantity: 50 },
    { id: 'held', quantity: 7 },
  ]);
  await deleteItems(app, { ids: ['pile'] });
  await app.backUp();
  await addItems(app, [{ id: 'new' }]);
  const ids = ['pile', 'held', 'new'];
  for (let round = 0; round < 2; round++) {
    await deleteItems(app, { ids });
    expect(await thingsSinceBackup(app)).toBe(0);
    await restoreItems(app, ids);
    expect(await thingsSinceBackup(app)).toBe(51);
  }
});

test('a restored file is the last backup only of a device that was empty', async () => {
  const from = await openTransferApp({ now: '2026-12-25T10:00' });
  await addItems(from, [{ quantity: 250 }]);
  const file = await from.backUp();
  const [empty, used] = [await openTransferApp(), await openTransferApp()];
  await addItems(used, [{}]);
  await empty.restore(file);
  await used.restore(file);
  expect(await empty.store.read(readSinceBackup)).toEqual({ since: from.clock.now(), things: 0 });
  expect(state(used).settings.lastBackup).toBeNull();
});

test('the first month counts from the first item or journal entry', async () => {
  const app = await openTransferApp();
  const first = () => app.store.read(({ backup }) => backup.firstLoggedAt());
  expect(await first()).toBeNull();
  await addEntries(app, [{ text: 'The loft', createdAt: 1000 }]);
  expect(await first()).toBe(1000);
  await addItems(app, [{}]);
  expect(await first()).toBe(1000);
});

test('iCloud counts as a second copy only while sync is on', async () => {
  const { phone } = await openPair();
  expect(syncsNowhere(phone.sync.state.getState())).toBe(false);
  await saveSettings(phone, { syncEnabled: false });
  expect(syncsNowhere(phone.sync.state.getState())).toBe(true);
});
