import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('the packed app depends on just what its server imports, and packing changes nothing', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'pack-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const manifest = join(cwd, 'package.json');
  copyFileSync('package.json', manifest);
  const pack = (...args) =>
    execFileSync(process.execPath, [resolve('scripts/pack.mjs'), ...args], { cwd });

  // Twice, as after a pack that was cut short.
  pack();
  pack();
  const { files, dependencies } = JSON.parse(readFileSync(manifest, 'utf8'));
  const imported = files
    .filter((file) => file.endsWith('.mjs'))
    .flatMap((file) => readFileSync(file, 'utf8').match(/(?<=from ')(?!node:|\.)[^']+/g) ?? []);
  expect(Object.keys(dependencies)).toEqual(imported);

  pack('--restore');
  expect(readFileSync(manifest, 'utf8')).toBe(readFileSync('package.json', 'utf8'));
});
