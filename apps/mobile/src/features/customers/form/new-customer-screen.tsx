import { useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import { useRouter } from 'expo-router';
import { showSuccessToast } from '../../../ui/toast';
import { CustomerForm } from './customer-form';
import { CustomerFormScreen } from './customer-form-screen';

export function NewCustomerScreen() {
  const { t } = useLingui();
  const router = useRouter();

  function showCustomer({ id }: Customer) {
    showSuccessToast(t`Customer added.`);
    router.replace(`/customers/${id}`);
  }

  return (
    <CustomerFormScreen title={t`New customer`}>
      <CustomerForm onSaved={showCustomer} />
    </CustomerFormScreen>
  );
}
