import { expect, test } from 'vitest';
import { getBillingState } from '../support/billing.ts';
import { setUpStripeServer } from '../support/fake-stripe/set-up-stripe-server.ts';
import { createOwner, setPremiumUntil } from '../support/users.ts';

const { server, stripe, sendEvent, completeCheckout, buySubscription } = await setUpStripeServer();

async function failRenewal(subscription, periodEnd) {
  subscription.status = 'past_due';
  const invoice = stripe.addInvoice(subscription, 'open', periodEnd);
  await sendEvent('invoice.payment_failed', invoice);
  return invoice;
}

test('a paid checkout grants nothing until its event arrives', async () => {
  const owner = await createOwner(server);

  await completeCheckout(owner);

  expect(await getBillingState(owner)).toEqual({ plan: 'free', status: 'none', paidUntil: null });
});

test('a confirmed purchase grants Premium for the period and two hours to collect the renewal', async () => {
  const owner = await createOwner(server);

  await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });

  expect(await getBillingState(owner)).toEqual({
    plan: 'premium',
    status: 'active',
    paidUntil: '2027-02-09T12:00:00.000Z',
  });
});

test("a purchase does not change another business's plan", async () => {
  const otherOwner = await createOwner(server);
  await completeCheckout(otherOwner);

  await buySubscription(await createOwner(server));

  expect(await getBillingState(otherOwner)).toMatchObject({ plan: 'free', status: 'none' });
});

test('a purchase whose first invoice is unpaid is pending', async () => {
  const owner = await createOwner(server);

  await buySubscription(owner, { invoiceStatus: 'open' });

  expect(await getBillingState(owner)).toEqual({
    plan: 'free',
    status: 'pending',
    paidUntil: null,
  });
});

test('a paid renewal extends Premium', async () => {
  const owner = await createOwner(server);
  const subscription = await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });

  await sendEvent('invoice.paid', stripe.addInvoice(subscription, 'paid', '2027-03-09T10:00Z'));

  expect(await getBillingState(owner)).toMatchObject({ paidUntil: '2027-03-09T12:00:00.000Z' });
});

test('a failed renewal ends Premium with the paid period', async () => {
  const owner = await createOwner(server);
  const subscription = await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });
  server.clock.setTime('2027-02-09T11:00Z');

  await failRenewal(subscription, '2027-03-09T10:00Z');

  expect(await getBillingState(owner)).toEqual({
    plan: 'free',
    status: 'pastDue',
    paidUntil: '2027-02-09T10:00:00.000Z',
  });
});

test('paying a failed renewal restores Premium', async () => {
  const owner = await createOwner(server);
  const subscription = await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });
  server.clock.setTime('2027-02-12T10:00Z');
  const invoice = await failRenewal(subscription, '2027-03-09T10:00Z');

  subscription.status = 'active';
  invoice.status = 'paid';
  await sendEvent('invoice.paid', invoice);

  expect(await getBillingState(owner)).toMatchObject({ plan: 'premium', status: 'active' });
});

test.each([
  [{ cancel_at_period_end: true }, 'ending'],
  [{ cancel_at: 1_802_167_200 }, 'ending'],
  [{ status: 'canceled' }, 'none'],
])('a cancellation with %o keeps Premium for the paid period', async (change, status) => {
  const owner = await createOwner(server);
  const subscription = await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });

  await sendEvent('customer.subscription.updated', Object.assign(subscription, change));

  expect(await getBillingState(owner)).toEqual({
    plan: 'premium',
    status,
    paidUntil: '2027-02-09T10:00:00.000Z',
  });
});

test('Premium expires while a renewal is unconfirmed', async () => {
  const owner = await createOwner(server);
  await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });

  server.clock.setTime('2027-02-09T12:00Z');

  expect(await getBillingState(owner)).toMatchObject({ plan: 'free', status: 'pending' });
});

test("a failed renewal does not shorten the operator's grant", async () => {
  const owner = await createOwner(server);
  await setPremiumUntil(owner, '2027-06-01T00:00Z');
  const subscription = await buySubscription(owner, { periodEnd: '2027-02-09T10:00Z' });
  server.clock.setTime('2027-02-12T10:00Z');

  await failRenewal(subscription, '2027-03-09T10:00Z');

  expect(await getBillingState(owner)).toMatchObject({ plan: 'premium' });
});
