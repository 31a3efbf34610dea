import { ApiError } from '@shoe-repair/contract/api-error';
import Stripe from 'stripe';
import type { BillingProvider } from '../billing-provider.ts';
import { convertPrice } from './convert-price.ts';
import { convertSubscription } from './convert-subscription.ts';
import { verifyStripeEvent } from './verify-stripe-event.ts';

const REQUEST_TIMEOUT_MILLISECONDS = 8_000;

interface StripeSettings {
  apiUrl: string;
  secretKey: string;
  webhookSecret: string;
  priceId: string;
}

export function createStripeBillingProvider(
  { apiUrl, secretKey, webhookSecret, priceId }: StripeSettings,
  clientOptions: Stripe.StripeConfig = {},
): BillingProvider {
  const stripe = new Stripe(secretKey, {
    ...parseApiUrl(apiUrl),
    timeout: REQUEST_TIMEOUT_MILLISECONDS,
    maxNetworkRetries: 1,
    telemetry: false,
    ...clientOptions,
  });
  return {
    async getMonthlyPrice() {
      return convertPrice(await stripe.prices.retrieve(priceId).catch(throwUnavailable));
    },
    async createCustomer({ businessId, email }) {
      const customer = await stripe.customers
        .create({ email, metadata: { businessId } })
        .catch(throwUnavailable);
      return customer.id;
    },
    async deleteCustomer(customerId) {
      const customer = await stripe.customers.retrieve(customerId).catch(throwUnavailable);
      if (!customer.deleted) {
        await stripe.customers.del(customerId).catch(throwUnavailable);
      }
    },
    async getSubscription(customerId) {
      const [subscriptions, paidInvoices] = await Promise.all([
        stripe.subscriptions.list({ customer: customerId }),
        stripe.invoices.list({ customer: customerId, status: 'paid' }),
      ]).catch(throwUnavailable);
      return convertSubscription(subscriptions.data, paidInvoices.data);
    },
    async createCheckout(customerId, { language, successUrl, cancelUrl }) {
      const { id, url } = await stripe.checkout.sessions
        .create({
          mode: 'subscription',
          customer: customerId,
          line_items: [{ price: priceId, quantity: 1 }],
          locale: language,
          success_url: successUrl,
          cancel_url: cancelUrl,
        })
        .catch(throwUnavailable);
      if (!url) {
        throw new Error(`Stripe Checkout Session ${id} has no url`);
      }
      return { id, url };
    },
    async expireCheckout(checkoutId) {
      const session = await stripe.checkout.sessions.retrieve(checkoutId).catch(throwUnavailable);
      if (session.status === 'open') {
        await stripe.checkout.sessions.expire(checkoutId).catch(throwUnavailable);
      }
    },
    async createPortalSession(customerId, returnUrl) {
      const { url } = await stripe.billingPortal.sessions
        .create({ customer: customerId, return_url: returnUrl })
        .catch(throwUnavailable);
      return { url };
    },
    verifyEvent: (payload, headers) =>
      verifyStripeEvent(payload, headers['stripe-signature'] ?? '', webhookSecret),
  };
}

function parseApiUrl(apiUrl: string): Stripe.StripeConfig {
  const { protocol, hostname: host, port } = new URL(apiUrl);
  return protocol === 'http:'
    ? { protocol: 'http', host, port: port || 80 }
    : { protocol: 'https', host, port: port || 443 };
}

/** Omits Stripe's own message, which can quote request values such as an email address. */
function throwUnavailable({ type, code, statusCode, requestId }: Stripe.errors.StripeError): never {
  const description = JSON.stringify({ type, code, statusCode, requestId });
  throw new ApiError('billingUnavailable', `Stripe request failed: ${description}`);
}
