import { getCurrencyExponent } from '@shoe-repair/domain/money';
import type { ColumnType } from './sheet.ts';
import { SPREADSHEET_NAMESPACE } from './xml.ts';

/** Indexes into `cellXfs` below. */
export const STYLE_INDEXES: Record<ColumnType | 'header', number> = {
  integer: 0,
  header: 1,
  text: 2,
  longText: 2,
  amount: 3,
  date: 4,
  timestamp: 5,
};

// A spreadsheet application displays the built-in date formats in its user's locale. The text
// format keeps a cell from becoming a number or a formula when it is edited.
const FORMAT_IDS = { date: 14, timestamp: 22, text: 49, amount: 164 };

export function renderStyles(currency: string): string {
  const amountFormat = `#,##${(0).toFixed(getCurrencyExponent(currency))}`;
  return `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <numFmts count="1"><numFmt numFmtId="${FORMAT_IDS.amount}" formatCode="${amountFormat}"/></numFmts>
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="6">
      ${renderCellFormat(0)}
      ${renderCellFormat(FORMAT_IDS.text, { isBold: true })}
      ${renderCellFormat(FORMAT_IDS.text)}
      ${renderCellFormat(FORMAT_IDS.amount)}
      ${renderCellFormat(FORMAT_IDS.date)}
      ${renderCellFormat(FORMAT_IDS.timestamp)}
    </cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

function renderCellFormat(formatId: number, { isBold = false } = {}): string {
  return `<xf numFmtId="${formatId}" fontId="${isBold ? 1 : 0}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;
}
