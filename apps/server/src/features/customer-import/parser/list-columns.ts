import { getHeaderKind, type HeaderKind } from './get-header-kind.ts';
import type { SheetRow } from './sheet-row.ts';

const SAMPLE_VALUE_COUNT = 20;

export interface SheetColumn {
  index: number;
  header: string;
  kind: HeaderKind | undefined;
  /** The first non-empty cells. */
  sampleValues: string[];
}

export function listColumns(headerRow: SheetRow | undefined, dataRows: SheetRow[]): SheetColumn[] {
  const columnCount =
    headerRow?.cells.length ??
    dataRows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => {
    const header = headerRow?.cells[index] ?? '';
    const sampleValues = dataRows
      .values()
      .map((row) => row.cells[index] ?? '')
      .filter(Boolean)
      .take(SAMPLE_VALUE_COUNT)
      .toArray();
    return { index, header, kind: getHeaderKind(header), sampleValues };
  });
}

export function hasValues(column: SheetColumn): boolean {
  return column.sampleValues.length > 0;
}
