import { isPhoneCell } from '@shoe-repair/domain/phone-cell';
import { getHeaderKind } from './get-header-kind.ts';
import type { SheetRow } from './sheet-row.ts';

export const HEADER_SEARCH_ROW_COUNT = 30;

export function countHeaderKinds(cells: string[]): number {
  return new Set(cells.map(getHeaderKind).filter(Boolean)).size;
}

/** Returns the row with the most recognized headers. Rows above it are titles. */
export function findHeaderRow(rows: SheetRow[]): SheetRow | undefined {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstPhoneRowNumber =
    firstRows.find((row) => row.cells.some(isPhoneCell))?.rowNumber ?? Infinity;
  const candidates = firstRows
    .map((row) => ({
      row,
      kindCount: countHeaderKinds(row.cells),
      cellCount: row.cells.filter(Boolean).length,
    }))
    // Among the data, a single match is a value, such as the note "Call her mobile".
    .filter(({ row, kindCount }) => kindCount >= (row.rowNumber < firstPhoneRowNumber ? 1 : 2))
    .sort(
      (first, second) => second.kindCount - first.kindCount || second.cellCount - first.cellCount,
    );
  return candidates[0]?.row;
}
