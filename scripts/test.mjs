import { buildPhones, buildWeb, compilePhones } from './lib/build.mjs';
import { installChromium, installNodeSqlite, installPackages } from './lib/install.mjs';
import { runTool, runTools } from './lib/project.mjs';

/** The checks worth running before each commit: no screens, no builds and few simulated syncs. */
const quick = process.argv.includes('--quick');
if (quick) process.env.SYNC_SEEDS ??= '10';

/** Hermes ships no compiler or VM for Linux on Arm. */
const withHermes = !quick && (process.platform !== 'linux' || process.arch === 'x64');

const QUICK_CHECKS = {
  Install: installPackages,
  async 'Format, lint and types'() {
    const checks = runTools({
      prettier: ['--check', '--cache', '--cache-location', '.cache/prettier', '.'],
      // A cached result would miss a circle or a broken import that another file has caused.
      eslint: [
        '--max-warnings',
        '0',
        ...(quick ? ['--cache', '--cache-location', '.cache/eslint'] : []),
        '.',
      ],
      typescript: ['--incremental', '--tsBuildInfoFile', '.cache/types'],
    });
    // It compiles on one core while those run.
    installNodeSqlite();
    await checks;
  },
  'Rules and commands': () =>
    runTool('vitest', ['run', ...(withHermes ? [] : ['--exclude', 'tests/hermes'])]),
};

const SLOW_CHECKS = {
  'Screens as on iOS': () => runTool('jest', []),
  async 'Bundles for the web, iOS and Android'() {
    await buildWeb();
    await buildWeb('.cache/sub-path', '/apps/declutter');
    await buildPhones();
    if (withHermes) compilePhones();
    runTool('vitest', ['run', '--config', 'vitest.bundle.config.mjs']);
  },
  Chromium() {
    installChromium();
    runTool('@playwright/test', ['test']);
  },
};

for (const [title, check] of Object.entries({ ...QUICK_CHECKS, ...(!quick && SLOW_CHECKS) })) {
  console.log(`\n== ${title}`);
  await check();
}
