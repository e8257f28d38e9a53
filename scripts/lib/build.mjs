import { join } from 'node:path';
import { root, runExpo, whenChanged } from './project.mjs';

const SOURCES = [
  'src',
  'modules',
  'assets',
  'public',
  'index.ts',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];

/** Exports to `folder`, unless what is there was built from the inputs as they are now. */
const exportTo = (folder, inputs, args, project = '.') =>
  whenChanged(inputs, `${folder}/.sources`, () =>
    // Expo's report goes to standard error, which leaves standard output to the calling command.
    runExpo(['export', ...args, '--output-dir', join(root, folder)], {
      cwd: join(root, project),
      stdio: ['ignore', 2, 2],
    }),
  );

export const buildWeb = () => exportTo('dist', SOURCES, ['--platform', 'web']);

const PHONES = ['--platform', 'ios', '--platform', 'android'];

/** As JavaScript, which tests can search. */
export const buildPhones = () => exportTo('.cache/native', SOURCES, [...PHONES, '--no-bytecode']);

/** As Hermes bytecode, which proves that the engine accepts all of it. */
export const compilePhones = () => exportTo('.cache/hermes', SOURCES, PHONES);

/** The minimal counter that the benchmark measures against. */
export const buildFloor = () =>
  exportTo(
    'bench/floor/dist',
    ['bench/floor/index.js', 'package-lock.json'],
    ['--platform', 'web'],
    'bench/floor',
  );
