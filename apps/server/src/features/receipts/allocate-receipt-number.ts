import type { MemberContext } from '../../http/context.ts';

/** Unlike a sequence, the counter rolls back with its transaction, so numbers have no gaps. */
export async function allocateReceiptNumber({ transaction }: MemberContext): Promise<number> {
  const { receiptCounter } = await transaction
    .updateTable('businesses')
    .set((builder) => ({ receiptCounter: builder('receiptCounter', '+', 1) }))
    .returning('receiptCounter')
    .executeTakeFirstOrThrow();
  return receiptCounter;
}
