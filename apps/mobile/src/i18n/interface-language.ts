import './intl-polyfills';
import { i18n } from '@lingui/core';
import {
  DEFAULT_LANGUAGE,
  getTextDirection,
  isLanguage,
  type Language,
} from '@shoe-repair/domain/language';
import type { AppDependencies } from '../app-dependencies';
import { CATALOGS } from './catalogs';

export const LANGUAGE_STORAGE_KEY = 'language';

/** Activates the stored language, or else the device's first supported language. */
export async function restoreInterfaceLanguage(dependencies: AppDependencies): Promise<void> {
  const storedLanguage = await dependencies.keyValueStorage.getItem(LANGUAGE_STORAGE_KEY);
  const candidates = [storedLanguage, ...dependencies.getDeviceLocale().languageCodes];
  await activateLanguage(dependencies, candidates.find(isLanguage) ?? DEFAULT_LANGUAGE);
}

export async function changeInterfaceLanguage(
  dependencies: AppDependencies,
  language: Language,
): Promise<void> {
  // Stored first, because a change of layout direction reloads the app.
  await dependencies.keyValueStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  await activateLanguage(dependencies, language);
}

async function activateLanguage(dependencies: AppDependencies, language: Language): Promise<void> {
  await dependencies.applyLayoutDirection(getTextDirection(language));
  i18n.loadAndActivate({ locale: language, messages: CATALOGS[language] });
}
