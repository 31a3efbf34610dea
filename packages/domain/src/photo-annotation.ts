export const ANNOTATION_KINDS = ['scuff', 'stain', 'tear', 'worn', 'other'] as const;
export type AnnotationKind = (typeof ANNOTATION_KINDS)[number];

/** Fractions of a photo's width and height from its top left corner, in every text direction. */
export interface PhotoPoint {
  x: number;
  y: number;
}

/** The number that users see is the annotation's index in its photo's list, plus 1. */
export interface PhotoAnnotation extends PhotoPoint {
  id: string;
  kind: AnnotationKind;
}

/** Returns `null` if `previous` and `current` hold the same annotations. */
export function diffAnnotations(previous: PhotoAnnotation[], current: PhotoAnnotation[]) {
  const kept = current.filter(({ id }) => findAnnotation(previous, id));
  const counts = {
    addedCount: current.length - kept.length,
    changedCount: kept.filter((annotation) => !containsEqual(previous, annotation)).length,
    removedCount: previous.length - kept.length,
  };
  return Object.values(counts).some((count) => count > 0) ? counts : null;
}

/**
 * A three-way merge: applies the changes from `base` to `edited` on top of `latest`. The result can
 * exceed `MAX_ANNOTATIONS_PER_PHOTO`.
 */
export function mergeAnnotations(
  base: PhotoAnnotation[] = [],
  edited: PhotoAnnotation[] = [],
  latest: PhotoAnnotation[] = [],
): PhotoAnnotation[] {
  const changes = edited.filter((annotation) => !containsEqual(base, annotation));
  const kept = latest
    .filter(({ id }) => !findAnnotation(base, id) || findAnnotation(edited, id))
    .map((annotation) => findAnnotation(changes, annotation.id) ?? annotation);
  return appendMissingAnnotations(kept, changes);
}

/** Appends those of `candidates` whose id is not in `annotations`. */
export function appendMissingAnnotations(
  annotations: PhotoAnnotation[],
  candidates: PhotoAnnotation[] = [],
): PhotoAnnotation[] {
  return [...annotations, ...candidates.filter(({ id }) => !findAnnotation(annotations, id))];
}

function findAnnotation(annotations: PhotoAnnotation[], annotationId: string) {
  return annotations.find(({ id }) => id === annotationId);
}

function containsEqual(annotations: PhotoAnnotation[], { id, kind, x, y }: PhotoAnnotation) {
  const match = findAnnotation(annotations, id);
  return match?.kind === kind && match.x === x && match.y === y;
}
