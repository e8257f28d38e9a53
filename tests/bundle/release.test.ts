import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

/** The native projects' settings, as `expo prebuild` would write them. */
function readNativeSettings() {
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

let settings;
const nativeSettings = () => (settings ??= readNativeSettings());

const namesOf = (entries, removed) =>
  entries
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name']);

/** Gradle adds these to the app's own, unless the app removes them. */
const permissionsOfLibraries = () =>
  Object.keys(JSON.parse(readFileSync('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*name="(.+?)"/g),
    ])
    .map(([, name]) => name);

test('the phone apps ask only for what their features need', () => {
  const { android, ios } = nativeSettings();
  const listed = android.manifest.manifest['uses-permission'];
  const asked = [...new Set([...namesOf(listed, false), ...permissionsOfLibraries()])]
    .filter((name) => !namesOf(listed, true).includes(name))
    .map((name) => name.split('.').pop());
  expect(asked.sort()).toEqual([
    'BILLING',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'expo.camera.barcode-scanner-enabled', value: 'false' }),
  );
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    // "Save Image" in the share sheet needs this one.
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('reminders bring nothing of push', () => {
  const { android, ios } = nativeSettings();
  expect(Object.keys(ios.entitlements).filter((key) => !key.includes('icloud'))).toEqual([]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();

  const { application, 'uses-permission': listed } = android.manifest.manifest;
  expect(namesOf(listed, true)).toContain('com.google.android.c2dm.permission.RECEIVE');
  expect(namesOf(application[0].service, true)).toContain(
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  );
  expect(application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
  });
});

test.each(['ios', 'android'])('the %s bundle can schedule, and has no push code', (platform) => {
  const folder = `.cache/native/_expo/static/js/${platform}`;
  const code = readdirSync(folder)
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join('');
  const modules = ['ExpoNotificationScheduler', 'ExpoPushTokenManager', 'ServerRegistration'];
  expect(modules.filter((name) => code.includes(name))).toEqual(['ExpoNotificationScheduler']);
});

test('the iOS app opts in to the scene lifecycle', () => {
  const { UISceneConfigurations } = nativeSettings().ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
});

test('Android’s own backup is on, encrypted, and without photos in the cloud', () => {
  expect(nativeSettings().android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(readFileSync('plugins/androidBackup/xml/data_extraction_rules.xml', 'utf8')).toMatch(
    /<cloud-backup disableIfNoEncryptionCapabilities="true">\s*<include domain="file" path="SQLite" \/>\s*<\/cloud-backup>/,
  );
});

test('npm run phone leaves Expo online, so that it can name the signed-in user to Expo Go', () => {
  const env = { ...process.env, EXPO_OFFLINE: undefined };
  const report = `if (/expo.bin.cli/.test(process.argv[1])) {
    console.log(process.argv[2], process.env.EXPO_OFFLINE); process.exit(); }`;
  env.NODE_OPTIONS = `--import data:text/javascript,${encodeURIComponent(report)}`;
  expect(execFileSync(process.execPath, ['scripts/phone.mjs'], { env, encoding: 'utf8' })).toBe(
    'start undefined\n',
  );
});

test.each(['ios', 'android'])('%s ships under 1.5 MB of fonts', (platform) => {
  const { assets } = JSON.parse(readFileSync('.cache/native/metadata.json')).fileMetadata[platform];
  const sizes = assets
    .filter(({ ext }) => ext === 'ttf')
    .map(({ path }) => readFileSync(`.cache/native/${path}`).length);
  expect(sizes).toHaveLength(4);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(1_500_000);
});
