import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

/** The native projects' settings, as `expo prebuild` would write them. */
function nativeSettings() {
  const printed = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  return JSON.parse(printed.slice(printed.indexOf('{"')))._internal.modResults;
}

test('the phone apps ask only for what their features need', () => {
  const { android, ios } = nativeSettings();
  const { manifest } = android.manifest;
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());
  expect(asked.sort()).toEqual(['BILLING', 'CAMERA', 'INTERNET', 'VIBRATE']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test.each(['ios', 'android'])('%s ships under 1.5 MB of fonts', (platform) => {
  const { assets } = JSON.parse(readFileSync('.cache/native/metadata.json')).fileMetadata[platform];
  const sizes = assets
    .filter(({ ext }) => ext === 'ttf')
    .map(({ path }) => readFileSync(`.cache/native/${path}`).length);
  expect(sizes).toHaveLength(4);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_500_000);
});
