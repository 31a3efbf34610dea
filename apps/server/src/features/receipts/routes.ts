import {
  cancelReceiptEndpoint,
  changeReceiptStatusEndpoint,
  correctReceiptCustomerEndpoint,
  createReceiptEndpoint,
  editReceiptEndpoint,
  getReceiptCountsEndpoint,
  getReceiptEndpoint,
  handOverReceiptEndpoint,
  listOtherReadyReceiptsEndpoint,
  listReceiptsEndpoint,
  setRackLocationEndpoint,
} from '@shoe-repair/contract/receipts';
import { createMemberRoute } from '../../http/route.ts';
import { cancelReceipt } from './cancel-receipt.ts';
import { changeReceiptStatus } from './change-receipt-status.ts';
import { correctReceiptCustomer } from './correct-receipt-customer.ts';
import { createReceipt } from './create-receipt.ts';
import { editReceipt } from './edit-receipt.ts';
import { getReceiptCounts } from './get-receipt-counts.ts';
import { getReceipt } from './get-receipt.ts';
import { handOverReceipt } from './hand-over-receipt.ts';
import { listOtherReadyReceipts } from './list-other-ready-receipts.ts';
import { listReceipts } from './list-receipts.ts';
import { setRackLocation } from './set-rack-location.ts';

export const receiptRoutes = [
  createMemberRoute(createReceiptEndpoint, createReceipt),
  createMemberRoute(getReceiptEndpoint, (context, input) => getReceipt(context, input.receiptId)),
  createMemberRoute(listReceiptsEndpoint, listReceipts),
  createMemberRoute(listOtherReadyReceiptsEndpoint, listOtherReadyReceipts),
  createMemberRoute(getReceiptCountsEndpoint, getReceiptCounts),
  createMemberRoute(editReceiptEndpoint, editReceipt),
  createMemberRoute(correctReceiptCustomerEndpoint, correctReceiptCustomer),
  createMemberRoute(changeReceiptStatusEndpoint, changeReceiptStatus),
  createMemberRoute(setRackLocationEndpoint, setRackLocation),
  createMemberRoute(handOverReceiptEndpoint, handOverReceipt),
  createMemberRoute(cancelReceiptEndpoint, cancelReceipt),
];
