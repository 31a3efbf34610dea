import type { Language } from '@shoe-repair/domain/language';
import type { TextStyle } from 'react-native';

import type { FONTS } from './fonts';
import { useInterfaceLanguage } from './use-interface-language';

const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, letterSpacing: -1, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.7, weight: 'bold' },
  heading: { fontSize: 20, lineHeight: 26, letterSpacing: -0.35, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.18, weight: 'regular' },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: -0.12, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: -0.05, weight: 'regular' },
} as const;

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
    return { fontSize, lineHeight, fontWeight: SYSTEM_WEIGHTS[resolvedWeight] };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: INTER_FAMILIES[resolvedWeight] };
}
