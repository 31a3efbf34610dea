import { ApiError } from '@shoe-repair/contract/api-error';
import { MAX_INFLATED_IMPORT_BYTES } from '@shoe-repair/domain/limits';
import { unzipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { createFileError } from './create-file-error.ts';
import { countHeaderKinds, findHeaderRow } from './find-header-row.ts';
import { createSheetRow, type SheetRow } from './sheet-row.ts';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export function isZipArchive(content: Uint8Array): boolean {
  return ZIP_SIGNATURE.equals(content.subarray(0, ZIP_SIGNATURE.length));
}

/** Reads the sheet with the most recognized headers. The first sheet wins a tie. */
export async function readXlsxSheet(content: Uint8Array) {
  const sheets = (await readWorkbook(content))
    .map(({ sheet, data }) => ({ name: sheet, rows: convertRows(data) }))
    .filter(({ rows }) => rows.length > 0)
    .sort((first, second) => scoreHeader(second.rows) - scoreHeader(first.rows));
  const [sheet] = sheets;
  if (!sheet) {
    throw createFileError({ reason: 'noRows' });
  }
  return { sheetName: sheets.length > 1 ? sheet.name : null, rows: sheet.rows };
}

async function readWorkbook(content: Uint8Array) {
  try {
    assertInflatedSize(content);
    return await readXlsxFile(content);
  } catch (error) {
    throw error instanceof ApiError ? error : createFileError({ reason: 'unsupportedFormat' });
  }
}

/** Reads only the archive's directory. The reader allocates no more than the sizes declared there. */
function assertInflatedSize(content: Uint8Array): void {
  let byteCount = 0;
  unzipSync(content, {
    filter({ originalSize }) {
      byteCount += originalSize;
      return false;
    },
  });
  if (byteCount > MAX_INFLATED_IMPORT_BYTES) {
    throw createFileError({ reason: 'tooLarge' });
  }
}

function convertRows(rows: Row[]): SheetRow[] {
  return rows.flatMap((row, index) => createSheetRow(index + 1, row.map(formatCell)) ?? []);
}

function formatCell(value: Row[number]): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

function scoreHeader(rows: SheetRow[]): number {
  return countHeaderKinds(findHeaderRow(rows)?.cells ?? []);
}
