import type { Payment, Receipt } from '@shoe-repair/contract/receipt';
import { HandoverSheet } from '../handover/handover-sheet';
import { AddPaymentSheet } from '../payments/add-payment-sheet';
import { VoidPaymentSheet } from '../payments/void-payment-sheet';
import { CancelReceiptSheet } from './cancel-receipt-sheet';

/**
 * `receipt` is a snapshot from when the sheet opened. A background refetch therefore changes
 * neither the amount that the user is confirming nor the request that a retry repeats.
 */
export type OpenSheet =
  | { name: 'addPayment' | 'cancel'; receipt: Receipt }
  | { name: 'handover'; receipt: Receipt; itemId?: string }
  | { name: 'voidPayment'; receipt: Receipt; payment: Payment };

interface ReceiptSheetsProps {
  openSheet: OpenSheet | null;
  onClose: () => void;
}

export function ReceiptSheets({ openSheet, onClose }: ReceiptSheetsProps) {
  function getSheetReceipt(name: OpenSheet['name']): Receipt | null {
    return openSheet?.name === name ? openSheet.receipt : null;
  }

  return (
    <>
      <AddPaymentSheet receipt={getSheetReceipt('addPayment')} onClose={onClose} />
      <HandoverSheet
        receipt={getSheetReceipt('handover')}
        itemId={openSheet?.name === 'handover' ? openSheet.itemId : undefined}
        onClose={onClose}
      />
      <CancelReceiptSheet receipt={getSheetReceipt('cancel')} onClose={onClose} />
      <VoidPaymentSheet
        target={openSheet?.name === 'voidPayment' ? openSheet : null}
        onClose={onClose}
      />
    </>
  );
}
