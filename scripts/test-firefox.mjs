import { buildWeb } from './lib/build.mjs';
import { findFirefox, installPackages } from './lib/install.mjs';
import { run } from './lib/project.mjs';

if (!findFirefox()) {
  console.error('Firefox was not found. Install it, or set FIREFOX_PATH to its program.');
  process.exit(1);
}
installPackages();
await buildWeb();
run(process.execPath, ['--test', '--test-reporter=spec', 'tests/firefox/mainJob.test.mjs']);
