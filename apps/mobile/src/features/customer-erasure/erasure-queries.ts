import {
  eraseCustomerEndpoint,
  previewCustomerErasureEndpoint,
} from '@shoe-repair/contract/customer-erasure';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';

export function useErasurePreviewQuery(customerId: string) {
  const { callEndpoint } = useApi();
  return useQuery({
    queryKey: ['erasurePreview', customerId],
    queryFn: () => callEndpoint(previewCustomerErasureEndpoint, { customerId }),
    gcTime: 0,
  });
}

/** Also removes this device's cached copies of the customer's details and photos. */
export function useEraseCustomer() {
  const { callEndpoint } = useApi();
  const { clearImageCache, downloads } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (customerId: string) => callEndpoint(eraseCustomerEndpoint, { customerId }),
    onSuccess() {
      queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
      void queryClient.invalidateQueries();
      void Promise.allSettled([clearImageCache(), downloads.deleteDownloads()]);
    },
  });
}
