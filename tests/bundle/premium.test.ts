import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PREMIUM_PRODUCT } from '@/services/device/storeBilling';

/** Text that only the version that charges nothing has. */
const LOCAL_BILLING = /local-billing-ledger|createLocalBilling/;

const scriptsIn = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join('\n');

test.each(['ios', 'android'])('the %s release has the store, and no free way in', (platform) => {
  const bundle = scriptsIn(`.cache/native/_expo/static/js/${platform}`);
  expect(bundle.includes(PREMIUM_PRODUCT)).toBe(true);
  expect(LOCAL_BILLING.test(bundle)).toBe(false);
});

test('the same search does find the local version in the browser build', () => {
  const bundle = scriptsIn('dist/_expo/static/js/web');
  expect(LOCAL_BILLING.test(bundle)).toBe(true);
  expect(bundle.includes(PREMIUM_PRODUCT)).toBe(false);
});
