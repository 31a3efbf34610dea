import path from 'node:path';
import type {
  ColumnMapping,
  ImportColumn,
  importCustomersEndpoint,
  ImportLayout,
} from '@shoe-repair/contract/customer-import';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import { MAX_IMPORT_ROWS } from '@shoe-repair/domain/limits';
import type { CountryCode } from '@shoe-repair/domain/phone-number';
import { createFileError } from './create-file-error.ts';
import { detectMapping } from './detect-mapping.ts';
import { findHeaderRow } from './find-header-row.ts';
import { hasValues, listColumns, type SheetColumn } from './list-columns.ts';
import { parseCustomerRows, type ParsedRows } from './parse-customer-rows.ts';
import { readCsvRows } from './read-csv-rows.ts';
import { isZipArchive, readXlsxSheet } from './read-xlsx-sheet.ts';
import type { SheetRow } from './sheet-row.ts';
import { truncateCell } from './truncate-cell.ts';

/** Some Android document providers report a file name without its extension. */
const TEXT_FILE_EXTENSIONS = ['.csv', '.tsv', '.txt', ''];

export interface ParserRequest extends Omit<
  ParsedInput<typeof importCustomersEndpoint>,
  'dryRun' | 'importId'
> {
  countryCode: CountryCode;
}

export interface ParsedFile extends ParsedRows {
  layout: ImportLayout;
}

export async function parseCustomerFile(request: ParserRequest): Promise<ParsedFile> {
  const { sheetName, rows } = await readSheet(request);
  const { headerRow, dataRows } = splitHeader(rows, request.hasHeader);
  if (dataRows.length === 0) {
    throw createFileError({ reason: 'noRows' });
  }
  if (dataRows.length > MAX_IMPORT_ROWS) {
    throw createFileError({ reason: 'tooManyRows' });
  }

  const columns = listColumns(headerRow, dataRows);
  const mapping = getRequestedMapping(request) ?? detectMapping(columns);
  const { countryCode, prefersNationalPhones } = request;
  return {
    layout: {
      sheetName,
      hasHeader: headerRow !== undefined,
      columns: columns.filter(hasValues).map(describeColumn),
      mapping,
    },
    ...parseCustomerRows(dataRows, {
      mapping,
      columnCount: columns.length,
      countryCode,
      prefersNationalPhones,
    }),
  };
}

async function readSheet({ content, fileName }: ParserRequest) {
  if (isZipArchive(content)) {
    return readXlsxSheet(content);
  }
  if (!TEXT_FILE_EXTENSIONS.includes(path.extname(fileName).toLowerCase())) {
    throw createFileError({ reason: 'unsupportedFormat' });
  }
  return { sheetName: null, rows: readCsvRows(content) };
}

function splitHeader(rows: SheetRow[], hasHeader: boolean | undefined) {
  const headerRow = findHeaderRow(rows) ?? (hasHeader ? rows[0] : undefined);
  if (hasHeader === false || !headerRow) {
    return { headerRow: undefined, dataRows: rows };
  }
  // Concatenated lists and paginated reports repeat their header.
  const headerText = headerRow.cells.join('');
  const dataRows = rows.filter(
    (row) => row.rowNumber > headerRow.rowNumber && row.cells.join('') !== headerText,
  );
  return { headerRow, dataRows };
}

function getRequestedMapping({
  nameColumns,
  phoneColumns,
  notesColumns,
}: ParserRequest): ColumnMapping | null {
  if (!nameColumns && !phoneColumns && !notesColumns) {
    return null;
  }
  return { name: nameColumns ?? [], phone: phoneColumns ?? [], notes: notesColumns ?? [] };
}

function describeColumn({
  index,
  header,
  sampleValues: [example = ''],
}: SheetColumn): ImportColumn {
  return { index, header: truncateCell(header), example: truncateCell(example) };
}
