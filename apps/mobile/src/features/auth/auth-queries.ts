import { hasErrorCode } from '@shoe-repair/contract/api-error';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage, showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { useRequestId } from '../../api/use-request-id';
import { useSession } from '../../session/session-context';
import { useInterfaceLanguage } from '../../ui/use-interface-language';

export function useSendSignInCode(onSent: (email: string) => void) {
  const { callEndpoint } = useApi();
  const language = useInterfaceLanguage();
  const mutation = useMutation({
    mutationFn: (email: string) => callEndpoint(createSignInCodeEndpoint, { email, language }),
    onSuccess: (_output, email) => onSent(email),
    onError: (error, email): void => showApiErrorToast(error, () => mutation.mutate(email)),
  });
  return mutation;
}

export function useSignIn(onInvalidCode: (message: string) => void) {
  const { callEndpoint } = useApi();
  const { startSession } = useSession();
  const { requestId } = useRequestId();
  const mutation = useMutation({
    async mutationFn(credentials: EndpointInput<typeof createSessionEndpoint>) {
      const { token } = await callEndpoint(createSessionEndpoint, { ...credentials, requestId });
      await startSession(token);
    },
    onError(error, credentials): void {
      if (hasErrorCode(error, 'invalidSignInCode')) {
        onInvalidCode(getErrorMessage(error));
      } else {
        showApiErrorToast(error, () => mutation.mutate(credentials));
      }
    },
  });
  return mutation;
}
