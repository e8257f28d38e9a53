import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { addDays } from '@/domain/days';
import { calendar } from '../../support/fakeDevice';
import { openTransferApp } from '../../support/transferApp';

/** Runs the script as if from another folder, without the step that may install packages. */
function sample(...args) {
  const folder = mkdtempSync(join(tmpdir(), 'declutter-sample-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const env = { ...process.env, INIT_CWD: folder };
  const command = ['--import', 'tsx', 'scripts/lib/writeSample.ts', ...args];
  return { folder, ...spawnSync(process.execPath, command, { env, encoding: 'utf8' }) };
}

test('the sample restores as COUNT items of the ten years before today', async () => {
  const { folder, status } = sample('1234', 'my sample', '7');
  expect(status).toBe(0);
  const app = await openTransferApp({ now: Date.now() });
  await app.restore(readFileSync(join(folder, 'my sample')));
  expect(app.liveState.getState().tally.total).toBe(1234);
  const today = calendar.dayOf(Date.now());
  const { item: items } = await app.everything();
  expect(items.filter(({ day }) => day < today && day >= addDays(today, -3653))).toHaveLength(1234);
});

test.each([
  [['10'], 'COUNT and FILE are both needed'],
  [['1,000', 'a.zip'], 'COUNT must be a whole number'],
  [['10', 'a.zip', 'x'], 'SEED must be a whole number'],
  [['10', 'nowhere/a.zip'], 'Could not write'],
])('the arguments %j get a message and no file', (args, message) => {
  const { folder, status, stderr } = sample(...args);
  expect(status).not.toBe(0);
  expect(stderr).toContain(message);
  expect(readdirSync(folder)).toEqual([]);
});
