import { ApiError } from '@shoe-repair/contract/api-error';
import type { FileErrorDetails } from '@shoe-repair/contract/customer-import';
import { MAX_IMPORT_ROWS, MAX_INFLATED_IMPORT_BYTES } from '@shoe-repair/domain/limits';

const MESSAGES: Record<FileErrorDetails['reason'], string> = {
  unsupportedFormat: 'is not a readable .csv or .xlsx file',
  notUtf8: 'is not UTF-8 text; save it as "CSV UTF-8" or .xlsx',
  invalidQuotes: 'has an unmatched quotation mark',
  noRows: 'has no data rows',
  tooManyRows: `exceeds the limit of ${MAX_IMPORT_ROWS} rows`,
  tooLarge: `exceeds ${MAX_INFLATED_IMPORT_BYTES} uncompressed bytes, or the parser's memory or time limit`,
};

export function createFileError(details: FileErrorDetails): ApiError {
  const { reason, rowNumber } = details;
  const isOverLimit = reason === 'tooManyRows' || reason === 'tooLarge';
  const subject = rowNumber === undefined ? 'file' : `row ${rowNumber}`;
  return new ApiError(
    isOverLimit ? 'payloadTooLarge' : 'invalidImportFile',
    `content: ${subject} ${MESSAGES[reason]}`,
    { details },
  );
}
