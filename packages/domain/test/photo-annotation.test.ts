import { expect, test } from 'vitest';
import { diffAnnotations, mergeAnnotations } from '../src/photo-annotation.ts';

const SCUFF = { id: 'a', kind: 'scuff', x: 0.1, y: 0.2 };
const STAIN = { id: 'b', kind: 'stain', x: 0.3, y: 0.4 };
const TEAR = { id: 'c', kind: 'tear', x: 0.5, y: 0.6 };
const CHANGED_SCUFF = { ...SCUFF, kind: 'worn' };

test.each([
  ['an addition', [SCUFF, STAIN], { addedCount: 1, changedCount: 0, removedCount: 0 }],
  ['a new kind', [CHANGED_SCUFF], { addedCount: 0, changedCount: 1, removedCount: 0 }],
  ['a new position', [{ ...SCUFF, y: 0.9 }], { addedCount: 0, changedCount: 1, removedCount: 0 }],
  ['a replacement', [STAIN], { addedCount: 1, changedCount: 0, removedCount: 1 }],
  ['no change', [{ ...SCUFF }], null],
])('diffAnnotations reports %s', (_change, current, expected) => {
  expect(diffAnnotations([SCUFF], current)).toEqual(expected);
});

test.each([
  ['additions on both sides', [SCUFF, STAIN], [SCUFF, TEAR], [SCUFF, TEAR, STAIN]],
  ['an addition that is already saved', [SCUFF, STAIN], [SCUFF, STAIN], [SCUFF, STAIN]],
  ['a local removal', [], [SCUFF, TEAR], [TEAR]],
  ['a remote removal', [SCUFF, STAIN], [], [STAIN]],
  ['a local change', [CHANGED_SCUFF], [SCUFF, TEAR], [CHANGED_SCUFF, TEAR]],
  ['a remote change', [SCUFF, STAIN], [CHANGED_SCUFF], [CHANGED_SCUFF, STAIN]],
  ['a local change with a remote removal', [CHANGED_SCUFF], [], [CHANGED_SCUFF]],
])('mergeAnnotations merges %s', (_change, edited, latest, expected) => {
  expect(mergeAnnotations([SCUFF], edited, latest)).toEqual(expected);
});
