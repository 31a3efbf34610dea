import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  discardDraftEndpoint,
  getDraftEndpoint,
  listDraftsEndpoint,
} from '@shoe-repair/contract/drafts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { useRefetchQueries } from '../../api/use-refetch-queries';
import { usePhotoQueue } from '../photos/photo-queue-context';

const DRAFT_LIST_QUERY_KEY = ['drafts', 'list'];

/** `data` holds the rows of all loaded pages. */
export function useDraftListQuery() {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: DRAFT_LIST_QUERY_KEY,
    fetchPage: (cursor) => callEndpoint(listDraftsEndpoint, { cursor }),
  });
}

export function useRefetchDrafts() {
  return useRefetchQueries(DRAFT_LIST_QUERY_KEY);
}

/** Reads the draft once per mount: the form owns its content from then on. */
export function useDraftQuery(id: string) {
  const { callEndpoint } = useApi();
  return useQuery({
    queryKey: ['drafts', 'detail', id],
    queryFn: () => callEndpoint(getDraftEndpoint, { id }),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useDiscardDraft(id: string) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const photoQueue = usePhotoQueue();
  return useMutation({
    // Mutations of one scope run in sequence, so a save in flight cannot restore the draft.
    scope: { id },
    async mutationFn() {
      try {
        await callEndpoint(discardDraftEndpoint, { id });
      } catch (error) {
        if (!hasErrorCode(error, 'notFound')) {
          throw error;
        }
      }
    },
    onSuccess: () => photoQueue.discardReceiptPhotos(id),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DRAFT_LIST_QUERY_KEY }),
  });
}
