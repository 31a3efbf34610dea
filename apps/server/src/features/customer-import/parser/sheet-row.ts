/** Contact exports have about 100 columns. */
const MAX_COLUMN_COUNT = 200;

export interface SheetRow {
  rowNumber: number;
  cells: string[];
}

/** Trims the cells. Returns `null` if all of them are empty. */
export function createSheetRow(rowNumber: number, rawCells: string[]): SheetRow | null {
  const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

/** Returns the non-empty cells of `row`, in the order of `columnIndexes`. */
export function getRowValues(row: SheetRow, columnIndexes: number[]): string[] {
  return columnIndexes.map((index) => row.cells[index] ?? '').filter(Boolean);
}
