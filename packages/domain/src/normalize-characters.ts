const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_CHARACTER_PATTERN = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/**
 * Converts full-width forms and Arabic-Indic digits to ASCII, and removes the zero-width and
 * bidirectional control characters that pasted text carries.
 */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(ARABIC_INDIC_DIGIT_PATTERN, convertDigitToAscii);
}

function convertDigitToAscii(digit: string): string {
  // Both digit blocks start at a code point that is a multiple of 16.
  return String(digit.charCodeAt(0) % 16);
}
