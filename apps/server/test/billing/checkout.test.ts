import {
  createCheckoutEndpoint,
  createPortalSessionEndpoint,
  getPremiumPriceEndpoint,
} from '@shoe-repair/contract/billing';
import { expect, test } from 'vitest';
import { getBillingState } from '../support/billing.ts';
import { setUpStripeServer } from '../support/fake-stripe/set-up-stripe-server.ts';
import { createOwner } from '../support/users.ts';

const { server, stripe, completeCheckout, buySubscription } = await setUpStripeServer();

async function createCheckout(owner) {
  const { url } = await owner.callEndpoint(createCheckoutEndpoint, {});
  return stripe.getSession(url);
}

test("returns the provider's price", async () => {
  const owner = await createOwner(server, { currency: 'TRY' });

  expect(await owner.callEndpoint(getPremiumPriceEndpoint, {})).toEqual({
    monthlyPrice: { amount: 900, currency: 'EUR' },
  });
});

test("creates a checkout for the configured price in the owner's language", async () => {
  const owner = await createOwner(server, { language: 'de' });

  expect(await createCheckout(owner)).toMatchObject({
    mode: 'subscription',
    'line_items[0][price]': 'price_premium',
    'line_items[0][quantity]': '1',
    locale: 'de',
    success_url: `${server.url}/billing/return?result=completed&language=de`,
    cancel_url: `${server.url}/billing/return?result=cancelled&language=de`,
  });
});

test('opening the success page grants nothing', async () => {
  const owner = await createOwner(server);
  const checkout = await createCheckout(owner);

  await fetch(checkout.success_url);

  expect(await getBillingState(owner)).toEqual({ plan: 'free', status: 'none', paidUntil: null });
});

test('a second checkout expires the first', async () => {
  const owner = await createOwner(server);

  const checkouts = [await createCheckout(owner), await createCheckout(owner)];

  expect(checkouts.map(({ status }) => status)).toEqual(['expired', 'open']);
});

test('concurrent requests return only one checkout that can be paid', async () => {
  const owner = await createOwner(server);

  const results = await Promise.allSettled(Array.from({ length: 6 }, () => createCheckout(owner)));

  expect(results.filter((result) => result.value?.status === 'open')).toHaveLength(1);
});

test('concurrent requests leave one customer at the provider', async () => {
  const owner = await createOwner(server);

  await Promise.allSettled(Array.from({ length: 6 }, () => createCheckout(owner)));

  const customers = stripe.objects.filter(
    ({ email, deleted }) => email === owner.email && !deleted,
  );
  expect(customers).toHaveLength(1);
});

test.each(['active', 'incomplete', 'past_due', 'unpaid'])(
  'rejects a checkout while a subscription is %s, even before its event arrives',
  async (status) => {
    const owner = await createOwner(server);
    const subscription = await completeCheckout(owner);
    subscription.status = status;

    await expect(createCheckout(owner)).rejects.toMatchObject({ code: 'subscriptionExists' });
  },
);

test.each(['canceled', 'incomplete_expired'])(
  'creates a checkout after a subscription is %s',
  async (status) => {
    const owner = await createOwner(server);
    const subscription = await buySubscription(owner);
    subscription.status = status;

    expect(await createCheckout(owner)).toMatchObject({
      status: 'open',
      customer: subscription.customer,
    });
  },
);

test("opens the billing portal for the business's customer", async () => {
  const owner = await createOwner(server);
  const subscription = await buySubscription(owner);

  const { url } = await owner.callEndpoint(createPortalSessionEndpoint, {});

  expect(stripe.getSession(url)).toMatchObject({
    object: 'billing_portal.session',
    customer: subscription.customer,
    return_url: `${server.url}/billing/return?result=managed&language=en`,
  });
});

test.each([getPremiumPriceEndpoint, createCheckoutEndpoint, createPortalSessionEndpoint])(
  '$path reports that the provider is unavailable',
  async (endpoint) => {
    const owner = await createOwner(server);
    stripe.hooks.isUnavailable = true;

    await expect(owner.callEndpoint(endpoint, {})).rejects.toMatchObject({
      code: 'billingUnavailable',
    });
  },
);
