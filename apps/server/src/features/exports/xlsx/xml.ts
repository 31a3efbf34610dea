export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

/** Characters that XML forbids, and an underscore that would start an `_xHHHH_` escape. */
const XSTRING_ESCAPE_PATTERN = /(?![\t\n])\p{Cc}|[\ufffe\uffff]|_(?=x[\da-f]{4}_)/giu;

/** Encodes `text` as an ECMA-376 `ST_Xstring`, for element content or an attribute. */
export function escapeText(text: string): string {
  return text
    .replace(
      XSTRING_ESCAPE_PATTERN,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}
