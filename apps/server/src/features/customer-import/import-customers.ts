import type {
  CustomerImport,
  importCustomersEndpoint,
  ImportRow,
} from '@shoe-repair/contract/customer-import';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberIoContext } from '../../http/context.ts';
import { filterNewRows } from './filter-new-rows.ts';
import { insertNewRows } from './insert-new-rows.ts';
import { parseUpload } from './parse-upload.ts';
import type { CustomerRow } from './parser/parse-customer-rows.ts';

/** Intake waits for the business lock while a batch is written. */
const BATCH_ROW_COUNT = 1_000;
const MAX_LISTED_ROW_COUNT = 100;

/** Each batch commits separately. Repeating an interrupted import adds only the missing rows. */
export async function importCustomers(
  { business, runTenantTransaction }: MemberIoContext,
  { dryRun, importId, ...file }: ParsedInput<typeof importCustomersEndpoint>,
): Promise<CustomerImport> {
  const { layout, customerRows, rejectedRows } = await parseUpload({
    ...file,
    countryCode: business.countryCode,
  });

  const createdRows = new Set<CustomerRow>();
  for (let offset = 0; offset < customerRows.length; offset += BATCH_ROW_COUNT) {
    const batch = customerRows.slice(offset, offset + BATCH_ROW_COUNT);
    const newRows = await runTenantTransaction((context) =>
      dryRun ? filterNewRows(context, batch) : insertNewRows(context, batch, importId),
    );
    newRows.forEach((row) => createdRows.add(row));
  }

  const existingRows = customerRows.filter((row) => !createdRows.has(row));
  return {
    createdCount: createdRows.size,
    existingCount: existingRows.length,
    rejectedRows,
    createdRows: listFirstRows([...createdRows]),
    existingRows: listFirstRows(existingRows),
    layout,
  };
}

function listFirstRows(rows: CustomerRow[]): ImportRow[] {
  return rows
    .slice(0, MAX_LISTED_ROW_COUNT)
    .map(({ rowNumber, name, phone }) => ({ rowNumber, name, phone }));
}
