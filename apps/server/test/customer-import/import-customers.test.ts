import { randomUUID } from 'node:crypto';
import { getImportProgressEndpoint } from '@shoe-repair/contract/customer-import';
import { listNewCustomersEndpoint } from '@shoe-repair/contract/reports';
import { unzipSync, zipSync } from 'fflate';
import { beforeEach, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {
  generateCustomerCsv,
  importCsv,
  importXlsx,
  listCustomerContents,
} from '../support/customer-files.ts';
import { createCustomer } from '../support/customers.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const CSV_TEXT =
  'Name,Phone,Notes\nElif Demir,085 555 0147,Leather soles\nNora Quinn,,\nAli Kaya,085 55,';

const server = await setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { plan: 'premium', countryCode: 'IE' });
});

async function buildWorkbook(sheetXml) {
  const files = unzipSync(await writeXlsxFile([['Name']]).toBuffer());
  return zipSync({ ...files, 'xl/worksheets/sheet1.xml': Buffer.from(sheetXml) }, { level: 1 });
}

test('creates a customer for each valid row', async () => {
  await importCsv(owner, CSV_TEXT);

  expect(await listCustomerContents(owner)).toEqual([
    ['Elif Demir', '+353855550147', 'Leather soles'],
    ['Nora Quinn', null, null],
  ]);
});

test('a dry run lists new, existing and rejected rows', async () => {
  await createCustomer(owner, { phone: '+353855550147' });

  expect(await importCsv(owner, CSV_TEXT, { dryRun: true })).toMatchObject({
    createdCount: 1,
    existingCount: 1,
    existingRows: [{ rowNumber: 2, name: 'Elif Demir' }],
    createdRows: [{ rowNumber: 3, name: 'Nora Quinn' }],
    rejectedRows: [{ rowNumber: 4, code: 'invalidPhone' }],
  });
});

test('a dry run writes nothing', async () => {
  await importCsv(owner, CSV_TEXT, { dryRun: true });

  expect(await listCustomerContents(owner)).toEqual([]);
});

test('a second import adds nothing, with or without a phone', async () => {
  await importCsv(owner, CSV_TEXT);

  expect(await importCsv(owner, CSV_TEXT)).toMatchObject({ createdCount: 0, existingCount: 2 });
});

test('concurrent imports of one file create each customer once', async () => {
  await Promise.all([importCsv(owner, CSV_TEXT), importCsv(owner, CSV_TEXT)]);

  expect(await listCustomerContents(owner)).toHaveLength(2);
});

test('does not change an existing customer', async () => {
  await createCustomer(owner, { name: 'Elif Kaya', phone: '+353855550147' });

  await importCsv(owner, 'Name,Phone,Notes\nElif Demir,085 555 0147,Leather soles');

  expect(await listCustomerContents(owner)).toEqual([['Elif Kaya', '+353855550147', null]]);
});

test('counts a phone that the file repeats as existing', async () => {
  const result = await importCsv(owner, 'Name,Phone\nElif,085 555 0147\nE. Demir,+353855550147');

  expect(result).toMatchObject({ createdCount: 1, existingCount: 1 });
});

test('keeps customers of one name without a phone apart, across batches', async () => {
  const result = await importCsv(owner, `Name${'\nNora Quinn'.repeat(1_001)}`);

  expect(result.createdCount).toBe(1_001);
});

test('applies requested columns', async () => {
  await importCsv(owner, 'A,B,C\nDemir,Elif,VIP', {
    hasHeader: true,
    nameColumns: '1,0',
    notesColumns: '2',
  });

  expect(await listCustomerContents(owner)).toEqual([['Elif Demir', null, 'VIP']]);
});

test('reports how many customers an import has created', async () => {
  const importId = randomUUID();
  await importCsv(owner, generateCustomerCsv(1_200), { importId });

  expect(await owner.callEndpoint(getImportProgressEndpoint, { importId })).toEqual({
    createdCount: 1_200,
  });
});

test('imported customers are not new customers in a report', async () => {
  await importCsv(owner, CSV_TEXT);

  const { data } = await owner.callEndpoint(listNewCustomersEndpoint, {
    startDate: '2027-01-09',
    endDate: '2027-01-09',
  });

  expect(data).toEqual([]);
});

test('rejects more than 50,000 rows', async () => {
  await expect(importCsv(owner, generateCustomerCsv(50_001))).rejects.toMatchObject({
    code: 'payloadTooLarge',
    message: 'content: file exceeds the limit of 50000 rows',
  });
});

test.each([
  ['inflates beyond the limit', ' '.repeat(65 * 1024 * 1024)],
  [
    'addresses billions of cells',
    '<worksheet><sheetData><row r="500000"><c r="XFD500000"><v>1</v></c></row></sheetData></worksheet>',
  ],
])('rejects a small workbook that %s', async (_, sheetXml) => {
  await expect(importXlsx(owner, await buildWorkbook(sheetXml))).rejects.toMatchObject({
    code: 'payloadTooLarge',
    details: { reason: 'tooLarge' },
  });
});
