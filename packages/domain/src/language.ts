export const LANGUAGES = ['en', 'tr', 'de', 'fr', 'es', 'ar', 'ru', 'ja', 'ko', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  ar: 'العربية',
  ru: 'Русский',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
};

export function isLanguage(languageCode: unknown): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the BCP 47 tag for date and number formats: a language plus the business's country. */
export function getLocale(language: Language, countryCode: string): string {
  return `${language}-${countryCode}`;
}
