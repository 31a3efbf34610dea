import { getExportEndpoint } from '@shoe-repair/contract/exports';
import { LANGUAGES } from '@shoe-repair/domain/language';
import { expect, test } from 'vitest';
import {
  generateCustomerCsv,
  importCsv,
  importXlsx,
  listCustomerContents,
  readExport,
} from '../support/customer-files.ts';
import { createCustomer } from '../support/customers.ts';
import { createDraft } from '../support/drafts.ts';
import {
  buildItemInput,
  buildPaymentInput,
  cancelReceipt,
  createReceipt,
  voidPayments,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

function getColumn([headers, ...rows], header) {
  return rows.map((row) => row[headers.indexOf(header)]);
}

test('exports customers with phones as text and balances as numbers', async () => {
  const owner = await createOwner(server);
  await createReceipt(owner, { total: 10_000, paidAmount: 2_950 });

  expect((await readExport(owner, 'customers')).Customers).toEqual([
    ['Name', 'Phone', 'Notes', 'Receipts', 'Balance due (EUR)', 'Customer since'],
    ['Elif Demir', '+353855550147', null, 1, 70.5, new Date('2027-01-09T10:00:00Z')],
  ]);
});

test('exports a receipt with real dates and amounts', async () => {
  const owner = await createOwner(server);
  await createReceipt(owner, { total: 10_000, paidAmount: 3_000, notes: 'Rush' });

  const { Receipts } = await readExport(owner, 'receipts');

  expect(Receipts.slice(1)).toEqual([
    [
      1,
      'In the workshop',
      'Elif Demir',
      '+353855550147',
      new Date('2027-01-09'),
      new Date('2027-01-12'),
      null,
      100,
      30,
      70,
      'Rush',
    ],
  ]);
});

test('exports the items on a second sheet', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const items = [
    buildItemInput(owner, { description: 'Boots', servicePrice: 2_500, price: 2_000 }),
    buildItemInput(owner, { description: 'Bag', servicePrice: 1_250 }),
  ];
  await createReceipt(owner, { items });

  expect((await readExport(owner, 'receipts')).Items.slice(1)).toEqual([
    [1, 1, 'Boots', 'Steam cleaning', 25, 20],
    [1, 2, 'Bag', 'Steam cleaning', 12.5, 12.5],
  ]);
});

test("omits drafts and other businesses' receipts", async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  await createDraft(owner);
  await createReceipt(await createOwner(server));

  expect((await readExport(owner, 'receipts')).Receipts.slice(1)).toEqual([]);
});

test('exports a refund as a negative amount', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { paidAmount: 3_000 });
  await cancelReceipt(owner, receipt, { refund: buildPaymentInput(3_000) });

  expect(getColumn((await readExport(owner, 'payments')).Payments, 'Amount (EUR)')).toEqual([
    30, -30,
  ]);
});

test('moves a voided payment out of the amount column', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { paidAmount: 3_000 });
  await voidPayments(owner, receipt.id, [receipt.payments[0].id]);

  const { Payments } = await readExport(owner, 'payments');

  expect(getColumn(Payments, 'Amount (EUR)')).toEqual([null]);
  expect(getColumn(Payments, 'Voided amount (EUR)')).toEqual([30]);
});

test('exports times in the business time zone', async () => {
  server.clock.setTime('2027-01-10T01:30:00Z');
  const owner = await createOwner(server, { timeZone: 'America/Mexico_City' });
  await createReceipt(owner, { paidAmount: 3_000 });

  const { Payments } = await readExport(owner, 'payments');

  expect(getColumn(Payments, 'Date')).toEqual([new Date('2027-01-09T19:30:00Z')]);
});

test.each([
  ['JPY', 12_750],
  ['KWD', 12.75],
])('exports 12,750 minor units of %s as %d', async (currency, amount) => {
  const owner = await createOwner(server, { currency });
  await createReceipt(owner, { total: 12_750 });

  expect(getColumn((await readExport(owner, 'receipts')).Receipts, `Total (${currency})`)).toEqual([
    amount,
  ]);
});

test.each(['=1+1', '@SUM(A1)', '<b>A&B</b>', '007', '_x0041_', 'A\u0007B', 'ليلى 👞'])(
  'exports the name %j as unchanged text',
  async (name) => {
    const owner = await createOwner(server, { plan: 'premium' });
    await createCustomer(owner, { name });

    expect(getColumn((await readExport(owner, 'customers')).Customers, 'Name')).toEqual([name]);
  },
);

test('exports each customer once across batches', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  await importCsv(owner, generateCustomerCsv(600));

  const phones = getColumn((await readExport(owner, 'customers')).Customers, 'Phone');

  expect([phones.length, new Set(phones).size]).toEqual([600, 600]);
});

test.each(LANGUAGES)('a customer export in %s imports back unchanged', async (language) => {
  const exporter = await createOwner(server, { plan: 'premium', language });
  const importer = await createOwner(server, { plan: 'premium' });
  await createCustomer(exporter, {
    name: 'Öztürk, Ece',
    phone: '+905325550147',
    notes: 'a "b"\nc',
  });
  await createCustomer(exporter, { name: '=1+1' });

  await importXlsx(importer, await exporter.callEndpoint(getExportEndpoint, { kind: 'customers' }));

  expect(await listCustomerContents(importer)).toEqual([
    ['=1+1', null, null],
    ['Öztürk, Ece', '+905325550147', 'a "b"\nc'],
  ]);
});
