import { hasErrorCode } from '@shoe-repair/contract/api-error';
import { createBusinessEndpoint, listRegionsEndpoint } from '@shoe-repair/contract/businesses';
import type { EndpointInput, EndpointOutput } from '@shoe-repair/contract/endpoint';
import { joinBusinessEndpoint } from '@shoe-repair/contract/team';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getErrorMessage, showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { useSession } from '../../session/session-context';
import { useInterfaceLanguage } from '../../ui/use-interface-language';

export type Regions = EndpointOutput<typeof listRegionsEndpoint>;

export function useRegionsQuery() {
  const { callEndpoint } = useApi();
  const language = useInterfaceLanguage();
  return useQuery({
    queryKey: ['regions', language],
    queryFn: () => callEndpoint(listRegionsEndpoint, { language }),
    staleTime: Infinity,
  });
}

// The refreshed account has a membership, which moves the root stack to Home. If only the refresh
// fails, the mutation fails too; repeating either request leads to the same business.

export function useCreateBusiness() {
  const { callEndpoint } = useApi();
  const { refreshAccount } = useSession();
  return useMutation({
    async mutationFn(input: EndpointInput<typeof createBusinessEndpoint>) {
      await callEndpoint(createBusinessEndpoint, input);
      await refreshAccount({ throwOnError: true });
    },
  });
}

export function useJoinBusiness(onInvalidCode: (message: string) => void) {
  const { callEndpoint } = useApi();
  const { refreshAccount } = useSession();
  return useMutation({
    async mutationFn(input: EndpointInput<typeof joinBusinessEndpoint>) {
      await callEndpoint(joinBusinessEndpoint, input);
      await refreshAccount({ throwOnError: true });
    },
    onError(error) {
      if (hasErrorCode(error, 'invalidInviteCode')) {
        onInvalidCode(getErrorMessage(error));
      } else {
        showApiErrorToast(error);
      }
    },
  });
}
