import type { Photo } from '@shoe-repair/contract/receipt';
import type { AnnotationKind } from '@shoe-repair/domain/photo-annotation';
import type { BusinessFormat } from '../../business-format.ts';

/** In CSS pixels. At the highest pixel ratio, this is the resolution of a thumbnail. */
const LONG_EDGE = 160;

/** Lays out `photo` uncropped. `left` and `top` locate an annotation's center, in CSS pixels. */
export function buildAnnotatedPhoto({ i18n }: BusinessFormat, photo: Photo) {
  const labels: Record<AnnotationKind, string> = {
    scuff: i18n._('Scuff'),
    stain: i18n._('Stain'),
    tear: i18n._('Tear'),
    worn: i18n._('Worn'),
    other: i18n._('Other damage'),
  };
  const aspectRatio = (photo.width ?? 1) / (photo.height ?? 1);
  const width = Math.ceil(LONG_EDGE * Math.min(aspectRatio, 1));
  const height = Math.ceil(LONG_EDGE / Math.max(aspectRatio, 1));
  const annotations = photo.annotations.map(({ kind, x, y }, index) => ({
    number: index + 1,
    label: labels[kind],
    left: Math.round(x * width),
    top: Math.round(y * height),
  }));
  return { id: photo.id, width, height, annotations };
}
