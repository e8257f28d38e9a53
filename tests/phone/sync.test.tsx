import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderPhone } from '../support/renderPhone';
import { fakeICloud, once } from '../support/sync/fakeICloud';
import { openSyncedApp } from '../support/sync/syncedApp';
import { addItems } from '../support/testApp';

let mockClient = null;
jest.mock('../../modules/icloud-records', () => ({ findICloudRecords: () => mockClient }));

const showsStatus = (text) =>
  waitFor(() => expect(screen.getByTestId('sync-status')).toHaveTextContent(text), {
    timeout: 3000,
  });

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openSettings({ cloud = fakeICloud(), ...client } = {}) {
  mockClient = Object.assign(cloud.connect(), client);
  const phone = await renderPhone({ path: 'settings', seed: (app) => addItems(app, [{}, {}]) });
  await screen.findByTestId('sync-status');
  return { ...phone, cloud, client: mockClient };
}

test('without the module, as on Android or in Expo Go, it says there is no iCloud', async () => {
  mockClient = null;
  await renderPhone({ path: 'settings' });
  await showsStatus('No iCloud on this device');
  expect(screen.queryByTestId('sync-toggle')).toBeNull();
});

test('a tap made offline saves and is pending, then synced when the connection returns', async () => {
  const { cloud, client, sql } = await openSettings();
  await showsStatus('Synced');
  client.offline = true;
  fireEvent.press(screen.getByTestId('tab-home'));
  fireEvent.press(await screen.findByTestId('log-one'));
  fireEvent.press(screen.getByTestId('tab-settings'));
  await pass(10_000);
  await showsStatus('1 change pending');
  expect(screen.getByText(/iCloud can’t be reached/)).toBeOnTheScreen();
  expect(await sql.query('SELECT count(*) AS saved FROM items')).toEqual([{ saved: 3 }]);

  await pass(60_000);
  client.offline = false;
  await pass(30_000);
  await showsStatus('Synced');
  expect(screen.getByText(/^Last synced: Today, 10:01/)).toBeOnTheScreen();
  expect(cloud.names('item.')).toHaveLength(3);
});

test('an item from another device is on Home after a return to the foreground', async () => {
  const { cloud, device } = await openSettings();
  await showsStatus('Synced');
  fireEvent.press(screen.getByTestId('tab-home'));
  await act(async () => {
    const pad = await openSyncedApp(cloud.connect());
    await addItems(pad, [{ name: 'Old lamp' }]);
    await pad.sync.syncNow();
  });
  expect(screen.getByTestId('total-all')).toHaveTextContent('2');
  act(() => device.lifecycle.emit('resumed'));
  await waitFor(() => expect(screen.getByTestId('total-all')).toHaveTextContent('3'));
});

test('signed out, syncing, off and on again', async () => {
  const { client } = await openSettings({ account: null });
  await showsStatus('Sync off — sign in to iCloud in Settings');
  let reply;
  client.fault = once('fetchChanges', () => new Promise((resolve) => (reply = resolve)));
  act(() => client.signIn('home'));
  await showsStatus('Syncing…');
  await act(async () => reply());
  await showsStatus('Synced');
  fireEvent(screen.getByRole('switch', { name: 'iCloud sync' }), 'valueChange', false);
  await showsStatus('Sync is off');
  fireEvent(screen.getByRole('switch', { name: 'iCloud sync' }), 'valueChange', true);
  await showsStatus('Synced');
});

test.each([
  ['quotaExceeded', 'iCloud is full', 'Free some iCloud storage and sync will carry on.'],
  ['badContainer', 'Sync failed', 'iCloud turned the request down (badContainer).'],
])('%s shows with its cause and count, and can be tried again', async (code, status, cause) => {
  const { client } = await openSettings({ fault: () => ({ code }) });
  await showsStatus(status);
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(screen.getByText('2 changes are pending, and safe on this device.')).toBeOnTheScreen();
  client.fault = undefined;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await showsStatus('Synced');
});

test.each([
  ['work', 'Sync with this iCloud account?', ({ client }) => client.signIn('work')],
  ['home', 'Upload to iCloud again?', ({ cloud }) => cloud.erase()],
])('a pause asks before uploading to the %s account', async (account, question, cause) => {
  const phone = await openSettings();
  await showsStatus('Synced');
  act(() => {
    cause(phone);
    phone.device.lifecycle.emit('resumed');
  });
  await showsStatus('Sync paused');
  fireEvent.press(screen.getByRole('button', { name: 'Resume sync' }));
  await screen.findByText(question);
  fireEvent.press(screen.getByRole('button', { name: 'Stay paused' }));
  await pass(10_000);
  expect(phone.cloud.names('item.', account)).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Resume sync' }));
  fireEvent.press(await screen.findByTestId('dialog-confirm'));
  await showsStatus('Synced');
  expect(phone.cloud.names('item.', account)).toHaveLength(2);
});

test('records that were kept aside are mentioned', async () => {
  const { cloud, device } = await openSettings();
  await showsStatus('Synced');
  cloud.plant('item.a', '{"format":3,"record":{}}');
  cloud.plant('item.b', '');
  act(() => device.lifecycle.emit('resumed'));
  expect(await screen.findByText(/^1 record needs a newer version/)).toBeOnTheScreen();
  expect(screen.getByText('1 damaged record in iCloud has been kept aside.')).toBeOnTheScreen();
});
