import { installPackages } from './lib/install.mjs';
import { runTool } from './lib/project.mjs';

installPackages();
runTool(
  'tsx',
  ['--tsconfig', 'tsconfig.json', 'scripts/lib/readSheet.ts', ...process.argv.slice(2)],
  {
    // npm runs scripts in the project's folder, and names the caller's in INIT_CWD.
    env: { INIT_CWD: process.cwd(), ...process.env },
  },
);
