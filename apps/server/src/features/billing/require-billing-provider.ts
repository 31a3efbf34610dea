import { ApiError } from '@shoe-repair/contract/api-error';
import type { BillingProvider } from '../../adapters/billing-provider.ts';

export function requireBillingProvider(billingProvider: BillingProvider | null): BillingProvider {
  if (!billingProvider) {
    throw new ApiError('billingUnavailable', 'no billing provider is configured');
  }
  return billingProvider;
}
