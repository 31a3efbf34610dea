import {
  clampZoom,
  fitSize,
  getSwipeTargetIndex,
  NO_ZOOM,
  scaleZoom,
} from '../../src/features/photos/viewer/viewer-geometry';

const VIEWPORT = { width: 400, height: 600 };

test.each([
  [
    { width: 1600, height: 1200 },
    { width: 400, height: 300 },
  ],
  [
    { width: 800, height: 1600 },
    { width: 300, height: 600 },
  ],
])('fits an image of %j into 400x600 as %j', (image, expectedSize) => {
  expect(fitSize(image, VIEWPORT)).toEqual(expectedSize);
});

test('keeps the focal point stationary while scaling', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.5, 1],
  [9, 5],
])('limits a scale factor of %d to %d', (factor, expectedScale) => {
  expect(scaleZoom(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('stops panning at the edge of the photo', () => {
  const zoom = clampZoom({ scale: 2, x: -900, y: 900 }, { width: 400, height: 300 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: -200, y: 0 });
});

test.each([
  { swipe: 'a short, slow drag', index: 1, position: 1.2, velocity: 0, expectedIndex: 1 },
  { swipe: 'a drag past half a page', index: 1, position: 1.6, velocity: 0, expectedIndex: 2 },
  { swipe: 'a backward fling', index: 1, position: 0.9, velocity: -3, expectedIndex: 0 },
  { swipe: 'a very fast fling', index: 1, position: 1.4, velocity: 20, expectedIndex: 2 },
  {
    swipe: 'a drag before the first page',
    index: 0,
    position: -0.8,
    velocity: 0,
    expectedIndex: 0,
  },
  { swipe: 'a drag after the last page', index: 3, position: 3.8, velocity: 0, expectedIndex: 3 },
])(
  '$swipe from index $index ends at index $expectedIndex',
  ({ index, position, velocity, expectedIndex }) => {
    expect(getSwipeTargetIndex({ index, pageCount: 4 }, position, velocity)).toBe(expectedIndex);
  },
);
