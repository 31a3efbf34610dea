import { QueryView } from '../../../api/query-view';
import { Screen } from '../../../ui/screen';
import { ScreenHeader } from '../../../ui/screen-header';
import { ErasedCustomerProfile } from '../../customer-erasure/erased-customer-profile';
import { useCustomerQuery } from '../customer-queries';
import { CustomerDetailSkeleton } from './customer-detail-skeleton';
import { CustomerHeaderActions } from './customer-header-actions';
import { CustomerProfile } from './customer-profile';
import { CustomerReceipts } from './customer-receipts';

interface CustomerDetailProps {
  customerId: string;
  /** Omitted in a tablet's detail pane. */
  onBack?: () => void;
}

export function CustomerDetail({ customerId, onBack }: CustomerDetailProps) {
  const query = useCustomerQuery(customerId);
  const actions = query.data && <CustomerHeaderActions customer={query.data} />;
  return (
    <Screen>
      <ScreenHeader onBack={onBack} actions={actions} />
      <QueryView query={query} skeleton={<CustomerDetailSkeleton />}>
        {(customer) => (
          <CustomerReceipts
            customer={customer}
            header={
              customer.isErased ? (
                <ErasedCustomerProfile />
              ) : (
                <CustomerProfile customer={customer} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
