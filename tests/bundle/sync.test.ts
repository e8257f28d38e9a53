import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

const PHONES = '.cache/native/_expo/static/js';

const scriptsIn = (folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join('\n');

/** Property names and text, which minifying keeps. */
const FAKE_MARKS = ['expireTokens', 'The Swift module takes only strings'];
const STORE_MARKS = ['ICloudRecords', 'changeTokenExpired'];

const found = (marks, text) => marks.filter((mark) => text.includes(mark));

test('the marks that stand for the fake iCloud are in it', () => {
  expect(found(FAKE_MARKS, readFileSync('tests/support/sync/fakeICloud.ts', 'utf8'))).toEqual(
    FAKE_MARKS,
  );
});

test.each(['ios', 'android'])('the %s bundle holds the real store and no fake', (platform) => {
  const scripts = scriptsIn(join(PHONES, platform));
  expect(found([...STORE_MARKS, ...FAKE_MARKS], scripts)).toEqual(STORE_MARKS);
});

test('the web build holds neither', () => {
  const marks = ['No iCloud on this device', ...STORE_MARKS, ...FAKE_MARKS];
  expect(found(marks, scriptsIn('dist'))).toEqual(['No iCloud on this device']);
});
