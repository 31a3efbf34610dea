// Each batch is read in its own transaction, so an export does not hold a pooled connection.
import type { DatabaseTransaction } from '../../database/database.ts';
import type { MemberIoContext } from '../../http/context.ts';

/** Encoding a batch blocks the event loop, so a batch takes only a few milliseconds. */
export const BATCH_SIZE = 250;

/** `selectBatch` returns the rows after `previousRow`. An empty batch ends the iteration. */
export async function* readKeysetBatches<Row>(
  { runTenantTransaction }: MemberIoContext,
  selectBatch: (transaction: DatabaseTransaction, previousRow?: NoInfer<Row>) => Promise<Row[]>,
): AsyncIterable<Row[]> {
  let rows = await runTenantTransaction(({ transaction }) => selectBatch(transaction));
  while (rows.length > 0) {
    yield rows;
    const previousRow = rows.at(-1);
    rows = await runTenantTransaction(({ transaction }) => selectBatch(transaction, previousRow));
  }
}

export type ReceiptRangeQuery = ReturnType<typeof selectReceiptRange>;

/** Calls `selectBatch` with a query for each consecutive range of receipt numbers. */
export async function* readReceiptBatches<Row>(
  { runTenantTransaction }: MemberIoContext,
  selectBatch: (receipts: ReceiptRangeQuery) => Promise<Row[]>,
): AsyncIterable<Row[]> {
  const { lastNumber } = await runTenantTransaction(({ transaction }) =>
    transaction
      .selectFrom('receipts')
      .select(({ fn }) => fn.max('number').as('lastNumber'))
      .executeTakeFirstOrThrow(),
  );
  for (let firstNumber = 1; firstNumber <= (lastNumber ?? 0); firstNumber += BATCH_SIZE) {
    yield runTenantTransaction(({ transaction }) =>
      selectBatch(selectReceiptRange(transaction, firstNumber)),
    );
  }
}

function selectReceiptRange(transaction: DatabaseTransaction, firstNumber: number) {
  return transaction
    .selectFrom('receipts')
    .select('receipts.number')
    .where('receipts.number', '>=', firstNumber)
    .where('receipts.number', '<', firstNumber + BATCH_SIZE)
    .orderBy('receipts.number');
}
