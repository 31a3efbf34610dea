import { randomUUID } from 'node:crypto';
import { annotatePhotoEndpoint } from '@shoe-repair/contract/photos';

export function buildAnnotation(overrides = {}) {
  return { id: randomUUID(), kind: 'scuff', x: 0.25, y: 0.5, ...overrides };
}

/** By default, adds one annotation to a photo that has none. */
export function buildAnnotateInput(photoKey, overrides = {}) {
  return {
    ...photoKey,
    eventId: randomUUID(),
    baseAnnotations: [],
    annotations: [buildAnnotation()],
    ...overrides,
  };
}

export function annotatePhoto(member, photoKey, overrides) {
  return member.callEndpoint(annotatePhotoEndpoint, buildAnnotateInput(photoKey, overrides));
}

export function getFirstPhotoAnnotations({ items }) {
  return items[0].photos[0].annotations;
}
