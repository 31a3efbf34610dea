import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { omitPlaceholderData } from '../../../api/omit-placeholder-data';
import { QueryView } from '../../../api/query-view';
import { FormSkeleton } from '../../../ui/form-skeleton';
import { showSuccessToast } from '../../../ui/toast';
import { useCustomerQuery } from '../customer-queries';
import { CustomerForm } from './customer-form';
import { CustomerFormScreen } from './customer-form-screen';

export function EditCustomerScreen() {
  const { t } = useLingui();
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  return (
    <CustomerFormScreen title={t`Edit customer`}>
      <StoredCustomerForm key={customerId} customerId={customerId} />
    </CustomerFormScreen>
  );
}

function StoredCustomerForm({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const router = useRouter();
  const query = omitPlaceholderData(useCustomerQuery(customerId));

  function closeForm() {
    showSuccessToast(t`Customer updated.`);
    router.back();
  }

  return (
    <QueryView query={query} skeleton={<FormSkeleton fieldCount={3} />}>
      {(customer) => <CustomerForm initialCustomer={customer} onSaved={closeForm} />}
    </QueryView>
  );
}
