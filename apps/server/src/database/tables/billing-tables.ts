import type { Subscription } from '@shoe-repair/contract/billing';
import type { Generated } from 'kysely';

export interface BillingTables {
  billingAccounts: {
    businessId: string;
    providerCustomerId: string;
    /** The latest checkout whose URL the owner received. */
    checkoutId: string | null;
    status: Generated<Subscription['status']>;
    startedSyncNumber: Generated<number>;
    appliedSyncNumber: Generated<number>;
  };
}
