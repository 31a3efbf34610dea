import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@shoe-repair/domain/limits';
import { z } from 'zod';

const MAX_CURSOR_LENGTH = 2_000;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export const pageInputSchema = z.object({
  /** The previous page's `nextCursor`. */
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<RowSchema extends z.ZodType>(rowSchema: RowSchema) {
  return z.object({ data: z.array(rowSchema), nextCursor: z.string().nullable() });
}
