import { expect, test } from 'vitest';
import { getAdjacentPositions } from '../src/draft-steps.ts';

test.each([
  ['customer', 0, 'pickup', 0],
  ['pickup', 0, 'services', 0],
  ['services', 1, 'description', 1],
  ['description', 1, 'price', 1],
  ['price', 1, 'photos', 1],
  ['photos', 0, 'services', 1],
  ['photos', 1, 'review', 0],
])('with two items, %s %i comes directly before %s %i', (step, itemIndex, nextStep, nextIndex) => {
  const position = { step, itemIndex };
  const nextPosition = { step: nextStep, itemIndex: nextIndex };

  expect(getAdjacentPositions(position, 2).next).toEqual(nextPosition);
  expect(getAdjacentPositions(nextPosition, 2).previous).toEqual(position);
});

test('the customer step has no previous position', () => {
  expect(getAdjacentPositions({ step: 'customer', itemIndex: 0 }, 1).previous).toBeUndefined();
});

test('the review step has no next position, whatever its item index', () => {
  expect(getAdjacentPositions({ step: 'review', itemIndex: 1 }, 2).next).toBeUndefined();
});
