import { saveSettings } from '@/application/app';
import { settle } from '../../../support/fakeDevice';
import { failCommits } from '../../../support/nodeSql';

const CODES = [
  'networkFailure',
  'zoneBusy',
  'batchRequestFailed',
  'serverRecordChanged',
  'limitExceeded',
  'quotaExceeded',
  'notAuthenticated',
  'assetNotAvailable',
  'internalError',
];

/** Makes a device's requests slow and unreliable. */
export function unreliable({ random, pick }, device) {
  const delay = () => new Promise((arrive) => device.inFlight.push(arrive));
  return async (_, names) => {
    const luck = random();
    if (luck < 0.05) await delay();
    else if (luck < 0.1) return { afterwards: delay };
    else if (luck < 0.13) return { how: 'lost' };
    else if (luck < 0.135) return { how: 'hang' };
    else if (luck < 0.14) return { code: 'requestRateLimited', retryAfter: 8 };
    else if (luck < 0.19) {
      const only = names.filter(() => random() < 0.5);
      return { code: pick(CODES), how: pick(['thrown', 'record', 'nested']), only };
    }
  };
}

export const deliver = (device) => device.inFlight.splice(0).forEach((arrive) => arrive());

const all = ({ devices }, act) => Promise.all(devices.map(({ app }) => act(app)));

/** What happens around the person, each with its weight. */
export const MISHAPS = {
  foreground: [20, (_, { app }) => app.foreground()],
  deliver: [12, (_, device) => deliver(device)],
  wait: [4, (world) => all(world, (app) => app.clock.advance(6000))],
  sleep: [2, (world) => all(world, (app) => app.clock.set(app.clock.now() + 20 * 3_600_000))],
  clockGoesBack: (_, { app }) => app.clock.set(app.clock.now() - 7_200_000),
  signal: ({ random }, { client }) => (client.offline = random() < 0.4),
  expireCursors: ({ cloud }) => cloud.expireTokens(),
  toggle: ({ random }, { app }) => saveSettings(app, { syncEnabled: random() < 0.7 }),
  crash: [
    3,
    async ({ random }, device) => {
      device.app.sql.statementsLeft = Math.floor(random() * 60);
      await device.app.foreground();
      await device.crash();
    },
  ],
  async diskFull(_, { app, disk }) {
    disk.before = failCommits;
    await app.foreground();
    await settle();
    disk.before = undefined;
  },
  changeAccount({ pick }, { client, inFlight }) {
    // No app can call back a request that has already left.
    if (inFlight.length === 0) client.signIn(pick(['home', 'home', 'home', 'stranger', null]));
  },
  erase: ({ cloud, random }) => random() < 0.2 && cloud.erase(),
  consent(_, { app, client }) {
    if (client.account === 'home' && app.status().cause === 'erased')
      void app.sync.resume('erased');
  },
};
