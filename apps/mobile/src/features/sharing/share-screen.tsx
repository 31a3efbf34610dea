import { useLingui } from '@lingui/react/macro';
import type { MessageKind } from '@shoe-repair/contract/customer-messages';
import { messageKindSchema } from '@shoe-repair/contract/receipt-event';
import { router, useLocalSearchParams } from 'expo-router';
import { QueryView } from '../../api/query-view';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { PrintTagsButton } from '../tags/print-tags-button';
import { SharePreview } from './share-preview';
import { SharePreviewSkeleton } from './share-preview-skeleton';
import { useCustomerMessageQuery } from './sharing-queries';

/** Route parameters: `receiptIds`, comma-separated, and the message's `kind`. */
export function ShareScreen() {
  const { t } = useLingui();
  const parameters = useLocalSearchParams<{ receiptIds: string; kind?: string }>();
  const kind = messageKindSchema.catch('receipt').parse(parameters.kind);
  const messageQuery = useCustomerMessageQuery(parameters.receiptIds, kind);
  const titles: Record<MessageKind, string> = {
    receipt: t`Share receipt`,
    ready: t`Ready for pickup`,
    reminder: t`Pickup reminder`,
  };

  return (
    <Screen>
      <ScreenHeader
        title={titles[kind]}
        onClose={() => router.back()}
        actions={messageQuery.data && <PrintTagsButton receipts={messageQuery.data.receipts} />}
      />
      <QueryView query={messageQuery} skeleton={<SharePreviewSkeleton />}>
        {(message) => <SharePreview message={message} kind={kind} />}
      </QueryView>
    </Screen>
  );
}
