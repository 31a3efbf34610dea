import { renderStyles } from './render-styles.ts';
import type { Sheet, WorkbookOptions } from './sheet.ts';
import { escapeText, SPREADSHEET_NAMESPACE } from './xml.ts';

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

interface Part {
  type: string;
  path: string;
}

/** Relative to the `xl` directory. */
export function getSheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

/** Returns the XML of every file in the archive other than the sheets, by path. */
export function renderPackageParts(
  sheets: Sheet[],
  { currency }: WorkbookOptions,
): Record<string, string> {
  const workbookParts = [
    ...sheets.map((_, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
    { type: 'styles', path: 'styles.xml' },
  ];
  return {
    '[Content_Types].xml': renderContentTypes([
      { type: 'sheet.main', path: 'workbook.xml' },
      ...workbookParts,
    ]),
    '_rels/.rels': renderRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': renderWorkbook(sheets),
    'xl/_rels/workbook.xml.rels': renderRelationships(workbookParts),
    'xl/styles.xml': renderStyles(currency),
  };
}

function renderContentTypes(parts: Part[]): string {
  const overrides = parts.map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${overrides.join('')}
  </Types>`;
}

function renderRelationships(parts: Part[]): string {
  const relationships = parts.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationships.join('')}</Relationships>`;
}

function renderWorkbook(sheets: Sheet[]): string {
  const sheetElements = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets>${sheetElements.join('')}</sheets>
  </workbook>`;
}
