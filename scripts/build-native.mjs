import { buildPhones } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
await buildPhones();
