import { buildWeb } from './lib/build.mjs';
import { installPackages } from './lib/install.mjs';

installPackages();
await buildWeb('dist', process.env.BASE_PATH);
