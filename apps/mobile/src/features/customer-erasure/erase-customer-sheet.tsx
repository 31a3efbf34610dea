import { useLingui } from '@lingui/react/macro';
import type { CustomerContact } from '@shoe-repair/contract/customers';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserX from 'lucide-react-native/icons/user-x';
import { useIsOffline } from '../../api/use-is-offline';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { showSuccessToast } from '../../ui/toast';
import { useEraseCustomer } from './erasure-queries';
import { ErasureWarning } from './erasure-warning';

interface EraseCustomerSheetProps {
  customer: CustomerContact;
  visible: boolean;
  onClose: () => void;
}

export function EraseCustomerSheet({ customer, visible, onClose }: EraseCustomerSheetProps) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const eraseCustomer = useEraseCustomer();
  const customerName = customer.name;

  function reportSuccess() {
    showSuccessToast(t`The customer was erased.`);
    onClose();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t`Erase ${customerName}?`}
      message={t`Do this when a customer asks you to delete their data. It cannot be undone.`}
      confirmLabel={t`Erase for good`}
      destructive
      disabled={isOffline}
      pending={eraseCustomer.isPending}
      onConfirm={() => eraseCustomer.mutate(customer.id, { onSuccess: reportSuccess })}
      onClose={onClose}
    >
      <ErasureWarning customerId={customer.id} />
      <RowGroup inset>
        <ListRow
          leading={<IconCircle icon={UserX} tone="danger" />}
          title={t`What is erased`}
          subtitle={t`Name, phone, photos, drafts, and all notes and descriptions`}
        />
        <ListRow
          leading={<IconCircle icon={ReceiptText} tone="success" />}
          title={t`What stays`}
          subtitle={t`Receipt numbers, services, dates and amounts`}
        />
      </RowGroup>
    </ConfirmSheet>
  );
}
