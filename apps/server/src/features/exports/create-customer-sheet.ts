import type { DatabaseTransaction } from '../../database/database.ts';
import type { MemberIoContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { selectCustomers } from '../customers/select-customers.ts';
import { BATCH_SIZE, readKeysetBatches } from './read-batches.ts';
import { defineSheet, type Sheet } from './xlsx/sheet.ts';

/** The import must recognize every translation of the first three headers. */
export function createCustomerSheet(context: MemberIoContext): Sheet {
  const i18n = createI18n(context.business.language);
  return defineSheet(i18n._('Customers'), readKeysetBatches(context, selectBatch), [
    { header: i18n._('Name'), type: 'longText', getValue: (row) => row.name },
    { header: i18n._('Phone'), type: 'text', getValue: (row) => row.phone },
    { header: i18n._('Notes'), type: 'longText', getValue: (row) => row.notes },
    { header: i18n._('Receipts'), type: 'integer', getValue: (row) => row.receiptCount },
    { header: i18n._('Balance due'), type: 'amount', getValue: (row) => row.balance },
    { header: i18n._('Customer since'), type: 'timestamp', getValue: (row) => row.createdAt },
  ]);
}

function selectBatch(
  transaction: DatabaseTransaction,
  previousRow?: { searchName: string; id: string },
) {
  let query = selectCustomers(transaction)
    .select('searchName')
    .where('isErased', '=', false)
    .orderBy('searchName')
    .orderBy('id')
    .limit(BATCH_SIZE);
  if (previousRow) {
    query = query.where((builder) =>
      builder(
        builder.refTuple('searchName', 'id'),
        '>',
        builder.tuple(previousRow.searchName, previousRow.id),
      ),
    );
  }
  return query.execute();
}
