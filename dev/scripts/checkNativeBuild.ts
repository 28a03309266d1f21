import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { TEST_LICENCE_CODE } from '../testLicence';
import { REPOSITORY_ROOT } from './spawnExpo';

// Checks the output of `npm run build:native` and `expo prebuild`.
const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');

/** CHANGE_NETWORK_STATE is a prerequisite of a connectedDevice service; WAKE_LOCK is held by its headless task. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'PhotoLibrary'];

function readAppFile(filePath: string): string {
  return readFileSync(path.join(APP_DIRECTORY, filePath), 'latin1');
}

function listSortedMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]).sort();
}

for (const platform of ['ios', 'android']) {
  const bundleDirectory = `dist/_expo/static/js/${platform}`;
  const bundleNames = readdirSync(path.join(APP_DIRECTORY, bundleDirectory)).filter((name) =>
    name.endsWith('.hbc'),
  );
  assert.equal(bundleNames.length, 1, `${bundleDirectory} must contain one bundle`);
  const bundlePath = `${bundleDirectory}/${bundleNames[0]}`;
  const { sources } = JSON.parse(readAppFile(`${bundlePath}.map`)) as { sources: string[] };
  const ownSources = sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(REPOSITORY_ROOT, ''));
  assert(
    ownSources.includes('/apps/mobile/src/native/socketService.ts'),
    `${platform} bundle lacks the native adapters`,
  );
  assert.deepEqual(
    ownSources.filter((source) => source.startsWith('/dev/')),
    [],
    `${platform} bundle contains modules from dev/`,
  );
  assert(
    !readAppFile(bundlePath).includes(TEST_LICENCE_CODE),
    `${platform} bundle contains the test licence code`,
  );
}

const manifest = readAppFile('android/app/src/main/AndroidManifest.xml');
assert.deepEqual(
  listSortedMatches(manifest, /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g),
  EXPECTED_ANDROID_PERMISSIONS,
);
assert.match(manifest, /RNBackgroundActionsTask"[^>]*foregroundServiceType="connectedDevice"/);
assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:supportsRtl="false"/);
assert(
  existsSync(path.join(APP_DIRECTORY, 'android/app/src/main/res/mipmap-mdpi/ic_launcher_monochrome.webp')),
  'the notification icon of the background task is missing',
);
assert.deepEqual(
  listSortedMatches(readAppFile('ios/Ferrule/Info.plist'), /<key>NS(\w+)UsageDescription</g),
  EXPECTED_IOS_PERMISSIONS,
);
console.log(
  'The native bundles contain no dev/ module, and the manifests request only the expected permissions.',
);
