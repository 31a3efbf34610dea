import { z } from 'zod';
import { emptySchema, timestampSchema } from './field-schemas.ts';

/** The deep link that leads from the billing provider's pages back to the app. */
export const BILLING_RETURN_URL = 'shoerepair://paywall';

const subscriptionSchema = z.object({
  /**
   * - `none`: never bought, or ended.
   * - `pending`: a payment is not confirmed yet.
   * - `ending`: cancelled with effect from `paidUntil`.
   * - `pastDue`: the payment of a renewal failed.
   */
  status: z.enum(['none', 'pending', 'active', 'ending', 'pastDue']),
  paidUntil: timestampSchema.nullable(),
});
export type Subscription = z.output<typeof subscriptionSchema>;

const premiumPriceSchema = z.object({ amount: z.int(), currency: z.string() });
export type PremiumPrice = z.output<typeof premiumPriceSchema>;

const hostedPageSchema = z.object({ url: z.string() });
export type HostedPage = z.output<typeof hostedPageSchema>;

export const getSubscriptionEndpoint = {
  method: 'GET',
  path: '/v1/subscription',
  access: { role: 'owner' },
  input: emptySchema,
  output: subscriptionSchema,
} as const;

export const getPremiumPriceEndpoint = {
  method: 'GET',
  path: '/v1/subscription/price',
  access: { role: 'owner' },
  input: emptySchema,
  /** `monthlyPrice` is `null` when the server has no billing provider. */
  output: z.object({ monthlyPrice: premiumPriceSchema.nullable() }),
} as const;

export const createCheckoutEndpoint = {
  method: 'POST',
  path: '/v1/subscription/checkouts',
  access: { role: 'owner' },
  input: emptySchema,
  output: hostedPageSchema,
} as const;

export const createPortalSessionEndpoint = {
  method: 'POST',
  path: '/v1/subscription/portal-sessions',
  access: { role: 'owner' },
  input: emptySchema,
  output: hostedPageSchema,
} as const;
