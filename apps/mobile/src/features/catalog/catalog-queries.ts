import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  createServiceEndpoint,
  listServicesEndpoint,
  updateServiceEndpoint,
  type Service,
} from '@shoe-repair/contract/catalog';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useInterfaceLanguage } from '../../ui/use-interface-language';

export const SERVICES_QUERY_KEY = ['services'];

interface ServiceMutationCallbacks {
  /** Unlike a callback passed to `mutate`, it also runs when the write unmounts the caller's row. */
  onSaved?: () => void;
  /** Replaces the error toast. */
  onError?: (error: Error) => void;
}

/** `data` is the whole catalog in the interface language, archived services included. */
export function useServicesQuery() {
  const { callEndpoint } = useApi();
  const language = useInterfaceLanguage();
  useRefetchOnFocus(SERVICES_QUERY_KEY);
  return useQuery({
    queryKey: [...SERVICES_QUERY_KEY, language],
    queryFn: () => callEndpoint(listServicesEndpoint, { language }),
    select: (page) => page.data,
  });
}

export function useCreateService(callbacks: ServiceMutationCallbacks) {
  const { callEndpoint } = useApi();
  const language = useInterfaceLanguage();

  async function createService({ id, ...details }: Pick<Service, 'id' | 'name' | 'listPrice'>) {
    try {
      return await callEndpoint(createServiceEndpoint, { id, ...details, language });
    } catch (error) {
      if (!hasErrorCode(error, 'idConflict')) {
        throw error;
      }
      // An earlier attempt was saved without a response, and the user has edited the form since.
      return callEndpoint(updateServiceEndpoint, { serviceId: id, ...details, language });
    }
  }
  return useServiceMutation(createService, callbacks);
}

export function useUpdateService(callbacks: ServiceMutationCallbacks = {}) {
  const { callEndpoint } = useApi();
  const language = useInterfaceLanguage();
  return useServiceMutation(
    (changes: Omit<EndpointInput<typeof updateServiceEndpoint>, 'language'>) =>
      callEndpoint(updateServiceEndpoint, { ...changes, language }),
    callbacks,
  );
}

function useServiceMutation<Input>(
  mutationFn: (input: Input) => Promise<Service>,
  { onSaved, onError = showApiErrorToast }: ServiceMutationCallbacks,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: SERVICES_QUERY_KEY });
      onSaved?.();
    },
    onError: (error) => onError(error),
  });
}
