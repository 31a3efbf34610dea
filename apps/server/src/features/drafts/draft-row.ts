import type { Draft } from '@shoe-repair/contract/drafts';
import type { InferResult, NotNull } from 'kysely';
import type { DatabaseTransaction } from '../../database/database.ts';
import { selectCustomer, selectItems } from '../receipts/receipt-summary.ts';

export type DraftRow = InferResult<ReturnType<typeof selectDraftRows>>[number];

/** The caller filters or checks `status`; `position` is set only if that is `draft`. */
export function selectDraftRows(transaction: DatabaseTransaction) {
  return transaction
    .selectFrom('receipts')
    .select([
      'id',
      'status',
      'version',
      'orderDate',
      'pickupDate',
      'notes',
      'total',
      'updatedAt',
      'draftPosition as position',
      'draftCustomer',
      'draftRequestHash',
    ])
    .select((receipt) => [selectCustomer(receipt), selectItems(receipt)])
    .$narrowType<{ position: NotNull }>();
}

export function convertToDraft(row: DraftRow): Draft {
  const { status, draftRequestHash, draftCustomer, customer, ...draft } = row;
  return { ...draft, customer: customer ?? draftCustomer };
}
