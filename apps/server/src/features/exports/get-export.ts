import type { ExportKind } from '@shoe-repair/contract/exports';
import { getTextDirection } from '@shoe-repair/domain/language';
import createConcurrencyLimit from 'p-limit';
import type { MemberIoContext } from '../../http/context.ts';
import { createCustomerSheet } from './create-customer-sheet.ts';
import { createItemSheet } from './create-item-sheet.ts';
import { createPaymentSheet } from './create-payment-sheet.ts';
import { createReceiptSheet } from './create-receipt-sheet.ts';
import type { Sheet } from './xlsx/sheet.ts';
import { writeWorkbook } from './xlsx/write-workbook.ts';

const SHEET_FACTORIES: Record<ExportKind, ((context: MemberIoContext) => Sheet)[]> = {
  customers: [createCustomerSheet],
  receipts: [createReceiptSheet, createItemSheet],
  payments: [createPaymentSheet],
};

/** Each running export holds its compressed file in memory. */
const MAX_CONCURRENT_EXPORT_COUNT = 2;

const limitConcurrency = createConcurrencyLimit(MAX_CONCURRENT_EXPORT_COUNT);

export function getExport(
  context: MemberIoContext,
  { kind }: { kind: ExportKind },
): Promise<Uint8Array> {
  const { currency, timeZone, language } = context.business;
  const sheets = SHEET_FACTORIES[kind].map((createSheet) => createSheet(context));
  const isRightToLeft = getTextDirection(language) === 'rtl';
  return limitConcurrency(() => writeWorkbook(sheets, { currency, timeZone, isRightToLeft }));
}
