import { randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { Subscription } from '@shoe-repair/contract/billing';
import type { BillingProvider, CheckoutOptions } from '../../src/adapters/billing-provider.ts';
import { BILLING_WEBHOOK_PATH } from '../../src/features/billing/register-billing-webhook.ts';
import { applyBillingAction, type BillingAction } from './billing-actions.ts';

const NO_SUBSCRIPTION: Subscription = { status: 'none', paidUntil: null };

interface FakeSession extends Omit<CheckoutOptions, 'language'> {
  kind: 'checkout' | 'portal';
  customerId: string;
}

export type FakeBillingProvider = ReturnType<typeof createFakeBillingProvider>;

/** Keeps subscriptions in memory and sends its events to the webhook at `serverUrl`. */
export function createFakeBillingProvider(serverUrl: string, getCurrentTime: () => Date) {
  const webhookSecret = randomUUID();
  const subscriptions = new Map<string, Subscription>();
  const sessions = new Map<string, FakeSession>();

  function createSession(session: FakeSession) {
    const id = randomUUID();
    sessions.set(id, session);
    return { id, url: `${serverUrl}/fake-billing/${id}` };
  }

  const provider: BillingProvider = {
    getMonthlyPrice: async () => ({ amount: 900, currency: 'EUR' }),
    createCustomer: async () => randomUUID(),
    deleteCustomer: async (customerId) => void subscriptions.delete(customerId),
    getSubscription: async (customerId) => subscriptions.get(customerId) ?? NO_SUBSCRIPTION,
    createCheckout: async (customerId, options) =>
      createSession({ kind: 'checkout', customerId, ...options }),
    expireCheckout: async (checkoutId) => void sessions.delete(checkoutId),
    createPortalSession: async (customerId, returnUrl) =>
      createSession({ kind: 'portal', customerId, successUrl: returnUrl, cancelUrl: returnUrl }),
    verifyEvent(payload, headers) {
      if (headers['fake-signature'] !== webhookSecret) {
        throw new ApiError('invalidInput', 'Fake-Signature is missing or invalid');
      }
      return JSON.parse(payload);
    },
  };

  async function simulateAction(customerId: string, action: BillingAction): Promise<void> {
    const subscription = await provider.getSubscription(customerId);
    subscriptions.set(customerId, applyBillingAction(subscription, action, getCurrentTime()));
    await fetch(serverUrl + BILLING_WEBHOOK_PATH, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Fake-Signature': webhookSecret },
      body: JSON.stringify({ customerId }),
    });
  }

  return { ...provider, sessions, simulateAction };
}
