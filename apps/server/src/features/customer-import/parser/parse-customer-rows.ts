import type { CustomerContent } from '@shoe-repair/contract/customer-directory';
import type { RejectedRow } from '@shoe-repair/contract/customer-import';
import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import { parseCustomerRow, type RowOptions } from './parse-customer-row.ts';
import type { SheetRow } from './sheet-row.ts';

export interface CustomerRow extends CustomerContent {
  rowNumber: number;
  searchName: string;
  /** Counts from 1 among the file's rows with this phone or, without a phone, with this name. */
  occurrenceNumber: number;
}

export interface ParsedRows {
  customerRows: CustomerRow[];
  rejectedRows: RejectedRow[];
}

export function getIdentityKey({
  phone,
  searchName,
}: Pick<CustomerRow, 'phone' | 'searchName'>): string {
  return phone ?? `name:${searchName}`;
}

export function parseCustomerRows(rows: SheetRow[], options: RowOptions): ParsedRows {
  const customerRows: CustomerRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  const occurrenceCounts = new Map<string, number>();
  for (const row of rows) {
    const result = parseCustomerRow(row, options);
    if ('code' in result) {
      rejectedRows.push(result);
      continue;
    }
    const searchName = normalizeSearchText(result.name);
    const identityKey = getIdentityKey({ phone: result.phone, searchName });
    const occurrenceNumber = (occurrenceCounts.get(identityKey) ?? 0) + 1;
    occurrenceCounts.set(identityKey, occurrenceNumber);
    customerRows.push({ ...result, rowNumber: row.rowNumber, searchName, occurrenceNumber });
  }
  return { customerRows, rejectedRows };
}
