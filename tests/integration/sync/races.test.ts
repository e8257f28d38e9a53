import { expect, test } from 'vitest';
import { closeRun, startSprint } from '@/application/challenges/commands';
import { openJournal } from '@/application/journal/journal';
import { readBest } from '@/application/liveState/readRuns';
import { logOne } from '@/application/logging/commands';
import { settle } from '../../support/fakeDevice';
import { addEntries } from '../../support/journalEntries';
import { once } from '../../support/sync/fakeICloud';
import { openPair, syncAll } from '../../support/sync/syncedApp';
import { addItems } from '../../support/testApp';

const entries = (app) => app.sql.query('SELECT text, mood FROM journal WHERE deleted = 0');

/** One entry, open on both devices. */
async function sharedEntry() {
  const { phone, pad } = await openPair();
  const [{ id }] = await addEntries(phone, [{ text: 'First' }]);
  await syncAll(phone, pad);
  const [onPhone, onPad] = await Promise.all([phone, pad].map((app) => openJournal(app).open(id)));
  return { phone, pad, onPhone, onPad };
}

test('a mood set after a delete that it never saw brings the entry back with its words', async () => {
  const { phone, pad, onPhone, onPad } = await sharedEntry();
  await onPhone.remove();
  pad.clock.set(pad.clock.now() + 60_000);
  onPad.edit({ mood: 4 });
  await onPad.flush();
  await syncAll(phone, pad);
  expect(await entries(phone)).toEqual([{ text: 'First', mood: 4 }]);
});

test('a delete and its Undo do not compete with writing done elsewhere', async () => {
  const { phone, pad, onPhone, onPad } = await sharedEntry();
  onPad.edit({ text: 'First, and more' });
  await onPad.flush();
  phone.clock.set(phone.clock.now() + 60_000);
  await (
    await onPhone.remove()
  )();
  await syncAll(phone, pad);
  expect(await entries(phone)).toEqual([{ text: 'First, and more', mood: null }]);
});

test('a device that is behind does not lower a sprint’s result', async () => {
  const { phone, pad } = await openPair();
  const { id } = await startSprint(phone);
  await syncAll(phone, pad);
  [1, 2, 3].forEach(() => logOne(phone));
  for (const [app, minutes] of [
    [pad, 11],
    [phone, 12],
  ]) {
    app.clock.set(app.clock.now() + minutes * 60_000);
    await closeRun(app, id);
  }
  await syncAll(pad, phone);
  for (const { store } of [phone, pad])
    expect(await store.read((tables) => readBest(tables, 'sprint'))).toBe(3);
});

test('a device is catching up until its pull has ended', async () => {
  const { pad } = await openPair();
  let answer;
  pad.client.fault = once('fetchChanges', () => new Promise((resolve) => (answer = resolve)));
  const syncing = pad.sync.syncNow();
  await settle();
  expect(pad.sync.isCatchingUp()).toBe(true);
  answer();
  await syncing;
  expect(pad.sync.isCatchingUp()).toBe(false);
});

test('a photo that always breaks the connection holds up no other', async () => {
  const { phone, cloud } = await openPair();
  const names = ['a.jpg', 'b.jpg', 'c.jpg'];
  for (const name of names) await phone.photoFiles.write(name, new Uint8Array([1]));
  await addItems(
    phone,
    names.map((beforePhoto) => ({ beforePhoto })),
  );
  phone.client.fault = (call, records) =>
    call === 'saveFile' && records[0] === 'photo.a.jpg' ? { code: 'networkFailure' } : undefined;
  await phone.clock.advance(60_000);
  expect(cloud.names('photo.').sort()).toEqual(['photo.b.jpg', 'photo.c.jpg']);
});

test('being offline with nothing to send is not a failure', async () => {
  const { phone } = await openPair();
  phone.client.offline = true;
  await phone.foreground();
  expect(phone.status()).toEqual({ kind: 'offline' });
});

test('words typed just before leaving the app are sent without waiting for a timer', async () => {
  const { phone, cloud } = await openPair();
  const writer = openJournal(phone).begin();
  writer.attach();
  writer.edit({ text: 'Last words' });
  phone.lifecycle.emit('left');
  await settle();
  expect(cloud.names('journal.')).toHaveLength(1);
});
