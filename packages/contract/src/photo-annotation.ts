import { MAX_ANNOTATIONS_PER_PHOTO } from '@shoe-repair/domain/limits';
import { ANNOTATION_KINDS } from '@shoe-repair/domain/photo-annotation';
import { z } from 'zod';
import { idSchema } from './field-schemas.ts';

const fractionSchema = z.number().min(0).max(1);

export const photoAnnotationSchema = z.object({
  id: idSchema,
  kind: z.enum(ANNOTATION_KINDS),
  x: fractionSchema,
  y: fractionSchema,
});

/** All annotations of one photo, in the order of their numbers. */
export const annotationListSchema = z
  .array(photoAnnotationSchema)
  .max(MAX_ANNOTATIONS_PER_PHOTO)
  .refine((annotations) => new Set(annotations.map(({ id }) => id)).size === annotations.length, {
    error: 'annotation ids must be unique',
  });
