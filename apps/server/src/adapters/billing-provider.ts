import type { IncomingHttpHeaders } from 'node:http';
import type { HostedPage, PremiumPrice, Subscription } from '@shoe-repair/contract/billing';
import type { Language } from '@shoe-repair/domain/language';

export interface CheckoutOptions {
  language: Language;
  successUrl: string;
  cancelUrl: string;
}

/** A customer here is the provider's record of a business. Failures are `billingUnavailable`. */
export interface BillingProvider {
  getMonthlyPrice: () => Promise<PremiumPrice>;
  /** Returns the id of the new customer. */
  createCustomer: (details: { businessId: string; email: string }) => Promise<string>;
  /** Also cancels the customer's subscription. An already deleted customer is not an error. */
  deleteCustomer: (customerId: string) => Promise<void>;
  getSubscription: (customerId: string) => Promise<Subscription>;
  createCheckout: (
    customerId: string,
    options: CheckoutOptions,
  ) => Promise<HostedPage & { id: string }>;
  /** Resolves once the checkout can no longer be completed, including when it already was. */
  expireCheckout: (checkoutId: string) => Promise<void>;
  createPortalSession: (customerId: string, returnUrl: string) => Promise<HostedPage>;
  /** Throws `invalidInput` unless the provider signed `payload`. */
  verifyEvent: (payload: string, headers: IncomingHttpHeaders) => { customerId: string | null };
}
