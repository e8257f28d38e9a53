// The packed app only serves its built files, so `npm pack` gets a manifest that names only the
// server's library. The project's own must keep the rest: `expo prebuild` would otherwise put its
// template's versions of Expo and React Native in their place.
import { copyFileSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

const KEPT = '.cache/package.kept';

if (process.argv.includes('--restore')) {
  renameSync(KEPT, 'package.json');
} else {
  const { dependencies, devDependencies, ...manifest } = JSON.parse(readFileSync('package.json'));
  // After a pack that was cut short, the manifest is already the short one.
  if (devDependencies) {
    mkdirSync('.cache', { recursive: true });
    copyFileSync('package.json', KEPT);
  }
  const packed = { ...manifest, dependencies: { sirv: dependencies.sirv } };
  writeFileSync('package.json', JSON.stringify(packed, null, 2));
}
