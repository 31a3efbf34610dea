import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams, useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { QueryView } from '../../api/query-view';
import { useHasPermission } from '../../session/membership-context';
import { EmptyState } from '../../ui/empty-state';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Tag } from '../../ui/tag';
import { useReceiptQuery } from '../receipts/receipt-queries';
import { EditReceiptForm } from './edit-receipt-form';

export function EditReceiptScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  const query = useReceiptQuery(receiptId);
  const canEditReceipts = useHasPermission('editReceipts');
  const skeleton = (
    <ScreenScrollView>
      <ListSkeleton leading="none" />
    </ScreenScrollView>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t`Edit receipt`}
        center={query.data && <Tag label={query.data.number} />}
        onClose={() => router.back()}
      />
      {canEditReceipts ? (
        <QueryView query={query} skeleton={skeleton}>
          {(receipt) => <EditReceiptForm initialReceipt={receipt} />}
        </QueryView>
      ) : (
        <EmptyState
          icon={Lock}
          title={t`You cannot edit receipts`}
          message={t`Ask the owner for permission to edit receipts.`}
        />
      )}
    </Screen>
  );
}
