import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

/** With these, a worker refuses a half-uploaded build, or a page served in place of a file. */
const withChecksums = (folder) => (entries) => ({
  manifest: entries.map((entry) => {
    const digest = createHash('sha256').update(readFileSync(join(folder, entry.url)));
    return { ...entry, integrity: `sha256-${digest.digest('base64')}` };
  }),
});

/** Links the manifest and writes the service worker. `base` is empty, or such as `/declutter`. */
export async function makeInstallable(folder, base) {
  const links = `<link rel="manifest" href="${base}/manifest.webmanifest" />
<link rel="apple-touch-icon" href="${base}/icons/icon-192.png" />`;
  const page = readFileSync(join(folder, 'index.html'), 'utf8').replace(
    '</head>',
    `${links}</head>`,
  );
  // Some static hosts answer an unknown path only with 404.html.
  for (const name of ['index.html', '404.html']) writeFileSync(join(folder, name), page);

  // The app downloads these again, past the browser's cache, when one of them did not run.
  const scripts = readdirSync(folder, { recursive: true })
    .filter((path) => /\.(js|wasm)$/.test(path))
    .map((path) => path.replaceAll(sep, '/'));
  writeFileSync(join(folder, 'scripts.json'), JSON.stringify(scripts));

  // Imported here because it may have been installed only a moment ago.
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would leave out the fonts and SQLite, which Expo puts under assets/node_modules.
    globIgnores: ['404.html', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    // Every file is fetched past the browser's cache, where one cut short would fail its checksum for ever.
    manifestTransforms: [withChecksums(folder)],
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^[^?]*\.\w+$/],
    cacheId: 'declutter',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
}
