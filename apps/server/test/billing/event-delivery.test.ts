import { expect, test, vi } from 'vitest';
import { getBillingState } from '../support/billing.ts';
import { setUpStripeServer } from '../support/fake-stripe/set-up-stripe-server.ts';
import { deliverEvent, signEvent } from '../support/fake-stripe/start-fake-stripe.ts';
import { createOwner } from '../support/users.ts';

const EVENT_TYPE = 'customer.subscription.updated';

const { server, stripe, sendEvent, completeCheckout } = await setUpStripeServer();

test.each([
  ['another secret', (object) => signEvent(EVENT_TYPE, object, { secret: 'whsec_other' })],
  ['an expired signature', (object) => signEvent(EVENT_TYPE, object, { timestamp: 1 })],
  [
    'the signature of another body',
    (object) => ({ ...signEvent(EVENT_TYPE, {}), body: signEvent(EVENT_TYPE, object).body }),
  ],
  ['no signature', (object) => ({ body: signEvent(EVENT_TYPE, object).body })],
])('rejects an event with %s', async (_description, createEvent) => {
  const owner = await createOwner(server);
  const subscription = await completeCheckout(owner);

  expect(await deliverEvent(server, createEvent(subscription))).toBe(400);
  expect(await getBillingState(owner)).toMatchObject({ plan: 'free' });
});

test.each([
  ['an unknown customer', { customer: 'cus_unknown', description: 'Ayşe 靴' }],
  ['no customer', { object: 'price' }],
])('acknowledges an event for %s', async (_description, object) => {
  expect(await sendEvent(EVENT_TYPE, object)).toBe(200);
});

test('a repeated event has the effect of one', async () => {
  const owner = await createOwner(server);
  const subscription = await completeCheckout(owner, { periodEnd: '2027-02-09T10:00Z' });
  const event = signEvent(EVENT_TYPE, subscription);

  await Promise.all(Array.from({ length: 5 }, () => deliverEvent(server, event)));

  expect(await getBillingState(owner)).toMatchObject({ paidUntil: '2027-02-09T12:00:00.000Z' });
});

test('an event that arrives late does not restore an earlier state', async () => {
  const owner = await createOwner(server);
  const subscription = await completeCheckout(owner);
  const earlierEvent = signEvent(EVENT_TYPE, subscription);
  subscription.status = 'canceled';
  await sendEvent('customer.subscription.deleted', subscription);

  await deliverEvent(server, earlierEvent);

  expect(await getBillingState(owner)).toMatchObject({ status: 'none' });
});

test('a slow response from the provider does not overwrite a newer state', async () => {
  const owner = await createOwner(server);
  const subscription = await completeCheckout(owner);
  const slowResponses = Promise.withResolvers();
  stripe.hooks.beforeResponse = vi.fn(() => slowResponses.promise);
  const slowDelivery = sendEvent(EVENT_TYPE, subscription);
  await expect
    .poll(() => stripe.hooks.beforeResponse, { timeout: 10_000 })
    .toHaveBeenCalledTimes(2);
  stripe.hooks.beforeResponse = null;
  subscription.status = 'canceled';
  await sendEvent('customer.subscription.deleted', subscription);

  slowResponses.resolve();
  await slowDelivery;

  expect(await getBillingState(owner)).toMatchObject({ status: 'none' });
});

test('answers 503 while the provider is unavailable, so that the event is delivered again', async () => {
  const subscription = await completeCheckout(await createOwner(server));
  stripe.hooks.isUnavailable = true;

  expect(await sendEvent(EVENT_TYPE, subscription)).toBe(503);
});
