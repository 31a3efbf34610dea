import fs from 'node:fs/promises';
import type { Language } from '@shoe-repair/domain/language';
import { Renderer } from '@takumi-rs/core';

/** The registered fonts take 25 MB of this; the rest caches glyphs. */
const MAX_CACHE_BYTES = 32 * 1024 * 1024;

const FONT_STYLES_BY_FAMILY = {
  Inter: ['400Regular', '600SemiBold', '700Bold'],
  'Noto Sans Arabic': ['400Regular', '700Bold'],
  'Noto Sans': ['400Regular', '700Bold'],
  // Bold is synthesized for these three, whose bold files would take another 22 MB.
  'Noto Sans SC': ['400Regular'],
  'Noto Sans JP': ['400Regular'],
  'Noto Sans KR': ['400Regular'],
  'Noto Emoji': ['400Regular'],
};

/** Chinese, Japanese and Korean share code points but not glyph shapes. */
const HAN_FAMILY_BY_LANGUAGE: Partial<Record<Language, string>> = {
  ja: 'Noto Sans JP',
  ko: 'Noto Sans KR',
};

/** Uses bundled fonts only. Images are not cached, because no two receipts share one. */
export const imageRenderer = new Renderer({ cache: { maxBytes: MAX_CACHE_BYTES, images: 'none' } });

/** The renderer reads each file once; later calls find the font registered under its `key`. */
export async function registerFonts(): Promise<void> {
  for (const [name, styles] of Object.entries(FONT_STYLES_BY_FAMILY)) {
    for (const style of styles) {
      const key = `${name} ${style}`;
      await imageRenderer.registerFont({ name, key, data: () => readFontFile(name, style) });
    }
  }
}

/** Returns the font fallback order for text in `language`. */
export function getFontFamilies(language: Language): string[] {
  const preferredFamily = HAN_FAMILY_BY_LANGUAGE[language] ?? 'Inter';
  return [...new Set(['Inter', preferredFamily, ...Object.keys(FONT_STYLES_BY_FAMILY)])];
}

function readFontFile(family: string, style: string): Promise<Buffer> {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const fileName = `${family.replaceAll(' ', '')}_${style}.ttf`;
  return fs.readFile(new URL(import.meta.resolve(`${packageName}/${style}/${fileName}`)));
}
