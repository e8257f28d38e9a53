import { buildWeb } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
buildWeb();
