import { DEFAULT_LANGUAGE, isLanguage, type Language } from '@shoe-repair/domain/language';
import type { PageRequest } from '../http/page-route.ts';

/** Returns the `language` query parameter, or else the browser's first supported language. */
export function getPageLanguage({ query, headers }: PageRequest): Language {
  const languageRanges = headers['accept-language']?.split(',') ?? [];
  const browserLanguages = languageRanges.map((range) => range.trim().split(/[-;]/)[0]);
  return [query.language, ...browserLanguages].find(isLanguage) ?? DEFAULT_LANGUAGE;
}
