import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { QueryView } from '../../../api/query-view';
import { IconButton } from '../../../ui/icon-button';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { useCustomerQuery } from '../customer-queries';
import { CustomerDetailSkeleton } from './customer-detail-skeleton';
import { CustomerProfile } from './customer-profile';
import { CustomerReceipts } from './customer-receipts';

interface CustomerDetailProps {
  customerId: string;
  /** Omitted in a tablet's detail pane. */
  onBack?: () => void;
}

export function CustomerDetail({ customerId, onBack }: CustomerDetailProps) {
  const { t } = useLingui();
  const router = useRouter();
  const query = useCustomerQuery(customerId);
  const actions = query.data && (
    <IconButton
      icon={PencilLine}
      label={t`Edit customer`}
      onPress={() => router.navigate(`/customers/${customerId}/edit`)}
    />
  );
  return (
    <Screen>
      <ScreenHeader onBack={onBack} actions={actions} />
      <QueryView query={query} skeleton={<CustomerDetailSkeleton />}>
        {(customer) => (
          <CustomerReceipts customer={customer} header={<CustomerProfile customer={customer} />} />
        )}
      </QueryView>
    </Screen>
  );
}
