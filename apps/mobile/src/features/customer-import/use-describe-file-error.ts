import { useLingui } from '@lingui/react/macro';
import type { FileErrorDetails } from '@shoe-repair/contract/customer-import';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@shoe-repair/domain/limits';
import { useFormat } from '../../i18n/use-format';

export function useDescribeFileError() {
  const { t } = useLingui();
  const maxRowCount = useFormat().formatCount(MAX_IMPORT_ROWS);
  const maxMegabytes = MAX_IMPORT_BYTES / 1024 ** 2;

  return function describeFileError({ reason, rowNumber = 1 }: FileErrorDetails): string {
    switch (reason) {
      case 'unsupportedFormat':
        return t`Save your list as an Excel workbook (.xlsx) without a password, or as “CSV UTF-8”, and choose it again.`;
      case 'notUtf8':
        return t`Some letters in this file would come out wrong. In your spreadsheet, use “Save As” and choose “CSV UTF-8” or Excel workbook (.xlsx).`;
      case 'invalidQuotes':
        return t`Row ${rowNumber} has a stray quotation mark. Remove it and choose the file again.`;
      case 'noRows':
        return t`There are no customers in this file.`;
      case 'tooManyRows':
        return t`A file can have up to ${maxRowCount} rows. Split your list and import one part at a time.`;
      case 'tooLarge':
        return t`This file holds too much. Copy only the names, phones and notes into a new file of up to ${maxMegabytes} MB.`;
    }
  };
}
