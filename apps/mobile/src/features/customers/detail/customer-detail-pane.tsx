import { useLingui } from '@lingui/react/macro';
import UserRound from 'lucide-react-native/icons/user-round';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { CustomerDetail } from './customer-detail';

/** The detail side of a `SplitLayout`. */
export function CustomerDetailPane({ customerId }: { customerId: string | undefined }) {
  const { t } = useLingui();
  if (customerId === undefined) {
    return (
      <Screen>
        <EmptyState
          icon={UserRound}
          title={t`No customer selected`}
          message={t`A customer's notes, receipts and balance due appear here.`}
        />
      </Screen>
    );
  }
  return <CustomerDetail key={customerId} customerId={customerId} />;
}
