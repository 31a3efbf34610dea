import type { ExpressionBuilder } from 'kysely';
import type { DatabaseTransaction, Tables } from '../../database/database.ts';

type CustomerExpressionBuilder = ExpressionBuilder<Tables, 'customers'>;

/** Selects rows in the shape of `Customer`. */
export function selectCustomers(transaction: DatabaseTransaction) {
  return transaction
    .selectFrom('customers')
    .select(['id', 'name', 'phone', 'notes', 'isErased', 'version', 'createdAt'])
    .select((customer) => [selectBalance(customer), selectReceiptCount(customer)]);
}

export function selectReceiptCount(customer: CustomerExpressionBuilder) {
  return selectNumberedReceipts(customer)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .$asScalar()
    .$notNull()
    .as('receiptCount');
}

function selectBalance(customer: CustomerExpressionBuilder) {
  return selectNumberedReceipts(customer)
    .select((receipt) =>
      receipt.fn.coalesce(receipt.fn.sum<number>('receipts.balance'), receipt.lit(0)).as('sum'),
    )
    .$asScalar()
    .$notNull()
    .as('balance');
}

function selectNumberedReceipts(customer: CustomerExpressionBuilder) {
  return customer
    .selectFrom('receipts')
    .whereRef('receipts.customerId', '=', 'customers.id')
    .where('receipts.number', 'is not', null);
}
