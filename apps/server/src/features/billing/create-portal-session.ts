import type { HostedPage } from '@shoe-repair/contract/billing';
import type { MemberIoContext } from '../../http/context.ts';
import { ensureBillingAccount } from './ensure-billing-account.ts';
import { requireBillingProvider } from './require-billing-provider.ts';
import { getReturnPageUrl } from './return-page.ts';

export async function createPortalSession(context: MemberIoContext): Promise<HostedPage> {
  const provider = requireBillingProvider(context.billingProvider);
  const { providerCustomerId } = await ensureBillingAccount(context);
  return provider.createPortalSession(providerCustomerId, getReturnPageUrl(context, 'managed'));
}
