import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';

const ENDINGS = ['.web.tsx', '.web.ts', '.tsx', '.ts', '/index.ts', ''];
const IMPORT = /^(?:import|export) (?!type )[^;]*?from '([^']+)';/gm;

/** The packages that a browser needs to run this file. */
function packagesOf(entry) {
  const files = new Set([entry]);
  const packages = new Set();
  for (const file of files) {
    for (const [, name] of readFileSync(file, 'utf8').matchAll(IMPORT)) {
      if (/^(\.|@\/)/.test(name)) {
        const path = name.startsWith('.') ? join(dirname(file), name) : name.replace('@', 'src');
        files.add(ENDINGS.map((ending) => path + ending).find(existsSync));
      } else packages.add(name);
    }
  }
  return [...packages];
}

test('Home’s first frame needs no navigation, Paper or query library', () => {
  const packages = packagesOf('src/screens/home/HomeFrame.tsx');
  expect(packages).toContain('react-native-circular-progress');
  expect(packages.filter((name) => /navigation|paper|tanstack|zod/.test(name))).toEqual([]);
});
