import { hasErrorCode } from '@shoe-repair/contract/api-error';
import { getPremiumPriceEndpoint, getSubscriptionEndpoint } from '@shoe-repair/contract/billing';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useDependencies } from '../../app-dependencies';
import { useIsOwner } from '../../session/membership-context';
import { useSession } from '../../session/session-context';

const SUBSCRIPTION_QUERY_KEY = ['subscription'];
const POLL_INTERVAL_MILLISECONDS = 3_000;

/** Loads for the owner only. `isPolling` picks up the provider's confirmation, which can be late. */
export function useSubscriptionQuery({ isPolling = false } = {}) {
  const { callEndpoint } = useApi();
  const { refreshAccount } = useSession();
  useRefetchOnFocus(SUBSCRIPTION_QUERY_KEY);
  return useQuery({
    queryKey: SUBSCRIPTION_QUERY_KEY,
    async queryFn() {
      const subscription = await callEndpoint(getSubscriptionEndpoint, {});
      // The plan is part of the account, and must not be older than the subscription.
      await refreshAccount();
      return subscription;
    },
    enabled: useIsOwner(),
    // Polling without data would alternate the error state with the skeleton.
    refetchInterval: ({ state }) => (isPolling && state.data ? POLL_INTERVAL_MILLISECONDS : false),
  });
}

export function usePremiumPriceQuery() {
  const { callEndpoint } = useApi();
  return useQuery({
    queryKey: ['premiumPrice'],
    queryFn: () => callEndpoint(getPremiumPriceEndpoint, {}),
  });
}

export function useStartPurchase() {
  const api = useApi();
  const { billing } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      try {
        await billing.startPurchase(api);
      } catch (error) {
        // An earlier purchase succeeded and awaits confirmation, so the outcome is the same.
        if (!hasErrorCode(error, 'subscriptionExists')) {
          throw error;
        }
      }
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY }),
  });
}

export function useManageSubscription() {
  const api = useApi();
  const { billing } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => billing.manageSubscription(api),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY }),
  });
}
