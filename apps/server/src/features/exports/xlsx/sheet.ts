/** `amount` takes minor units, `date` a calendar date, and `timestamp` an ISO instant. */
export type ColumnType = 'text' | 'longText' | 'integer' | 'amount' | 'date' | 'timestamp';
export type CellValue = string | number | null;

export interface Column {
  header: string;
  type: ColumnType;
}

export interface Sheet {
  name: string;
  columns: Column[];
  rowBatches: AsyncIterable<CellValue[][]>;
}

export interface WorkbookOptions {
  currency: string;
  timeZone: string;
  isRightToLeft: boolean;
}

export function defineSheet<Row>(
  name: string,
  batches: AsyncIterable<Row[]>,
  columns: (Column & { getValue: (row: Row) => CellValue })[],
): Sheet {
  async function* generateRowBatches() {
    for await (const rows of batches) {
      yield rows.map((row) => columns.map((column) => column.getValue(row)));
    }
  }
  return { name, columns, rowBatches: generateRowBatches() };
}
