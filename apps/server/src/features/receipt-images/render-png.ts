import type { Language } from '@shoe-repair/domain/language';
import type { ImageSource } from '@takumi-rs/core';
import { getFontFamilies, imageRenderer, registerFonts } from './image-renderer.ts';

const PIXEL_RATIO = 3;
/** Bounds the bitmap, here and on the phone, at 16 MB. A long document gets a lower resolution. */
const MAX_PIXEL_COUNT = 4_000_000;

export interface ImageDocument {
  html: string;
  language: Language;
  /** In CSS pixels. The height follows the content. */
  width: number;
  /** The bytes for each `src` in `html`. The renderer fetches nothing. */
  images?: ImageSource[];
}

/** Layout, drawing and encoding run off the main thread. Call it inside `runImageTask`. */
export async function renderPng({ html, language, width, images }: ImageDocument): Promise<Buffer> {
  await registerFonts();
  const textOptions = { lang: language, fontFamilies: getFontFamilies(language) };
  const { height } = await imageRenderer.measure(html, { ...textOptions, width });
  const pixelRatio = Math.min(PIXEL_RATIO, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const pixelWidth = Math.floor(width * pixelRatio);
  return imageRenderer.render(html, {
    ...textOptions,
    images,
    width: pixelWidth,
    devicePixelRatio: pixelWidth / width,
  });
}
