// Generates the iOS and Android projects in a temporary directory, and checks their configuration.
import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '@shoe-repair/domain/language';
import { checkAndroidProject } from './native-config/check-android-project.ts';
import { checkIosProject } from './native-config/check-ios-project.ts';
import { runExpo } from './run-expo.ts';

const CONFIG_SOURCE_NAMES = ['app.json', 'package.json', 'assets', 'native-locales'];
const EXPECTED_LOCALES = LANGUAGES.map((language) => (language === 'zh' ? 'zh-Hans' : language));

const appDirectory = path.join(import.meta.dirname, '../apps/mobile');
// The copy must be inside the repository, so that it resolves the installed config plugins.
const outputDirectory = path.join(import.meta.dirname, '../output');

mkdirSync(outputDirectory, { recursive: true });
const projectDirectory = mkdtempSync(path.join(outputDirectory, 'native-config-'));
try {
  for (const name of CONFIG_SOURCE_NAMES) {
    cpSync(path.join(appDirectory, name), path.join(projectDirectory, name), { recursive: true });
  }
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  checkIosProject(path.join(projectDirectory, 'ios'), EXPECTED_LOCALES);
  await checkAndroidProject(path.join(projectDirectory, 'android'), EXPECTED_LOCALES);
  console.log('The iOS and Android configurations are as expected.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
