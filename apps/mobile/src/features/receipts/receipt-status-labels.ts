import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReceiptStatus } from '@shoe-repair/domain/receipt-status';

export const RECEIPT_STATUS_LABELS: Record<ReceiptStatus, MessageDescriptor> = {
  open: msg({ message: 'Open', context: 'receipt status', comment: 'The repair is not finished' }),
  ready: msg({ message: 'Ready', context: 'receipt status', comment: 'Ready for pickup' }),
  handedOver: msg({ message: 'Handed over', context: 'receipt status' }),
  cancelled: msg({ message: 'Cancelled', context: 'receipt status' }),
};
