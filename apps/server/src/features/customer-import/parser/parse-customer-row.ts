import type { CustomerContent } from '@shoe-repair/contract/customer-directory';
import type {
  ColumnMapping,
  RejectedRow,
  RowErrorCode,
} from '@shoe-repair/contract/customer-import';
import { nameSchema, notesSchema } from '@shoe-repair/contract/field-schemas';
import { parsePhoneCell, type PhoneCellOptions } from '@shoe-repair/domain/phone-cell';
import type { z } from 'zod';
import { isFooterLabel } from './is-footer-label.ts';
import { joinNameParts } from './join-name-parts.ts';
import { getRowValues, type SheetRow } from './sheet-row.ts';
import { truncateCell } from './truncate-cell.ts';

export interface RowOptions extends PhoneCellOptions {
  mapping: ColumnMapping;
  columnCount: number;
}

export function parseCustomerRow(
  row: SheetRow,
  options: RowOptions,
): CustomerContent | RejectedRow {
  const { mapping, columnCount } = options;
  const nameText = joinNameParts(getRowValues(row, mapping.name));
  const phoneCells = getRowValues(row, mapping.phone);
  const phoneText = phoneCells.find((cell) => /\p{Nd}/u.test(cell)) ?? phoneCells[0] ?? '';
  const rejectRow = (code: RowErrorCode): RejectedRow => ({
    rowNumber: row.rowNumber,
    code,
    name: truncateCell(nameText),
    phone: truncateCell(phoneText) || null,
  });

  // An unquoted delimiter has shifted the cells, so no value is certain to be in its column.
  if (row.cells.slice(columnCount).some(Boolean)) {
    return rejectRow('extraCells');
  }
  if (nameText === '') {
    return rejectRow('nameMissing');
  }
  const name = nameSchema.safeParse(nameText);
  if (!name.success) {
    return rejectRow(isTooLong(name.error) ? 'nameTooLong' : 'invalidText');
  }
  const phoneResult = parsePhoneCell(phoneText, options);
  if ('errorCode' in phoneResult) {
    return rejectRow(phoneResult.errorCode);
  }
  if (phoneResult.phone === null && isFooterLabel(name.data)) {
    return rejectRow('footerRow');
  }
  const notes = notesSchema.safeParse(getRowValues(row, mapping.notes).join('\n'));
  if (!notes.success) {
    return rejectRow(isTooLong(notes.error) ? 'notesTooLong' : 'invalidText');
  }
  return { name: name.data, phone: phoneResult.phone, notes: notes.data || null };
}

function isTooLong(error: z.ZodError): boolean {
  return error.issues.some((issue) => issue.code === 'too_big');
}
