import type { ColumnType } from 'kysely';

/** Read as ISO 8601 text, at the top level of a row and inside JSON aggregates alike. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

export interface TenantKey {
  businessId: string;
  id: string;
}
