import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a command in the project's folder and stops this process if it fails. */
export function run(command, args, options) {
  const shell = process.platform === 'win32' && command === 'npm';
  const { status, error } = spawnSync(command, args, {
    cwd: root,
    stdio: 'inherit',
    shell,
    ...options,
  });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

function scriptOf(packageName) {
  const folder = join(root, 'node_modules', packageName);
  const { bin } = createRequire(import.meta.url)(join(folder, 'package.json'));
  const script = typeof bin === 'string' ? bin : (bin[packageName] ?? Object.values(bin)[0]);
  return join(folder, script);
}

/** Runs a command that an installed package provides. */
export const runTool = (packageName, args, options) =>
  run(process.execPath, [scriptOf(packageName), ...args], options);

/** Runs several packages' commands at once, given the arguments for each. */
export async function runTools(argsByPackage) {
  const exits = Object.entries(argsByPackage).map(([name, args]) =>
    once(
      spawn(process.execPath, [scriptOf(name), ...args], { cwd: root, stdio: 'inherit' }),
      'exit',
    ),
  );
  if ((await Promise.all(exits)).some(([status]) => status !== 0)) process.exit(1);
}

export const runExpo = (args, { env, ...options } = {}) =>
  runTool('expo', args, {
    ...options,
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });

function filesUnder(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** Does `work` unless `stampFile` shows that it was done for these inputs and settings. */
export async function whenChanged(inputs, stampFile, work, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap((input) => filesUnder(join(root, input)))) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  const stamp = hash.digest('hex');
  const path = join(root, stampFile);
  if (existsSync(path) && readFileSync(path, 'utf8') === stamp) return;
  await work();
  writeFileSync(path, stamp);
}
