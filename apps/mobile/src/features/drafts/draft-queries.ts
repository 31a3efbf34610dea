import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  discardDraftEndpoint,
  getDraftEndpoint,
  listDraftsEndpoint,
} from '@shoe-repair/contract/drafts';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { usePhotoQueue } from '../photos/photo-queue-context';

const DRAFT_LIST_QUERY_KEY = ['drafts', 'list'];

/** `data` holds the rows of all loaded pages. */
export function useDraftListQuery() {
  const { callEndpoint } = useApi();
  useRefetchOnFocus(DRAFT_LIST_QUERY_KEY);
  return useInfiniteQuery({
    queryKey: DRAFT_LIST_QUERY_KEY,
    queryFn: ({ pageParam }) => callEndpoint(listDraftsEndpoint, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (list) => list.pages.flatMap((page) => page.data),
  });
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
