import type { MemberIoContext } from '../../http/context.ts';
import { requireBillingProvider } from './require-billing-provider.ts';

interface BillingAccount {
  providerCustomerId: string;
  checkoutId: string | null;
}

/** Returns the business's billing account, and creates it at the provider on first use. */
export async function ensureBillingAccount(context: MemberIoContext): Promise<BillingAccount> {
  const account = await context.runTenantTransaction(({ transaction }) =>
    transaction
      .selectFrom('billingAccounts')
      .select(['providerCustomerId', 'checkoutId'])
      .executeTakeFirst(),
  );
  if (account) {
    return account;
  }
  await createBillingAccount(context);
  return ensureBillingAccount(context);
}

async function createBillingAccount(context: MemberIoContext): Promise<void> {
  const provider = requireBillingProvider(context.billingProvider);
  const businessId = context.business.id;
  const providerCustomerId = await provider.createCustomer({
    businessId,
    email: context.user.email,
  });
  const { numInsertedOrUpdatedRows } = await context.runTenantTransaction(({ transaction }) =>
    transaction
      .insertInto('billingAccounts')
      .values({ businessId, providerCustomerId })
      .onConflict((conflict) => conflict.column('businessId').doNothing())
      .executeTakeFirstOrThrow(),
  );
  // A concurrent request stored its customer first.
  if (numInsertedOrUpdatedRows === 0n) {
    await provider.deleteCustomer(providerCustomerId);
  }
}
