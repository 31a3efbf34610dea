import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { PagedList } from '../../api/paged-list';
import { CenteredEmptyState } from '../../ui/centered-empty-state';
import { FloatingActionButton } from '../../ui/floating-action-button';
import { Illustration } from '../../ui/illustration';
import { ListSkeleton } from '../../ui/list-skeleton';
import { DiscardDraftSheet } from './discard-draft-sheet';
import { useDraftListQuery, useRefetchDrafts } from './draft-queries';
import { DraftRow } from './draft-row';

export function DraftList() {
  const { t } = useLingui();
  const router = useRouter();
  const query = useDraftListQuery();
  const refetchDrafts = useRefetchDrafts();
  const [draftIdToDiscard, setDraftIdToDiscard] = useState<string | null>(null);
  const drafts = query.data ?? [];
  const newDraftAction = {
    label: t`New step receipt`,
    icon: Plus,
    onPress: () => router.navigate('/drafts/new'),
  };

  return (
    <>
      <PagedList
        query={query}
        renderItem={(draft) => (
          <DraftRow
            draft={draft}
            onPress={() => router.navigate(`/drafts/${draft.id}`)}
            onDiscard={() => setDraftIdToDiscard(draft.id)}
          />
        )}
        estimatedItemSize={96}
        hasFloatingAction
        skeleton={<ListSkeleton rowCount={3} leading="photo" />}
        onRefresh={refetchDrafts}
        empty={
          <CenteredEmptyState
            illustration={<Illustration pictures={['womansBoot', 'handbag', 'briefcase']} />}
            title={t`No drafts`}
            message={t`A step receipt that is not finished waits here for anyone on the team.`}
            action={newDraftAction}
          />
        }
      />
      {drafts.length > 0 && <FloatingActionButton {...newDraftAction} />}
      {draftIdToDiscard !== null && (
        <DiscardDraftSheet
          draftId={draftIdToDiscard}
          onDismissed={() => setDraftIdToDiscard(null)}
        />
      )}
    </>
  );
}
