import type { ApiClient } from '@shoe-repair/contract/api-client';
import { createCheckoutEndpoint, createPortalSessionEndpoint } from '@shoe-repair/contract/billing';

/** Neither method reports a result, because only the server knows whether a payment succeeded. */
export interface Billing {
  startPurchase: (api: ApiClient) => Promise<void>;
  manageSubscription: (api: ApiClient) => Promise<void>;
}

/** Asks the server for a page at its billing provider, and shows it with `openHostedPage`. */
export function createHostedBilling(openHostedPage: (url: string) => Promise<unknown>): Billing {
  return {
    async startPurchase(api) {
      const { url } = await api.callEndpoint(createCheckoutEndpoint, {});
      await openHostedPage(url);
    },
    async manageSubscription(api) {
      const { url } = await api.callEndpoint(createPortalSessionEndpoint, {});
      await openHostedPage(url);
    },
  };
}
