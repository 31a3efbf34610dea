import { updateAccountEndpoint } from '@shoe-repair/contract/account';
import { deleteOtherSessionsEndpoint } from '@shoe-repair/contract/auth';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useSession } from '../../session/session-context';

export function useUpdateAccount() {
  const { callEndpoint } = useApi();
  const { refreshAccount } = useSession();
  return useMutation({
    async mutationFn(changes: EndpointInput<typeof updateAccountEndpoint>) {
      await callEndpoint(updateAccountEndpoint, changes);
      await refreshAccount({ throwOnError: true });
    },
  });
}

export function useDeleteOtherSessions() {
  const { callEndpoint } = useApi();
  return useMutation({ mutationFn: () => callEndpoint(deleteOtherSessionsEndpoint, {}) });
}
