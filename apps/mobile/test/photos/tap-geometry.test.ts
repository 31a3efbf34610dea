import { findTappedPoint, getPhotoPoint } from '../../src/features/photos/annotations/tap-geometry';

const frame = { width: 400, height: 200 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

test.each([
  ['the center', { x: 0, y: 0, zoom: NO_ZOOM }, { x: 0.5, y: 0.5 }],
  ['the top left corner', { x: -200, y: -100, zoom: NO_ZOOM }, { x: 0, y: 0 }],
  ['a zoomed photo', { x: 0, y: 0, zoom: { scale: 2, x: 200, y: -100 } }, { x: 0.25, y: 0.75 }],
  ['the margin below the photo', { x: 0, y: 101, zoom: NO_ZOOM }, null],
])('converts a tap on %s', (_target, tap, expected) => {
  expect(getPhotoPoint({ ...tap, frame })).toEqual(expected);
});

test.each([
  ['the nearer of two points', { x: 15, zoom: NO_ZOOM }, 'second'],
  ['a point at a distance of 22', { x: -22, zoom: NO_ZOOM }, 'first'],
  ['nothing at a distance of 23', { x: -23, zoom: NO_ZOOM }, undefined],
  ['nothing between zoomed points', { x: 40, zoom: { ...NO_ZOOM, scale: 4 } }, undefined],
])('a tap finds %s', (_target, tap, expectedId) => {
  const points = [
    { id: 'first', x: 0.5, y: 0.5 },
    { id: 'second', x: 0.55, y: 0.5 },
  ];

  expect(findTappedPoint(points, { ...tap, y: 0, frame })?.id).toBe(expectedId);
});
