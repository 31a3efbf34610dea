import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { loadNextPage, NextPageStatus } from '../../api/next-page-status';
import { QueryView } from '../../api/query-view';
import { CardList } from '../../ui/card-list';
import { EmptyState } from '../../ui/empty-state';
import { FloatingActionButton } from '../../ui/floating-action-button';
import { Illustration } from '../../ui/illustration';
import { ListSkeleton } from '../../ui/list-skeleton';
import { DiscardDraftSheet } from './discard-draft-sheet';
import { useDraftListQuery } from './draft-queries';
import { DraftRow } from './draft-row';

export function DraftList() {
  const { t } = useLingui();
  const router = useRouter();
  const query = useDraftListQuery();
  const [discardedDraftId, setDiscardedDraftId] = useState<string | null>(null);
  const drafts = query.data ?? [];
  const newDraftAction = {
    label: t`New step receipt`,
    icon: Plus,
    onPress: () => router.push('/drafts/new'),
  };

  return (
    <>
      <CardList
        data={drafts}
        keyExtractor={(draft) => draft.id}
        renderItem={(draft) => (
          <DraftRow
            draft={draft}
            onPress={() => router.push(`/drafts/${draft.id}`)}
            onDiscard={() => setDiscardedDraftId(draft.id)}
          />
        )}
        estimatedItemSize={96}
        hasFloatingAction
        onRefresh={query.refetch}
        onEndReached={() => loadNextPage(query)}
        footer={query.hasNextPage && <NextPageStatus query={query} />}
        empty={
          <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
            {() => (
              <EmptyState
                illustration={<Illustration pictures={['womansBoot', 'handbag', 'briefcase']} />}
                title={t`No drafts`}
                message={t`A step receipt that is not finished waits here for anyone on the team.`}
                action={newDraftAction}
              />
            )}
          </QueryView>
        }
      />
      {drafts.length > 0 && <FloatingActionButton {...newDraftAction} />}
      {discardedDraftId !== null && (
        <DiscardDraftSheet
          draftId={discardedDraftId}
          onDismissed={() => setDiscardedDraftId(null)}
        />
      )}
    </>
  );
}
