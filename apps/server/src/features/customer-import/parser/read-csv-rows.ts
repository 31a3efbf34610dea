import { isUtf8 } from 'node:buffer';
import { MAX_IMPORT_ROWS } from '@shoe-repair/domain/limits';
import Papa from 'papaparse';
import { createFileError } from './create-file-error.ts';
import { countHeaderKinds, HEADER_SEARCH_ROW_COUNT } from './find-header-row.ts';
import { createSheetRow, type SheetRow } from './sheet-row.ts';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
/** Excel does not count this line as a row. */
const DELIMITER_HINT_PATTERN = /^"?sep=."?\n/i;

export function readCsvRows(content: Uint8Array): SheetRow[] {
  // UTF-16 text of ASCII characters is valid UTF-8, but contains NUL bytes.
  if (!isUtf8(content) || content.includes(0)) {
    throw createFileError({ reason: 'notUtf8' });
  }
  const text = new TextDecoder()
    .decode(content)
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '');

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH)),
    step({ data, errors }) {
      rowNumber += 1;
      // After an unmatched quotation mark, the following rows would be read as part of one cell.
      if (errors.length > 0) {
        throw createFileError({ reason: 'invalidQuotes', rowNumber });
      }
      const row = createSheetRow(rowNumber, data);
      if (row) {
        rows.push(row);
      }
      if (rows.length > MAX_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT) {
        throw createFileError({ reason: 'tooManyRows' });
      }
    },
  });
  return rows;
}

/** Papa Parse's own detection expects equal cell counts, which a title above the header breaks. */
function detectDelimiter(sampleText: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sampleText, { delimiter, skipEmptyLines: 'greedy' });
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT);
    return {
      delimiter,
      headerKindCount: Math.max(0, ...rows.map(countHeaderKinds)),
      splitRowCount: rows.filter((cells) => cells.length > 1).length,
    };
  });
  candidates.sort(
    (first, second) =>
      second.headerKindCount - first.headerKindCount || second.splitRowCount - first.splitRowCount,
  );
  return candidates[0]?.delimiter;
}
