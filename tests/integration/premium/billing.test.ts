import { describe, expect, test } from 'vitest';
import { createPremium } from '@/application/premium/premium';
import { createStoreBilling } from '@/services/device/storeBilling';
import { createLocalBilling } from '@/services/memory/localBilling';
import { settle } from '../../support/fakeDevice';
import { failCommits } from '../../support/nodeSql';
import { openTestApp, setPremium } from '../../support/testApp';
import { fakeStore } from './fakeStore';

async function isPremium(app) {
  await settle();
  return app.liveState.getState().settings.entitlement.premium;
}

async function launch(store, app = undefined) {
  app ??= await openTestApp();
  const premium = createPremium(app, createStoreBilling(store.library(), store.apple, app.clock));
  await premium.check();
  await settle();
  return { app, premium };
}

const finishes = (store) => store.purchases.map((purchase) => purchase.finishes);

describe.each(['apple', 'google'] as const)('the store of %s', (platform) => {
  test('a purchase unlocks premium and is finished once, though it is reported twice', async () => {
    const store = fakeStore(platform);
    const { app, premium } = await launch(store);
    expect(await premium.getPrice()).toEqual({ ok: true, text: '£4.99' });
    expect(await isPremium(app)).toBe(false);
    expect(await premium.buy()).toBe('owned');
    expect([await isPremium(app), finishes(store), store.restores]).toEqual([true, [1], 0]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['iap-not-available', 'restricted'],
    ['network-error', 'unreachable'],
    ['purchase-error', 'refused'],
  ])('%s changes nothing', async (code, failure) => {
    const store = Object.assign(fakeStore(platform), { sheet: code });
    const { app, premium } = await launch(store);
    expect(await premium.buy()).toBe(failure);
    expect(app.liveState.getState().settings.entitlement).toEqual({
      premium: false,
      verifiedAt: 0,
    });
  });

  test('a purchase that waits for approval unlocks only when it comes', async () => {
    const store = Object.assign(fakeStore(platform), { sheet: 'defer' });
    const { app, premium } = await launch(store);
    expect(await premium.buy()).toBe('awaitingApproval');
    await premium.check();
    expect(await isPremium(app)).toBe(false);
    store.approve();
    expect([await isPremium(app), finishes(store)]).toEqual([true, [1]]);
  });

  test('a purchase that could not be saved stays unfinished until the next launch', async () => {
    const store = fakeStore(platform);
    const { app, premium } = await launch(store);
    app.sql.before = failCommits;
    await expect(premium.buy()).rejects.toThrow('disk is full');
    expect([await isPremium(app), finishes(store)]).toEqual([false, [0]]);
    app.sql.before = undefined;
    const next = await launch(store, await app.restart());
    expect([await isPremium(next.app), finishes(store)]).toEqual([true, [1]]);
  });

  test('buying what the account already owns unlocks it', async () => {
    const store = fakeStore(platform);
    const { app, premium } = await launch(store);
    store.pay();
    expect([await premium.buy(), await isPremium(app)]).toEqual(['owned', true]);
  });

  test('after a reinstall, Restore unlocks it again', async () => {
    const store = fakeStore(platform);
    await (await launch(store)).premium.buy();
    store.forgetful = true;
    const { app, premium } = await launch(store);
    expect(await isPremium(app)).toBe(false);
    expect([await premium.restore(), await isPremium(app)]).toEqual(['owned', true]);
  });

  test('an owner keeps premium through an empty list, an outage and a failed Restore', async () => {
    const store = fakeStore(platform);
    const { app, premium } = await launch(store);
    await premium.buy();
    store.forgetful = true;
    await premium.check();
    store.outage = 'service-disconnected';
    await premium.check();
    expect([await premium.restore(), await isPremium(app)]).toEqual(['unreachable', true]);
    store.outage = null;
    expect(await premium.restore()).toBe('owned');
  });

  test('a Restore that finds nothing takes premium away', async () => {
    const store = fakeStore(platform);
    const { app, premium } = await launch(store);
    await premium.buy();
    store.refund();
    expect([await premium.restore(), await isPremium(app)]).toEqual(['notOwned', false]);
  });

  test('a missing product and a store that never answers are each named', async () => {
    const store = Object.assign(fakeStore(platform), { listed: false });
    const { app, premium } = await launch(store);
    expect(await premium.getPrice()).toEqual({ ok: false, failure: 'missingProduct' });
    expect(await premium.buy()).toBe('missingProduct');
    store.outage = 'hang';
    const price = premium.getPrice();
    await app.clock.advance(20_000);
    expect(await price).toEqual({ ok: false, failure: 'unreachable' });
  });
});

test('an App Store refund is found at launch, and a later purchase outranks it', async () => {
  const store = fakeStore('apple');
  const first = await launch(store);
  await first.premium.buy();
  store.refund();
  const { app, premium } = await launch(store, await first.app.restart());
  expect(await isPremium(app)).toBe(false);
  await premium.buy();
  await premium.check();
  expect(await isPremium(app)).toBe(true);
});

test('a slow check does not undo a purchase made while it ran', async () => {
  const app = await openTestApp();
  let answer;
  const currentEntitlement = () => new Promise((resolve) => (answer = resolve));
  const premium = createPremium(app, { ...createLocalBilling(app), currentEntitlement });
  const checking = premium.check();
  await premium.buy();
  answer('notOwned');
  await checking;
  expect(await isPremium(app)).toBe(true);
});

describe('where there is no store', () => {
  test('an empty ledger leaves a stored entitlement alone at launch', async () => {
    const app = await openTestApp();
    await setPremium(app);
    await createPremium(app, createLocalBilling(app)).check();
    expect(await isPremium(app)).toBe(true);
  });

  test('its price of nothing is in the device’s currency', async () => {
    const region = { country: () => 'DE' };
    const { text } = await createLocalBilling({ ...(await openTestApp()), region }).getPrice();
    expect(text).toMatch(/^(€0|0\s€)$/);
  });

  test('it denies, grants and takes back on command', async () => {
    const app = await openTestApp();
    const billing = createLocalBilling(app);
    const premium = createPremium(app, billing);
    expect(await premium.restore()).toBe('notOwned');
    billing.decline(true);
    expect([await premium.buy(), await isPremium(app)]).toEqual(['refused', false]);
    billing.decline(false);
    expect([await premium.buy(), await isPremium(app)]).toEqual(['owned', true]);
    await premium.giveBack();
    expect([await isPremium(app), await premium.restore()]).toEqual([false, 'notOwned']);
  });
});
