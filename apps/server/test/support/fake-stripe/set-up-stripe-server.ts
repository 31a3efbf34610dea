import { createCheckoutEndpoint } from '@shoe-repair/contract/billing';
import { afterAll, afterEach } from 'vitest';
import { setUpTestServer } from '../set-up-test-server.ts';
import { deliverEvent, signEvent, startFakeStripe } from './start-fake-stripe.ts';

/** Starts one server for a test file, with the production Stripe adapter and a fake Stripe. */
export async function setUpStripeServer() {
  const stripe = await startFakeStripe();
  const server = await setUpTestServer({ billingProvider: stripe.billingProvider });
  afterEach(() => void Object.assign(stripe.hooks, { isUnavailable: false, beforeResponse: null }));
  afterAll(() => stripe.close());

  const sendEvent = (type, object) => deliverEvent(server, signEvent(type, object));

  /** Completes a checkout without delivering its event. Returns Stripe's subscription. */
  async function completeCheckout(owner, options) {
    const { url } = await owner.callEndpoint(createCheckoutEndpoint, {});
    return stripe.completeCheckout(url, options);
  }

  async function buySubscription(owner, options) {
    const subscription = await completeCheckout(owner, options);
    await sendEvent('customer.subscription.created', subscription);
    return subscription;
  }

  return { server, stripe, sendEvent, completeCheckout, buySubscription };
}
