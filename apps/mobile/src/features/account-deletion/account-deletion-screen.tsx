import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { QueryView } from '../../api/query-view';
import { SaveButton } from '../../forms/save-button';
import { useAccountQuery } from '../../session/use-account-query';
import { Footer } from '../../ui/footer';
import { ListSkeleton } from '../../ui/list-skeleton';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Sheet } from '../../ui/sheet';
import { showSuccessToast } from '../../ui/toast';
import {
  useDeletionScheduleQuery,
  useSendDeletionCode,
  useWithdrawDeletion,
} from './account-deletion-queries';
import { DeletionCodeForm } from './deletion-code-form';
import { AccountConsequences, BusinessConsequences } from './deletion-consequences';
import { DeletionHeader } from './deletion-header';

/** Also shown to users without a business, so nothing here reads the membership context. */
export function AccountDeletionScreen() {
  const { t } = useLingui();
  const isOwner = useAccountQuery().data?.membership?.member.role === 'owner';
  const query = useDeletionScheduleQuery();
  const [isCodeSheetVisible, setIsCodeSheetVisible] = useState(false);
  const sendCode = useSendDeletionCode(() => setIsCodeSheetVisible(true));
  const withdrawal = useWithdrawDeletion(() =>
    showSuccessToast(t`The request is withdrawn. Nothing will be deleted.`),
  );
  const title = isOwner ? t`Delete business and account` : t`Delete account`;
  const closeCodeSheet = () => setIsCodeSheetVisible(false);

  return (
    <Screen>
      <ScreenHeader onBack={() => router.back()} />
      <ScreenScrollView>
        <QueryView query={query} skeleton={<ListSkeleton rowCount={3} leading="avatar" />}>
          {({ accountErasureAt }) => (
            <>
              <DeletionHeader title={title} erasureAt={accountErasureAt} />
              {isOwner ? <BusinessConsequences /> : <AccountConsequences />}
            </>
          )}
        </QueryView>
      </ScreenScrollView>
      {query.data && (
        <Footer>
          {query.data.accountErasureAt ? (
            <SaveButton
              label={t`Withdraw the request`}
              pending={withdrawal.isPending}
              onPress={() => withdrawal.mutate()}
            />
          ) : (
            <SaveButton
              variant="danger"
              label={t`Request deletion`}
              pending={sendCode.isPending}
              onPress={() => sendCode.mutate()}
            />
          )}
        </Footer>
      )}
      <Sheet visible={isCodeSheetVisible} title={t`Check your email`} onClose={closeCodeSheet}>
        <DeletionCodeForm submitLabel={title} onRequested={closeCodeSheet} />
      </Sheet>
    </Screen>
  );
}
