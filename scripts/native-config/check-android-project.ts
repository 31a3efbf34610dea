import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from '@expo/config-plugins';
import { assertFilesExist } from './assert-files-exist.ts';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const LIBRARY_MANIFEST_PATTERN = path.join(
  import.meta.dirname,
  '../../node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
);

const EXPECTED_PERMISSIONS = new Set([
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
]);

export async function checkAndroidProject(
  androidDirectory: string,
  expectedLocales: string[],
): Promise<void> {
  const manifestPath = path.join(androidDirectory, 'app/src/main/AndroidManifest.xml');
  const debugManifestPath = path.join(androidDirectory, 'app/src/debug/AndroidManifest.xml');
  const manifest = await readAndroidManifestAsync(manifestPath);
  const debugManifest = await readAndroidManifestAsync(debugManifestPath);
  const application = getMainApplicationOrThrow(manifest).$;

  const permissions = await mergePermissions([manifestPath, ...globSync(LIBRARY_MANIFEST_PATTERN)]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);

  assert.partialDeepStrictEqual(application, {
    'android:allowBackup': 'false',
    'android:localeConfig': '@xml/locales_config',
    'android:supportsRtl': 'true',
  });
  assert.partialDeepStrictEqual(getMainActivityOrThrow(manifest).$, {
    'android:screenOrientation': 'unspecified',
    'android:windowSoftInputMode': 'adjustResize',
  });

  // Only a debug build may use HTTP, which the dev server requires.
  assert.equal(application['android:usesCleartextTraffic'], undefined);
  assert.equal(debugManifest.manifest.application?.[0]?.$['android:usesCleartextTraffic'], 'true');

  checkResources(path.join(androidDirectory, 'app/src/main/res'), expectedLocales);
}

/** Like Gradle's manifest merger, returns the declared permissions that no manifest removes. */
async function mergePermissions(manifestPaths: string[]): Promise<Set<string>> {
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const declaredNames = elements.map(({ $ }) => $['android:name']);
  const removedNames = elements
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return new Set(declaredNames).difference(new Set(removedNames));
}

function checkResources(resourceDirectory: string, expectedLocales: string[]): void {
  const localeConfig = readFileSync(path.join(resourceDirectory, 'xml/locales_config.xml'), 'utf8');
  assert.deepEqual(localeConfig.match(/(?<=android:name=")[^"]+/g), expectedLocales);

  const strings = readFileSync(path.join(resourceDirectory, 'values/strings.xml'), 'utf8');
  assert.match(strings, /"expo_system_ui_user_interface_style"[^>]*>automatic</);
  // Either string would override the layout direction of the user's language at each launch.
  assert.doesNotMatch(strings, /ExpoLocalization_(supportsRTL|forcesRTL)/);

  assertFilesExist(resourceDirectory, [
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ]);
}
