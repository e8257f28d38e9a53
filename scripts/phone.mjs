import { installPackages } from './lib/install.mjs';
import { runExpo } from './lib/project.mjs';

installPackages();
runExpo(['start', ...process.argv.slice(2)]);
