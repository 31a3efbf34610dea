import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { RowErrorCode } from '@shoe-repair/contract/customer-import';

export const ROW_ERROR_MESSAGES: Record<RowErrorCode, MessageDescriptor> = {
  nameMissing: msg`The name is missing.`,
  nameTooLong: msg`The name is too long.`,
  notesTooLong: msg`The notes are too long.`,
  invalidText: msg`The row has characters that cannot be saved.`,
  invalidPhone: msg`That phone number is not valid.`,
  roundedPhone: msg`The spreadsheet rounded this number. Format the column as text and type it again.`,
  ambiguousPhone: msg`This number could be local or foreign. Add + and the country code.`,
  extraCells: msg`The row has more cells than there are columns.`,
  footerRow: msg`This row does not look like a customer.`,
};
