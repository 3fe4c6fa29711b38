// Generates the production native projects in a temporary directory and checks their security
// settings. Prebuild only writes files from the template in the expo package; it needs no SDK.
import assert from 'node:assert/strict';
import { cp, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { buildExpoCommand } from '../dev/scripts/expoCommand';
import { ROOT_DIRECTORY } from '../dev/scripts/paths';
import { runCommand } from '../dev/scripts/processes';
import { runScript } from '../dev/scripts/runScript';
import { runInTemporaryDirectory } from './temporaryDirectory';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_BLOCKED_PERMISSIONS = [
  'READ_CALENDAR',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
];

const EXPECTED_IOS_PURPOSE_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key, with a build phase that removes it from release builds. */
const DEV_CLIENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

async function generateProjects(directory: string): Promise<void> {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  await writeFile(path.join(directory, 'firebase.json'), '{}');
  await writeFile(path.join(directory, 'firebase.plist'), plist.build({}));

  const command = buildExpoCommand(['prebuild', '--no-install'], {
    APP_VARIANT: 'production',
    EAS_BUILD_PROFILE: 'production',
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    GOOGLE_SERVICES_JSON: './firebase.json',
    GOOGLE_SERVICE_INFO_PLIST: './firebase.plist',
  });
  await runCommand({ ...command, cwd: directory });
}

async function checkAndroidManifest(directory: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const listPermissions = ({ isBlocked }: { isBlocked: boolean }) =>
    document.manifest['uses-permission']
      ?.filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document).$;

  assert.deepEqual(listPermissions({ isBlocked: false }), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions({ isBlocked: true }), EXPECTED_BLOCKED_PERMISSIONS);
  assert.equal(application['android:allowBackup'], 'false', 'android:allowBackup is not false.');
  assert.equal(
    application['android:usesCleartextTraffic'],
    'false',
    'android:usesCleartextTraffic is not false.',
  );
}

async function checkInfoPlist(directory: string): Promise<void> {
  const info = plist.parse(await readFile(path.join(directory, 'ios/Amparo/Info.plist'), 'utf8'));
  const purposeKeys = Object.keys(info)
    .filter((key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PURPOSE_KEY)
    .sort();

  assert.deepEqual(purposeKeys, EXPECTED_IOS_PURPOSE_KEYS);
  for (const key of purposeKeys) {
    assert.match(info[key], /^O Amparo .+ para .+\.$/, `${key} is not the pt-BR purpose string.`);
  }
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
  );
}

runScript(() =>
  runInTemporaryDirectory(async (directory) => {
    await generateProjects(directory);
    await checkAndroidManifest(directory);
    await checkInfoPlist(directory);
  }),
);
