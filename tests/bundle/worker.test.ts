import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const FOLDER = 'dist/_expo/static/js/web';

test('SQLite’s worker has the app’s file system, which reports a full disk', () => {
  const worker = readdirSync(FOLDER).find((name) => name.startsWith('worker-'));
  expect(readFileSync(`${FOLDER}/${worker}`, 'utf8').includes('QuotaExceededError')).toBe(true);
});
