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

type ErrorHandler = (error: Error) => void;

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

export function useCreateService(onError: ErrorHandler) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const language = useInterfaceLanguage();
  return useMutation({
    async mutationFn({ id, ...details }: Pick<Service, 'id' | 'name' | 'listPrice'>) {
      try {
        return await callEndpoint(createServiceEndpoint, { id, ...details, language });
      } catch (error) {
        if (!hasErrorCode(error, 'idConflict')) {
          throw error;
        }
        // An earlier attempt was saved without a response, and the user has edited the form since.
        return callEndpoint(updateServiceEndpoint, { serviceId: id, ...details, language });
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SERVICES_QUERY_KEY }),
    onError,
  });
}

export function useUpdateService(onError: ErrorHandler = showApiErrorToast) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  const language = useInterfaceLanguage();
  return useMutation({
    mutationFn: (changes: Omit<EndpointInput<typeof updateServiceEndpoint>, 'language'>) =>
      callEndpoint(updateServiceEndpoint, { ...changes, language }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SERVICES_QUERY_KEY }),
    onError: (error) => onError(error),
  });
}
