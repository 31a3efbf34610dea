import type { Language } from '@shoe-repair/domain/language';
import type { TextStyle } from 'react-native';

import type { FONTS } from './fonts';
import { MAX_FONT_SCALE } from './tokens';
import { useInterfaceLanguage } from './use-interface-language';

const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -1, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.35, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.18, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: -0.12, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: -0.05, weight: 'regular' },
} as const;

/** As in the system's own styles, large text grows less, so that a word still fits on one line. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.2,
  title: 1.35,
  heading: 1.7,
  body: MAX_FONT_SCALE,
  small: MAX_FONT_SCALE,
  caption: MAX_FONT_SCALE,
};

/** Unlike a browser, iOS and Android clip the marks and descenders that exceed `lineHeight`. */
const ARABIC_MIN_LINE_HEIGHT_RATIO = 1.45;

export const INTER_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONTS>;

const SYSTEM_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

/** Inter has no glyphs for these languages' scripts. */
const SYSTEM_FONT_LANGUAGES: readonly Language[] = ['ar', 'ja', 'ko', 'zh'];

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type FontWeight = keyof typeof INTER_FAMILIES;

export function useFontStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const language = useInterfaceLanguage();
  const { fontSize, lineHeight, letterSpacing, weight: defaultWeight } = TEXT_VARIANTS[variant];
  const resolvedWeight = weight ?? defaultWeight;
  if (SYSTEM_FONT_LANGUAGES.includes(language)) {
    const minLineHeight =
      language === 'ar' ? Math.round(fontSize * ARABIC_MIN_LINE_HEIGHT_RATIO) : 0;
    return {
      fontSize,
      lineHeight: Math.max(lineHeight, minLineHeight),
      fontWeight: SYSTEM_WEIGHTS[resolvedWeight],
    };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: INTER_FAMILIES[resolvedWeight] };
}
