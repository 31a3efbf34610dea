import { useLingui } from '@lingui/react/macro';
import UserX from 'lucide-react-native/icons/user-x';
import { EmptyState } from '../../ui/empty-state';

export function ErasedCustomerProfile() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={UserX}
      title={t`Erased customer`}
      message={t`The personal details are gone. The receipts keep their numbers and amounts.`}
    />
  );
}
