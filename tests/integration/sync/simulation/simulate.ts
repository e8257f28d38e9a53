import { saveSettings } from '@/application/app';
import { settle } from '../../../support/fakeDevice';
import { deliver, MISHAPS, unreliable } from './mishaps';
import { checkUnknownKinds, NEWER_RELEASE } from './newerRelease';
import { USER } from './user';
import { checkWorld, createDiary } from './verdict';
import { openWorld } from './world';

const STEPS = 150;
/** The devices start with these in common, so that there is something to disagree about. */
const OPENING = ['tap', 'logPhoto', 'newEntry', 'newEntry', 'startRun', 'startRun', 'keep'];

const COMMANDS = { ...USER, ...NEWER_RELEASE };

/** Each action appears as often as its weight, which is 1 unless given. */
const DECK = Object.entries({ ...COMMANDS, ...MISHAPS }).flatMap(([name, action]) => {
  const [weight, act] = Array.isArray(action) ? action : [1, action];
  return Array(weight).fill({ name, act });
});

/** Ends the bad weather, and lets each device hear from the others. */
async function calmDown({ devices }) {
  for (const device of devices) {
    Object.assign(device.client, { fault: undefined, offline: false });
    device.client.signIn('home');
    deliver(device);
    await saveSettings(device.app, { syncEnabled: true });
  }
  for (let round = 0; round < 4; round++) {
    for (const { app } of devices) {
      let ended = false;
      void app.sync.syncNow().then(() => (ended = true));
      await settle();
      // A request that hangs has to run out of time, and so has a wait that iCloud asked for.
      while (!ended) await app.clock.advance(10_000);
      if (app.status().kind === 'paused') await app.sync.resume(app.status().cause);
      if (app.status().kind !== 'synced') await app.clock.advance(10_000);
    }
  }
}

/** Plays one seed and throws if the result is wrong. Returns what it met on the way. */
export async function simulate(seed) {
  const world = await openWorld(seed);
  const diary = createDiary();
  const story = [];

  async function play(device, { name, act }) {
    story.push(`${device.name}:${name}`);
    const before = name in COMMANDS && device.records();
    await act(world, device);
    await settle();
    if (before) diary.note(device.name, before, device.records());
  }

  try {
    for (const first of OPENING)
      await play(
        world.devices[0],
        DECK.find(({ name }) => name === first),
      );
    for (const device of world.devices) {
      await device.app.foreground();
      device.client.fault = unreliable(world, device);
    }
    for (let step = 0; step < STEPS; step++)
      await play(world.pick(world.devices), world.pick(DECK));
    await calmDown(world);
    checkUnknownKinds(world);
    return { records: diary.writes.size, ...(await checkWorld(world, diary)) };
  } catch (error) {
    throw new Error(`Seed ${seed}: ${error.message}\n${story.join(' ')}`, { cause: error });
  } finally {
    world.devices.forEach(({ disk }) => disk.database.close());
  }
}
