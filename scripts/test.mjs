import { buildPhones, buildWeb, compilePhones } from './lib/build.mjs';
import { installChromium, installNodeSqlite, installPackages } from './lib/install.mjs';
import { runTool } from './lib/project.mjs';

/** Hermes ships no compiler or VM for Linux on Arm. */
const hasHermes = process.platform !== 'linux' || process.arch === 'x64';

const STEPS = {
  Install() {
    installPackages();
    installNodeSqlite();
    installChromium();
  },
  Format: () => runTool('prettier', ['--check', '.']),
  Lint: () => runTool('eslint', ['--max-warnings', '0', '.']),
  Types: () => runTool('typescript', []),
  'Unit, integration and Hermes tests': () =>
    runTool('vitest', ['run', ...(hasHermes ? [] : ['--exclude', 'tests/hermes'])]),
  'Screens as on iOS': () => runTool('jest', []),
  async 'Bundles for the web, iOS and Android'() {
    await buildWeb();
    await buildWeb('.cache/sub-path', '/apps/declutter');
    await buildPhones();
    if (hasHermes) await compilePhones();
    runTool('vitest', ['run', '--config', 'vitest.bundle.config.mjs']);
  },
  Chromium: () => runTool('@playwright/test', ['test']),
};

for (const [title, step] of Object.entries(STEPS)) {
  console.log(`\n== ${title}`);
  await step();
}
