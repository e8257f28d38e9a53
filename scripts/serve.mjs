#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './lib/project.mjs';
import { serve } from './lib/serve.mjs';

// The browser keeps data by address, so the app never moves to another port by itself.
const DEFAULT_PORT = '8465';
const port = process.env.PORT || DEFAULT_PORT;

function fail(message) {
  console.error(message);
  process.exit(1);
}

if (!/^\d+$/.test(port) || Number(port) > 65535) {
  fail(`PORT must be a number up to 65535, not "${port}".`);
}

const built = join(root, 'dist');
if (!existsSync(join(built, 'index.html'))) {
  fail(
    'The app has not been built. Install it again with install scripts allowed, or use npm start.',
  );
}

try {
  const { url } = await serve(built, Number(port));
  console.log(`Decluttering Tracker is at ${url}`);
} catch (error) {
  if (error.code !== 'EADDRINUSE') throw error;
  fail(
    `Port ${port} is busy. If the app is already running, open http://127.0.0.1:${port}.\n` +
      'Otherwise free the port, or set PORT. Each port has its own saved data in the browser.',
  );
}
