import { expect, test } from 'vitest';
import { buildReceiptDocument } from '../../src/features/receipt-images/build-receipt-document.ts';
import { readDocumentLines } from '../support/read-document-lines.ts';
import { BUSINESS_INPUT } from '../support/users.ts';

const ITEM = {
  status: 'open',
  description: null,
  services: [
    { name: 'Half-sole', price: 6_000 },
    { name: 'Dyeing', price: 4_000 },
  ],
  price: 10_000,
  photos: [],
};
const DEPOSIT = { kind: 'payment', method: 'cash', amount: 3_000, voidedAt: null };
const RECEIPT = {
  number: 1042,
  status: 'open',
  statusUrl: 'https://example.com',
  customer: { name: 'Elif Demir', phone: '+353855550147' },
  orderDate: '2027-01-09',
  pickupDate: '2027-01-12',
  handedOverAt: null,
  notes: null,
  items: [ITEM],
  payments: [DEPOSIT],
  total: 10_000,
  balance: 7_000,
};

async function readReceiptLines(receiptOverrides, businessOverrides = {}) {
  const business = { ...BUSINESS_INPUT, ...businessOverrides };
  return readDocumentLines(
    await buildReceiptDocument(business, { ...RECEIPT, ...receiptOverrides }),
  );
}

test('prints every part of an open receipt', async () => {
  const lines = await readReceiptLines(
    { notes: 'Scuff on the left toe' },
    { phone: '+35315550123', address: '12 Market Street', receiptFooter: 'Thank you' },
  );

  expect(lines).toEqual([
    'Corner Cobbler',
    '(01) 555 0123 1042',
    '12 Market Street',
    'Elif Demir',
    '085 555 0147',
    'Pickup Tue, 12 Jan',
    'Half-sole €60.00',
    'Dyeing €40.00',
    'Total €100.00',
    'Paid, cash €30.00',
    'Scuff on the left toe',
    'To pay at pickup',
    '€70.00',
    'Repair ticket of 9 Jan 2027',
    'Thank you',
  ]);
});

test.each([
  [{ price: 9_000 }, 'Discount -€10.00'],
  [{ price: 12_500 }, 'Surcharge €25.00'],
  [{ price: 3_500, description: 'Belt', services: [] }, 'Price €35.00'],
])('makes the lines of an item with %j add up', async (itemOverrides, expectedLine) => {
  const lines = await readReceiptLines({ items: [{ ...ITEM, ...itemOverrides }] });

  expect(lines).toContain(expectedLine);
});

test('prints a refund as a negative amount', async () => {
  const refund = { kind: 'refund', method: 'card', amount: 1_000, voidedAt: null };

  const lines = await readReceiptLines({ payments: [DEPOSIT, refund] });

  expect(lines).toContain('Refunded, card -€10.00');
});

test('omits a voided payment', async () => {
  const payments = [{ ...DEPOSIT, voidedAt: '2027-01-09T10:05:00Z' }];

  expect(await readReceiptLines({ payments })).not.toContain('Paid, cash €30.00');
});

test.each([
  [{ status: 'ready' }, ['Ready for pickup', 'To pay at pickup']],
  [
    { status: 'handedOver', handedOverAt: '2027-01-14T10:00:00Z' },
    ['Picked up Thu, 14 Jan', 'Still to pay'],
  ],
  [{ status: 'cancelled', balance: 0 }, ['Cancelled', 'Nothing left to pay']],
])('labels the status and the balance for %j', async (receiptOverrides, expectedLines) => {
  expect(await readReceiptLines(receiptOverrides)).toEqual(expect.arrayContaining(expectedLines));
});

test('numbers the items of a multi-item receipt', async () => {
  const items = [ITEM, { ...ITEM, description: 'Brown brogues' }];

  expect(await readReceiptLines({ items })).toContain('1042-2 Brown brogues');
});

test.each(['<b>A&B</b>', '=1+1', '</style>{x}'])('prints the name %s as text', async (name) => {
  expect(await readReceiptLines({ customer: { name, phone: null } })).toContain(name);
});

test.each([
  ['keeps the phone left to right', '+965 555 01478'],
  ['keeps a Latin description left to right', 'Runner 90'],
  ['puts the tag left of the business name', '1042 Corner Cobbler'],
  ['puts the amount left of the service', '€ 40.00 Dyeing'],
])('an Arabic receipt %s', async (_title, expectedLine) => {
  const lines = await readReceiptLines(
    {
      customer: { name: 'ليلى حداد', phone: '+96555501478' },
      items: [{ ...ITEM, description: 'Runner 90' }],
    },
    { language: 'ar', countryCode: 'AE' },
  );

  expect(lines).toContain(expectedLine);
});

test('prints the status of each item if they differ', async () => {
  const items = ['handedOver', 'ready', 'open'].map((status) => ({ ...ITEM, status }));

  const lines = await readReceiptLines({ items });

  expect(lines.join(' ')).toMatch(
    /1042-1 Picked up .*1042-2 Ready for pickup .*1042-3 In the workshop/,
  );
});

test('prints a numbered legend for an annotated photo', async () => {
  const annotations = [
    { kind: 'stain', x: 0.5, y: 0.7 },
    { kind: 'other', x: 0.5, y: 0.9 },
  ];
  const photos = [{ id: 'photo', isUploaded: true, width: 800, height: 800, annotations }];

  const lines = await readReceiptLines({ items: [{ ...ITEM, photos }] });

  expect(lines.join('\n')).toContain('Condition at drop-off\n1 Stain\n2 Other damage');
});
