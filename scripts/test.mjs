import { buildPhones, buildWeb, compilePhones } from './lib/build.mjs';
import { installChromium, installNodeSqlite, installPackages } from './lib/install.mjs';
import { runTool } from './lib/project.mjs';

function step(title, work) {
  console.log(`\n== ${title}`);
  work();
}

step('Install', () => {
  installPackages();
  installNodeSqlite();
  installChromium();
});
step('Format', () => runTool('prettier', ['--check', '.']));
step('Lint', () => runTool('eslint', ['--max-warnings', '0', '.']));
step('Types', () => runTool('typescript', []));
step('Unit and integration tests', () => runTool('vitest', ['run']));
step('Screens as on iOS', () => runTool('jest', []));
step('Bundles for the web, iOS and Android', () => {
  buildWeb();
  buildPhones();
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform !== 'linux' || process.arch === 'x64') compilePhones();
  runTool('vitest', ['run', '--config', 'vitest.bundle.config.mjs']);
});
step('Chromium', () => runTool('@playwright/test', ['test']));
