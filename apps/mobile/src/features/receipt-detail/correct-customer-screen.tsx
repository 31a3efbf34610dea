import { useLingui } from '@lingui/react/macro';
import { canCorrectCustomer } from '@shoe-repair/domain/permissions';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { omitPlaceholderData } from '../../api/omit-placeholder-data';
import { QueryView } from '../../api/query-view';
import { useMembership } from '../../session/membership-context';
import { FormSkeleton } from '../../ui/form-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useReceiptQuery } from '../receipts/receipt-queries';
import { MissingPermissionState } from '../team/missing-permission-state';
import { CorrectCustomerForm } from './correct-customer-form';

export function CorrectCustomerScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { member } = useMembership();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const query = omitPlaceholderData(useReceiptQuery(receiptId));
  return (
    <Screen>
      <ScreenHeader title={t`Correct name or phone`} onBack={() => router.back()} />
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={2} />}>
        {(receipt) =>
          canCorrectCustomer(member, receipt) ? (
            <CorrectCustomerForm receipt={receipt} />
          ) : (
            <MissingPermissionState
              permission="manageCustomers"
              title={t`You cannot add or edit customers`}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
