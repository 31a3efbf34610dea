import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { omitPlaceholderData } from '../../api/omit-placeholder-data';
import { QueryView } from '../../api/query-view';
import { useHasPermission } from '../../session/membership-context';
import { FormSkeleton } from '../../ui/form-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Tag } from '../../ui/tag';
import { useReceiptQuery } from '../receipts/receipt-queries';
import { MissingPermissionState } from '../team/missing-permission-state';
import { EditReceiptForm } from './edit-receipt-form';

export function EditReceiptScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const query = omitPlaceholderData(useReceiptQuery(receiptId));
  const canEditReceipts = useHasPermission('editReceipts');

  return (
    <Screen>
      <ScreenHeader
        title={t`Edit receipt`}
        center={query.data && <Tag label={query.data.number} />}
        onClose={() => router.back()}
      />
      {canEditReceipts ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {(receipt) => <EditReceiptForm initialReceipt={receipt} />}
        </QueryView>
      ) : (
        <MissingPermissionState permission="editReceipts" title={t`You cannot edit receipts`} />
      )}
    </Screen>
  );
}
