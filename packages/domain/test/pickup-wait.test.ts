import { expect, test } from 'vitest';
import { getPickupWait } from '../src/pickup-wait.ts';

const RECEIPT = { status: 'ready', readyAt: '2027-01-05T23:30:00Z', lastMessage: null };

test.each([
  ['Europe/Dublin', 4],
  ['Asia/Tokyo', 3],
])('counts the wait in calendar days of %s', (timeZone, expected) => {
  expect(getPickupWait(RECEIPT, '2027-01-09', timeZone).daysSinceReady).toBe(expected);
});

test.each([
  ['2027-01-07T10:00:00Z', 2],
  ['2027-01-02T10:00:00Z', null],
])('a message opened at %s gives daysSinceMessage %s', (openedAt, expected) => {
  const receipt = { ...RECEIPT, lastMessage: { openedAt } };

  expect(getPickupWait(receipt, '2027-01-09', 'UTC').daysSinceMessage).toBe(expected);
});

test.each([
  ['2027-01-18', false],
  ['2027-01-19', true],
])('a wait is long from its 14th day: on %s, isLong is %s', (today, expected) => {
  expect(getPickupWait(RECEIPT, today, 'UTC').isLong).toBe(expected);
});

test('a device date before readyAt gives a wait of 0 days', () => {
  expect(getPickupWait(RECEIPT, '2027-01-04', 'UTC').daysSinceReady).toBe(0);
});

test('a handed-over receipt has no wait', () => {
  expect(getPickupWait({ ...RECEIPT, status: 'handedOver' }, '2027-01-09', 'UTC')).toBeNull();
});
