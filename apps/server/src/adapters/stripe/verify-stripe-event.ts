import { ApiError } from '@shoe-repair/contract/api-error';
import Stripe from 'stripe';

export function verifyStripeEvent(
  payload: string,
  signature: string | string[],
  webhookSecret: string,
): { customerId: string | null } {
  try {
    const { object } = Stripe.webhooks.constructEvent(payload, signature, webhookSecret).data;
    const customer = 'customer' in object ? object.customer : null;
    return { customerId: typeof customer === 'string' ? customer : null };
  } catch (cause) {
    throw new ApiError('invalidInput', 'Stripe-Signature is missing, invalid or expired', {
      cause,
    });
  }
}
