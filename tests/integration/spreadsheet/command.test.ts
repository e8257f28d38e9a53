import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'read-sheet-'));
afterAll(() => rmSync(folder, { recursive: true }));

function readSheet(text, ...options) {
  const file = join(folder, 'things.csv');
  writeFileSync(file, text);
  return spawnSync(process.execPath, ['scripts/read-sheet.mjs', file, ...options], {
    encoding: 'utf8',
  });
}

test('read-sheet says what the app would ask and exits 1, then prints the items once answered', () => {
  const file = 'date,name,room\n03/04/2026,Lamp,kitchen\nTotal,,';
  const asked = readSheet(file);
  expect([asked.status, asked.stdout]).toEqual([1, '']);
  expect(asked.stderr).toContain('Which date is “03/04/2026”?');

  const { status, stdout, stderr } = readSheet(file, '--answers', '{"order":"dayFirst"}');
  expect([status, stderr]).toEqual([0, 'Row 3 · Left out · A row of totals: Total\n']);
  expect(JSON.parse(stdout)).toEqual([
    {
      day: '2026-04-03',
      name: 'Lamp',
      quantity: 1,
      category: 'Kitchen',
      outcome: 'undecided',
      tags: [],
      note: null,
    },
  ]);
});

test('read-sheet names a file that the app would refuse', () => {
  expect(readSheet('')).toMatchObject({ status: 1, stderr: expect.stringMatching(/is empty/) });
});
