import {
  createDeletionCodeEndpoint,
  getDeletionScheduleEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage, showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';

const DELETION_SCHEDULE_QUERY_KEY = ['deletionSchedule'];

export function useDeletionScheduleQuery() {
  const { callEndpoint } = useApi();
  useRefetchOnFocus(DELETION_SCHEDULE_QUERY_KEY);
  return useQuery({
    queryKey: DELETION_SCHEDULE_QUERY_KEY,
    queryFn: () => callEndpoint(getDeletionScheduleEndpoint, {}),
  });
}

export function useSendDeletionCode(onSent: () => void) {
  const { callEndpoint } = useApi();
  return useMutation({
    mutationFn: () => callEndpoint(createDeletionCodeEndpoint, {}),
    onSuccess: onSent,
  });
}

export function useRequestDeletion(onInvalidCode: (message: string) => void) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => callEndpoint(requestDeletionEndpoint, { code }),
    onSuccess: (schedule) => queryClient.setQueryData(DELETION_SCHEDULE_QUERY_KEY, schedule),
    onError(error) {
      if (hasErrorCode(error, 'invalidSignInCode')) {
        onInvalidCode(getErrorMessage(error));
      } else {
        showApiErrorToast(error);
      }
    },
  });
}

export function useWithdrawDeletion(onWithdrawn: () => void) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callEndpoint(withdrawDeletionEndpoint, {}),
    onSuccess(schedule) {
      queryClient.setQueryData(DELETION_SCHEDULE_QUERY_KEY, schedule);
      onWithdrawn();
    },
  });
}
