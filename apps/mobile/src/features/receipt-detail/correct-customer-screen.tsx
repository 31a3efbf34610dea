import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { omitPlaceholderData } from '../../api/omit-placeholder-data';
import { QueryView } from '../../api/query-view';
import { FormSkeleton } from '../../ui/form-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useReceiptQuery } from '../receipts/receipt-queries';
import { CorrectCustomerForm } from './correct-customer-form';

export function CorrectCustomerScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const query = omitPlaceholderData(useReceiptQuery(receiptId));
  return (
    <Screen>
      <ScreenHeader title={t`Correct name or phone`} onBack={() => router.back()} />
      <QueryView query={query} skeleton={<FormSkeleton fieldCount={2} />}>
        {(receipt) => <CorrectCustomerForm receipt={receipt} />}
      </QueryView>
    </Screen>
  );
}
