import { hash } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { Business } from '@shoe-repair/contract/businesses';
import type {
  CustomerMessage,
  getCustomerMessageEndpoint,
} from '@shoe-repair/contract/customer-messages';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { buildStatusUrl } from '@shoe-repair/domain/status-link';
import type { MemberIoContext } from '../../http/context.ts';
import { selectReceiptSummaries } from '../receipts/receipt-summary.ts';
import { composeMessage } from './compose-message.ts';

export async function getCustomerMessage(
  { runTenantTransaction, business, publicUrl }: MemberIoContext,
  { receiptIds, kind }: ParsedInput<typeof getCustomerMessageEndpoint>,
): Promise<CustomerMessage> {
  const rows = await runTenantTransaction(({ transaction }) =>
    selectReceiptSummaries(transaction)
      .select('receipts.statusToken')
      .where('receipts.id', 'in', receiptIds)
      .execute(),
  );
  const receipts = rows
    .map((row) => ({ ...row, statusUrl: buildStatusUrl(publicUrl, row.statusToken) }))
    .toSorted((first, second) => first.number - second.number);

  const customer = receipts[0]?.customer;
  if (!customer || receipts.length < new Set(receiptIds).size) {
    throw new ApiError('notFound', 'receiptIds contains a receipt that does not exist');
  }
  if (receipts.some((receipt) => receipt.customer.id !== customer.id)) {
    throw new ApiError('invalidInput', 'receiptIds: must all belong to one customer');
  }

  const photos = receipts.flatMap((receipt) => receipt.items).flatMap((item) => item.photos);
  return {
    text: composeMessage(business, { kind, customerName: customer.name, receipts }),
    customer,
    receipts: receipts.map((receipt) => ({
      id: receipt.id,
      number: receipt.number,
      revision: getImageRevision(business, receipt),
    })),
    pendingPhotoCount: photos.filter((photo) => !photo.isUploaded).length,
  };
}

function getImageRevision(business: Business, receipt: ReceiptSummary): string {
  // `lastMessage` is not printed, and it changes while another app is reading the image file.
  return hash('sha256', JSON.stringify([business, { ...receipt, lastMessage: null }]), 'base64url');
}
