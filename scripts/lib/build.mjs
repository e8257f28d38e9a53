import { runExpo, whenChanged } from './project.mjs';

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

/** Writes the production web app to `dist/`, unless it is already there and current. */
export const buildWeb = () =>
  whenChanged(SOURCES, 'dist/.sources', () =>
    runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { stdio: ['ignore', 2, 2] }),
  );
