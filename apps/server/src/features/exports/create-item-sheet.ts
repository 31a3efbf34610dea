import { sumServicePrices } from '@shoe-repair/domain/receipt-totals';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { MemberIoContext } from '../../http/context.ts';
import { createI18n } from '../../i18n.ts';
import { readReceiptBatches, type ReceiptRangeQuery } from './read-batches.ts';
import { defineSheet, type Sheet } from './xlsx/sheet.ts';

export function createItemSheet(context: MemberIoContext): Sheet {
  const i18n = createI18n(context.business.language);
  return defineSheet(i18n._('Items'), readReceiptBatches(context, selectBatch), [
    { header: i18n._('Receipt number'), type: 'integer', getValue: (row) => row.receiptNumber },
    { header: i18n._('Item number'), type: 'integer', getValue: (row) => row.itemNumber },
    { header: i18n._('Description'), type: 'longText', getValue: (row) => row.description },
    { header: i18n._('Services'), type: 'longText', getValue: (row) => row.serviceNames },
    { header: i18n._('Sum of services'), type: 'amount', getValue: (row) => row.serviceTotal },
    { header: i18n._('Price charged'), type: 'amount', getValue: (row) => row.price },
  ]);
}

async function selectBatch(receipts: ReceiptRangeQuery) {
  const rows = await receipts
    .select((receipt) =>
      jsonArrayFrom(
        receipt
          .selectFrom('items')
          .select(['items.description', 'items.services', 'items.price'])
          .whereRef('items.receiptId', '=', 'receipts.id')
          .orderBy('items.position'),
      ).as('items'),
    )
    .execute();
  return rows.flatMap(({ number, items }) =>
    items.map(({ description, services, price }, index) => ({
      receiptNumber: number,
      itemNumber: index + 1,
      description,
      serviceNames: services.map((service) => service.name).join(', '),
      serviceTotal: sumServicePrices({ services }),
      price,
    })),
  );
}
