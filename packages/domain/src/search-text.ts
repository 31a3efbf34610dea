import { normalizeCharacters } from './normalize-characters.ts';

/** Latin, Greek and Cyrillic diacritics, Arabic vowel and hamza marks, and the tatweel. */
const IGNORED_MARK_PATTERN = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;

/** Variants that Unicode decomposition does not reduce to a base character. */
const BASE_CHARACTERS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  '’': "'",
  '‘': "'",
};

/**
 * Folds case, diacritics, letter variants, character width and digit script. The result is stored
 * in `customers.search_name`, so a change here needs a migration that recomputes that column.
 */
export function normalizeSearchText(text: string): string {
  const baseText = normalizeCharacters(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARK_PATTERN, '')
    .normalize('NFC');
  return Array.from(baseText, (character) => BASE_CHARACTERS[character] ?? character)
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
}
