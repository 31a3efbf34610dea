/** The statuses of a numbered receipt. A draft has no number and none of these rules. */
export const RECEIPT_STATUSES = ['open', 'ready', 'handedOver', 'cancelled'] as const;
export type ReceiptStatus = (typeof RECEIPT_STATUSES)[number];

/** The business still holds the items. */
export const ACTIVE_STATUSES: readonly ReceiptStatus[] = ['open', 'ready'];

const NEXT_STATUSES: Record<ReceiptStatus, readonly ReceiptStatus[]> = {
  open: ['ready', 'cancelled'],
  ready: ['open', 'handedOver', 'cancelled'],
  handedOver: [],
  cancelled: [],
};

export function canChangeStatus(currentStatus: ReceiptStatus, nextStatus: ReceiptStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

export function isActiveStatus(status: ReceiptStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}

export function canAcceptPayment(status: ReceiptStatus): boolean {
  return status !== 'cancelled';
}

export function canEditReceipt(status: ReceiptStatus): boolean {
  return status !== 'cancelled';
}

export function canReworkReceipt(status: ReceiptStatus): boolean {
  return !isActiveStatus(status);
}
