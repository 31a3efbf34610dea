import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { QueryFallback } from '../../api/query-fallback';
import { useIsPremium } from '../../session/membership-context';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { useDraftQuery } from '../drafts/draft-queries';
import { StepReceiptForm } from './step-receipt-form';

export function ResumeDraftScreen() {
  const { t } = useLingui();
  const router = useRouter();
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const query = useDraftQuery(draftId);

  if (!useIsPremium()) {
    return <Redirect href="/paywall" />;
  }
  if (hasErrorCode(query.error, 'invalidStatus')) {
    // The draft has been finished, and its receipt has the same id.
    return <Redirect href={`/receipts/${draftId}`} />;
  }
  if (query.data) {
    return <StepReceiptForm initialDraft={query.data} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t`Step receipt`} onClose={() => router.back()} />
      <ScreenScrollView>
        <QueryFallback query={query} skeleton={<ListSkeleton leading="none" />} />
      </ScreenScrollView>
    </Screen>
  );
}
