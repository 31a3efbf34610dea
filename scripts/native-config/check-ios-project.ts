import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import expoPlist, { type PlistObject } from '@expo/plist';
import { DEFAULT_LANGUAGE } from '@shoe-repair/domain/language';
import { assertFilesExist } from './assert-files-exist.ts';

const TARGET_NAME = 'ShoeRepair';
const STRINGS_ENTRY_PATTERN = /^"(\w+)" = "([^"]+)";$/gm;

const EXPECTED_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const EXPECTED_ORIENTATIONS = [
  'UIInterfaceOrientationPortrait',
  'UIInterfaceOrientationPortraitUpsideDown',
  'UIInterfaceOrientationLandscapeLeft',
  'UIInterfaceOrientationLandscapeRight',
];

export function checkIosProject(iosDirectory: string, expectedLocales: string[]): void {
  const targetDirectory = path.join(iosDirectory, TARGET_NAME);
  const infoPlistXml = readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8');
  const infoPlist: PlistObject = expoPlist.default.parse(infoPlistXml);
  const xcodeProject = readFileSync(`${targetDirectory}.xcodeproj/project.pbxproj`, 'utf8');

  const permissionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys.toSorted(), EXPECTED_PERMISSION_KEYS);

  assert.deepEqual(infoPlist.CFBundleLocalizations, expectedLocales);
  for (const locale of expectedLocales.filter((locale) => locale !== DEFAULT_LANGUAGE)) {
    const stringsPath = `${locale}.lproj/InfoPlist.strings`;
    assert(xcodeProject.includes(stringsPath), `the Xcode project omits ${stringsPath}`);
    checkPermissionTexts(path.join(targetDirectory, 'Supporting', stringsPath), infoPlist);
  }

  // Either key would override the layout direction of the user's language at each launch.
  assert.equal(infoPlist.ExpoLocalization_supportsRTL, undefined);
  assert.equal(infoPlist.ExpoLocalization_forcesRTL, undefined);

  assert(xcodeProject.includes('TARGETED_DEVICE_FAMILY = "1,2"'), 'the target excludes the iPad');
  assert.partialDeepStrictEqual(infoPlist, {
    UISupportedInterfaceOrientations: EXPECTED_ORIENTATIONS,
    'UISupportedInterfaceOrientations~ipad': EXPECTED_ORIENTATIONS,
    UIRequiresFullScreen: false,
    UIUserInterfaceStyle: 'Automatic',
    UILaunchStoryboardName: 'SplashScreen',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  });

  assertFilesExist(path.join(targetDirectory, 'Images.xcassets'), [
    'AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'SplashScreenLogo.imageset/image@3x.png',
    'SplashScreenLogo.imageset/dark_image@3x.png',
  ]);
}

function checkPermissionTexts(stringsPath: string, infoPlist: PlistObject): void {
  const entries = readFileSync(stringsPath, 'utf8').matchAll(STRINGS_ENTRY_PATTERN);
  const textByKey = new Map(entries.map(([, key, text]) => [key, text]));
  for (const key of EXPECTED_PERMISSION_KEYS) {
    const text = textByKey.get(key);
    assert(text && text !== infoPlist[key], `${stringsPath} does not translate ${key}`);
  }
}
