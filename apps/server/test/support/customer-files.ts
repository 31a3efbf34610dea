import { listCustomersEndpoint } from '@shoe-repair/contract/customer-directory';
import { importCustomersEndpoint } from '@shoe-repair/contract/customer-import';
import { getExportEndpoint } from '@shoe-repair/contract/exports';
import readXlsxFile from 'read-excel-file/universal';

export function buildCsvInput(text, options = {}) {
  return { fileName: 'customers.csv', content: Buffer.from(text), ...options };
}

export function importCsv(member, text, options) {
  return member.callEndpoint(importCustomersEndpoint, buildCsvInput(text, options));
}

export function importXlsx(member, content) {
  return member.callEndpoint(importCustomersEndpoint, { fileName: 'customers.xlsx', content });
}

/** Each row has its own Irish mobile number. */
export function generateCustomerCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Guest ${index},085 ${5_000_000 + index}`,
  );
  return ['Name,Phone', ...rows].join('\n');
}

/** Returns `[name, phone, notes]` for the first page of the customer directory. */
export async function listCustomerContents(member) {
  const { data } = await member.callEndpoint(listCustomersEndpoint, {});
  return data.map(({ name, phone, notes }) => [name, phone, notes]);
}

/** Returns each sheet's rows, header included, by sheet name. */
export async function readExport(owner, kind) {
  const sheets = await readXlsxFile(await owner.callEndpoint(getExportEndpoint, { kind }));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}
