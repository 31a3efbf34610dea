import { createCheckoutEndpoint } from '@shoe-repair/contract/billing';
import { expect, onTestFinished, test } from 'vitest';
import { getBillingState } from '../support/billing.ts';
import {
  deliverEvent,
  signEvent,
  startFakeStripe,
} from '../support/fake-stripe/start-fake-stripe.ts';
import { createOwner } from '../support/users.ts';
import { createDeployment } from './support/deployment.ts';
import { getOutcome } from './support/get-outcome.ts';
import { startTcpProxy } from './support/tcp-proxy.ts';
import { EXPECTED_RECEIPTS, prepareWorkload, summarizeReceipts } from './support/workload.ts';

async function startServerWithStripeProxy() {
  const { startServer } = await createDeployment();
  const stripe = await startFakeStripe();
  onTestFinished(() => stripe.close());
  const proxy = await startTcpProxy(stripe.environment.STRIPE_API_URL);
  const server = await startServer({ ...stripe.environment, STRIPE_API_URL: proxy.url });
  return { proxy, server, stripe };
}

test('an outage fails purchases only', async () => {
  const { proxy, server } = await startServerWithStripeProxy();
  const owner = await createOwner(server);
  const sendWorkload = await prepareWorkload(owner);

  proxy.setMode('reset');
  const checkoutOutcome = getOutcome(owner.callEndpoint(createCheckoutEndpoint, {}));
  await Promise.all(sendWorkload(owner));

  expect(await checkoutOutcome).toBe('billingUnavailable');
  expect(await summarizeReceipts(owner)).toEqual(EXPECTED_RECEIPTS);
});

test('an event is not acknowledged during an outage, and its redelivery grants Premium', async () => {
  const { proxy, server, stripe } = await startServerWithStripeProxy();
  const owner = await createOwner(server);
  const { url } = await owner.callEndpoint(createCheckoutEndpoint, {});
  const subscription = stripe.completeCheckout(url, { periodEnd: '2100-01-01T00:00Z' });
  const event = signEvent('customer.subscription.created', subscription);

  proxy.setMode('reset');
  proxy.closeConnections();
  const outageStatus = await deliverEvent(server, event);
  proxy.setMode('forward');

  expect([outageStatus, await deliverEvent(server, event)]).toEqual([503, 200]);
  expect(await getBillingState(owner)).toMatchObject({ status: 'active', plan: 'premium' });
});
