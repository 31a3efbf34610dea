import { convertToMajorUnits } from '@shoe-repair/domain/money';
import { STYLE_INDEXES } from './render-styles.ts';
import { convertDateToSerial, convertTimestampToSerial } from './serial-date.ts';
import type { CellValue, Column, ColumnType, Sheet, WorkbookOptions } from './sheet.ts';
import { escapeText, SPREADSHEET_NAMESPACE, XML_DECLARATION } from './xml.ts';

const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** In characters. */
const COLUMN_WIDTHS: Record<ColumnType, number> = {
  text: 20,
  longText: 36,
  integer: 16,
  amount: 20,
  date: 16,
  timestamp: 20,
};

/** Yields the XML of a sheet with a frozen header row, one batch of rows at a time. */
export async function* generateSheetXml(
  { columns, rowBatches }: Sheet,
  options: WorkbookOptions,
): AsyncIterable<string> {
  yield `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews>
      <sheetView workbookViewId="0" rightToLeft="${Number(options.isRightToLeft)}">
        <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
      </sheetView>
    </sheetViews>
    <cols>${columns.map(renderColumn).join('')}</cols>
    <sheetData>${renderHeaderRow(columns, options)}`;
  let nextRowNumber = 2;
  for await (const rows of rowBatches) {
    yield rows
      .map((values, index) => renderRow(nextRowNumber + index, values, columns, options))
      .join('');
    nextRowNumber += rows.length;
  }
  yield '</sheetData></worksheet>';
}

function renderColumn({ type }: Column, index: number): string {
  return `<col min="${index + 1}" max="${index + 1}" width="${COLUMN_WIDTHS[type]}" customWidth="1"/>`;
}

function renderHeaderRow(columns: Column[], { currency }: WorkbookOptions): string {
  const cells = columns.map(({ header, type }, index) =>
    renderCell(
      index,
      1,
      STYLE_INDEXES.header,
      type === 'amount' ? `${header} (${currency})` : header,
    ),
  );
  return `<row r="1">${cells.join('')}</row>`;
}

function renderRow(
  rowNumber: number,
  values: CellValue[],
  columns: Column[],
  options: WorkbookOptions,
): string {
  const cells = columns.map(({ type }, index) => {
    const value = values[index] ?? null;
    return value === null
      ? ''
      : renderCell(index, rowNumber, STYLE_INDEXES[type], convertValue(value, type, options));
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

/** An inline string is never evaluated, whatever character it starts with. */
function renderCell(
  columnIndex: number,
  rowNumber: number,
  styleIndex: number,
  value: string | number,
): string {
  const attributes = `r="${COLUMN_LETTERS.charAt(columnIndex)}${rowNumber}" s="${styleIndex}"`;
  return typeof value === 'number'
    ? `<c ${attributes}><v>${value}</v></c>`
    : `<c ${attributes} t="inlineStr"><is><t xml:space="preserve">${escapeText(value)}</t></is></c>`;
}

function convertValue(
  value: string | number,
  type: ColumnType,
  { currency, timeZone }: WorkbookOptions,
): string | number {
  switch (type) {
    case 'amount':
      return convertToMajorUnits(Number(value), currency);
    case 'date':
      return convertDateToSerial(String(value));
    case 'timestamp':
      return convertTimestampToSerial(new Date(value), timeZone);
    case 'integer':
    case 'longText':
    case 'text':
      return value;
  }
}
