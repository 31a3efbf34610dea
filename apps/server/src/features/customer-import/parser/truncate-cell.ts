import { MAX_NAME_LENGTH } from '@shoe-repair/domain/limits';

/** Bounds a cell that the response quotes. */
export function truncateCell(cell: string): string {
  return cell.slice(0, MAX_NAME_LENGTH).toWellFormed();
}
