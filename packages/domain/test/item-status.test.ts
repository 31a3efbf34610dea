import { expect, test } from 'vitest';
import {
  canCancelReceipt,
  deriveReceiptStatus,
  getPartialProgress,
  suggestHandoverItems,
} from '../src/item-status.ts';

function buildItems(statuses) {
  return statuses.map((status) => ({ status }));
}

test.each([
  [['open', 'ready', 'handedOver'], 'open'],
  [['open', 'handedOver'], 'open'],
  [['ready', 'handedOver'], 'ready'],
  [['ready', 'ready'], 'ready'],
  [['handedOver', 'handedOver'], 'handedOver'],
])('items %j give the receipt status %s', (statuses, expected) => {
  expect(deriveReceiptStatus(buildItems(statuses))).toBe(expected);
});

test.each([
  ['open', ['open', 'ready', 'handedOver'], { itemCount: 3, readyCount: 1, handedOverCount: 1 }],
  ['ready', ['ready', 'handedOver'], { itemCount: 2, readyCount: 1, handedOverCount: 1 }],
  ['ready', ['ready', 'ready'], null],
  ['cancelled', ['open', 'ready'], null],
])(
  'a receipt with status %s and items %j has the partial progress %j',
  (status, statuses, expected) => {
    expect(getPartialProgress({ status, items: buildItems(statuses) })).toEqual(expected);
  },
);

test.each([
  [['open', 'ready', 'handedOver'], ['ready']],
  [
    ['open', 'open', 'handedOver'],
    ['open', 'open'],
  ],
])('a handover of items %j proposes %j', (statuses, expectedStatuses) => {
  expect(suggestHandoverItems(buildItems(statuses))).toEqual(buildItems(expectedStatuses));
});

test.each([
  ['open', ['open', 'ready'], true],
  ['open', ['open', 'handedOver'], false],
  ['cancelled', ['open'], false],
])('canCancelReceipt for status %s and items %j is %s', (status, statuses, expected) => {
  expect(canCancelReceipt({ status, items: buildItems(statuses) })).toBe(expected);
});
