import { randomUUID } from 'node:crypto';
import Stripe from 'stripe';
import { createStripeBillingProvider } from '../../../src/adapters/stripe/stripe-billing-provider.ts';
import { closeCheckout, createStripeApi, STRIPE_SETTINGS } from './stripe-api.ts';

const SECONDS_PER_PERIOD = 30 * 86_400;

const PREMIUM_PRICE = {
  id: STRIPE_SETTINGS.priceId,
  object: 'price',
  currency: 'eur',
  unit_amount: 900,
  recurring: { interval: 'month', interval_count: 1 },
};

/** Starts a fake Stripe on loopback. `billingProvider` is the production adapter, connected to it. */
export async function startFakeStripe() {
  const objects = [PREMIUM_PRICE];
  const hooks = { isUnavailable: false, beforeResponse: null };
  const api = createStripeApi(objects, hooks);
  await api.listen({ host: '127.0.0.1', port: 0 });
  const apiUrl = `http://127.0.0.1:${api.server.address().port}`;

  const getSession = (url) => objects.find((object) => object.url === url);

  function addInvoice({ customer }, status: Stripe.Invoice.Status, periodEnd) {
    const lines = { data: [{ period: { end: Date.parse(periodEnd) / 1000 } }] };
    objects.push({ id: `in_${randomUUID()}`, object: 'invoice', customer, status, lines });
    return objects.at(-1);
  }

  /** Returns the new subscription. Like Stripe, it lets one customer subscribe twice. */
  function completeCheckout(url, { periodEnd = '2027-02-09T10:00Z', invoiceStatus = 'paid' } = {}) {
    const subscription = {
      id: `sub_${randomUUID()}`,
      object: 'subscription',
      customer: closeCheckout(getSession(url), 'complete').customer,
      status: 'active',
      start_date: Date.parse(periodEnd) / 1000 - SECONDS_PER_PERIOD,
      cancel_at: null,
      cancel_at_period_end: false,
    } satisfies Partial<Stripe.Subscription>;
    objects.push(subscription);
    addInvoice(subscription, invoiceStatus, periodEnd);
    return subscription;
  }

  return {
    billingProvider: createStripeBillingProvider(
      { ...STRIPE_SETTINGS, apiUrl },
      { maxNetworkRetries: 0 },
    ),
    /** The variables that connect a production server process to this fake. */
    environment: {
      STRIPE_API_URL: apiUrl,
      STRIPE_SECRET_KEY: STRIPE_SETTINGS.secretKey,
      STRIPE_WEBHOOK_SECRET: STRIPE_SETTINGS.webhookSecret,
      STRIPE_PRICE_ID: STRIPE_SETTINGS.priceId,
    },
    objects,
    hooks,
    getSession,
    addInvoice,
    completeCheckout,
    close: () => api.close(),
  };
}

/** Returns the body and headers of a webhook request that carries a snapshot of `object`. */
export function signEvent(type: Stripe.Event.Type, object, signatureOverrides = {}) {
  const body = JSON.stringify({
    id: `evt_${randomUUID()}`,
    object: 'event',
    type,
    data: { object },
  });
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload: body,
    secret: STRIPE_SETTINGS.webhookSecret,
    ...signatureOverrides,
  });
  return {
    body,
    headers: { 'Content-Type': 'application/json; charset=utf-8', 'Stripe-Signature': signature },
  };
}

/** Returns the HTTP status of the webhook's response. */
export async function deliverEvent(server, event) {
  const response = await fetch(`${server.url}/v1/billing-events`, { method: 'POST', ...event });
  return response.status;
}
