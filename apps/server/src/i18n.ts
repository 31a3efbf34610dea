import { setupI18n, type I18n } from '@lingui/core';
import type { Language } from '@shoe-repair/domain/language';
import { messages as ar } from './locales/ar.ts';
import { messages as de } from './locales/de.ts';
import { messages as en } from './locales/en.ts';
import { messages as es } from './locales/es.ts';
import { messages as fr } from './locales/fr.ts';
import { messages as ja } from './locales/ja.ts';
import { messages as ko } from './locales/ko.ts';
import { messages as ru } from './locales/ru.ts';
import { messages as tr } from './locales/tr.ts';
import { messages as zh } from './locales/zh.ts';

const CATALOGS = { ar, de, en, es, fr, ja, ko, ru, tr, zh };

/**
 * Node runs the server without Babel, so there are no macros. Name the result `i18n` and call
 * `i18n._('English text', values)`: that is the form that `lingui extract` finds.
 */
export function createI18n(language: Language): I18n {
  return setupI18n({ locale: language, messages: { [language]: CATALOGS[language] } });
}
