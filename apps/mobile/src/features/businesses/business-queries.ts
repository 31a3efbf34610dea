import { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { previewReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { useMembership } from '../../session/membership-context';
import { useSession } from '../../session/session-context';
import { SERVICES_QUERY_KEY } from '../catalog/catalog-queries';

export function useUpdateBusiness() {
  const { callEndpoint } = useApi();
  const { refreshAccount } = useSession();
  const { business } = useMembership();
  const { haptics } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(changes: EndpointInput<typeof updateBusinessEndpoint>) {
      const { currency } = await callEndpoint(updateBusinessEndpoint, changes);
      if (currency !== business.currency) {
        // The cached list prices are in minor units of the previous currency.
        void queryClient.resetQueries({ queryKey: SERVICES_QUERY_KEY });
      }
      await refreshAccount({ throwOnError: true });
    },
    onSuccess: () => haptics.playConfirmation(),
  });
}

export function useReceiptPreviewQuery(receiptFooter: string) {
  const { callEndpoint } = useApi();
  const { name, phone, address, language } = useMembership().business;
  const input = { name, phone, address, language, receiptFooter };
  return useQuery({
    queryKey: ['receiptPreview', input],
    queryFn: () => callEndpoint(previewReceiptImageEndpoint, input),
    placeholderData: keepPreviousData,
    // Each pause in typing renders another image, so earlier ones are not kept.
    gcTime: 0,
  });
}
