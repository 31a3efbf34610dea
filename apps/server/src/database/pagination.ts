import { ApiError } from '@shoe-repair/contract/api-error';
import { idSchema } from '@shoe-repair/contract/field-schemas';
import type { Page } from '@shoe-repair/contract/pagination';
import { z } from 'zod';

/** A time as `toISOString` formats it. PostgreSQL has no year 0000. */
export const cursorTimeSchema = z.iso
  .datetime({ precision: 3 })
  .refine((time) => !time.startsWith('0000'));
export const timeSortKeySchema = z.tuple([cursorTimeSchema, idSchema]);

/** `rows` is the result of a query for `limit + 1` rows; the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const data = rows.slice(0, limit);
  const lastRow = data.at(-1);
  if (rows.length <= limit || lastRow === undefined) {
    return { data, nextCursor: null };
  }
  return { data, nextCursor: encodeCursor(getSortKey(lastRow)) };
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the sort key that `createPage` stored in `cursor`, or `null` for the first page. */
export function parseCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (!cursor) {
    return null;
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new ApiError('invalidInput', 'cursor: must be a nextCursor of this endpoint', { cause });
  }
}
