import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type {
  AnnotationKind,
  PhotoAnnotation,
  PhotoPoint,
} from '@shoe-repair/domain/photo-annotation';

export const ANNOTATION_KIND_LABELS: Record<AnnotationKind, MessageDescriptor> = {
  scuff: msg({ message: 'Scuff', context: 'kind of damage' }),
  stain: msg({ message: 'Stain', context: 'kind of damage' }),
  tear: msg({ message: 'Tear', context: 'kind of damage' }),
  worn: msg({ message: 'Worn', context: 'kind of damage' }),
  other: msg({ message: 'Other', context: 'kind of damage' }),
};

/** Indexed by row, then column, of a 3 × 3 grid over the photo. */
const REGION_LABELS = [
  [
    msg({ message: 'top left', context: 'area of a photo' }),
    msg({ message: 'top', context: 'area of a photo' }),
    msg({ message: 'top right', context: 'area of a photo' }),
  ],
  [
    msg({ message: 'left', context: 'area of a photo' }),
    msg({ message: 'middle', context: 'area of a photo' }),
    msg({ message: 'right', context: 'area of a photo' }),
  ],
  [
    msg({ message: 'bottom left', context: 'area of a photo' }),
    msg({ message: 'bottom', context: 'area of a photo' }),
    msg({ message: 'bottom right', context: 'area of a photo' }),
  ],
] as const;

export function describeRegion({ x, y }: PhotoPoint): string {
  return i18n.t(REGION_LABELS[getGridIndex(y)][getGridIndex(x)]);
}

/** Returns the screen reader label of the annotation at `index`. */
export function describeAnnotation(annotation: PhotoAnnotation, index: number): string {
  const markNumber = index + 1;
  const damageKind = i18n.t(ANNOTATION_KIND_LABELS[annotation.kind]);
  const photoArea = describeRegion(annotation);
  return t`Mark ${markNumber}: ${damageKind}, ${photoArea}`;
}

function getGridIndex(fraction: number): 0 | 1 | 2 {
  if (fraction < 1 / 3) {
    return 0;
  }
  return fraction < 2 / 3 ? 1 : 2;
}
