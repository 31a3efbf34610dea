import { useLingui } from '@lingui/react/macro';
import type { CustomerContact } from '@shoe-repair/contract/customers';
import { useRef } from 'react';
import { ConfirmSheet } from '../../ui/confirm-sheet';

interface MoveReceiptSheetProps {
  /** The customer who has the typed phone, or `null` while the sheet is closed. */
  customer: CustomerContact | null;
  /** Called after dismissal, so that the caller's pop transition does not overlap the modal. */
  onConfirm: (customer: CustomerContact) => void;
  onClose: () => void;
}

export function MoveReceiptSheet({ customer, onConfirm, onClose }: MoveReceiptSheetProps) {
  const { t } = useLingui();
  const confirmedCustomerRef = useRef<CustomerContact>(null);
  const customerName = customer?.name ?? '';

  function confirmMove() {
    confirmedCustomerRef.current = customer;
    onClose();
  }

  function reportConfirmation() {
    if (confirmedCustomerRef.current) {
      onConfirm(confirmedCustomerRef.current);
      confirmedCustomerRef.current = null;
    }
  }

  return (
    <ConfirmSheet
      visible={customer !== null}
      title={t`This number belongs to ${customerName}`}
      message={t`If this is their job, move the receipt to them. No name or phone is changed.`}
      confirmLabel={t`Move receipt`}
      cancelLabel={t`Keep editing`}
      onConfirm={confirmMove}
      onClose={onClose}
      onDismissed={reportConfirmation}
    />
  );
}
