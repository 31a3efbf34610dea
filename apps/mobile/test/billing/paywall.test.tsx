import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { ApiError } from '@shoe-repair/contract/api-error';
import { getPremiumPriceEndpoint, getSubscriptionEndpoint } from '@shoe-repair/contract/billing';
import { screen } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const PAID_UNTIL = '2027-02-09T15:00:00.000Z';
const PRICE_OUTPUT = { monthlyPrice: { amount: 900, currency: 'EUR' } };
const SUBSCRIBE_BUTTON = { name: 'Subscribe · €9.00 a month' };

function createBillingApi(status = 'none') {
  const api = createFakeApi();
  api.respond(getSubscriptionEndpoint, { status, paidUntil: PAID_UNTIL });
  api.respond(getPremiumPriceEndpoint, PRICE_OUTPUT);
  return api;
}

function renderPaywall(options = {}) {
  return renderApp({ url: '/paywall', api: createBillingApi(), ...options });
}

function confirmPurchase(api) {
  api.respond(getSubscriptionEndpoint, { status: 'active', paidUntil: PAID_UNTIL });
  api.respond(getAccountEndpoint, buildAccount({ business: { plan: 'premium' } }));
}

test("shows the price in the provider's currency", async () => {
  await renderPaywall({ account: buildAccount({ business: { currency: 'JPY' } }) });

  expect(await screen.findByRole('button', SUBSCRIBE_BUTTON)).toBeEnabled();
});

test('tells an employee to ask the owner', async () => {
  await renderPaywall({ account: buildAccount({ member: { role: 'employee' } }) });

  expect(await screen.findByText(/ask the owner/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', SUBSCRIBE_BUTTON)).not.toBeOnTheScreen();
});

test('shows a skeleton while the offer loads', async () => {
  await renderPaywall({ api: createFakeApi() });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('loads the price again on Retry', async () => {
  const api = createBillingApi();
  api.reject(getPremiumPriceEndpoint, 'billingUnavailable');
  const { user } = await renderPaywall({ api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.respond(getPremiumPriceEndpoint, PRICE_OUTPUT);

  await user.press(retryButton);

  expect(await screen.findByRole('button', SUBSCRIBE_BUTTON)).toBeOnTheScreen();
});

test('says that purchases are unavailable when the server has no price', async () => {
  const api = createBillingApi();
  api.respond(getPremiumPriceEndpoint, { monthlyPrice: null });

  await renderPaywall({ api });

  expect(await screen.findByText('Purchases are unavailable.')).toBeOnTheScreen();
});

test('disables the purchase while offline', async () => {
  const { setOnline } = await renderPaywall();
  const subscribeButton = await screen.findByRole('button', SUBSCRIBE_BUTTON);

  await setOnline(false);

  expect(subscribeButton).toBeDisabled();
});

test('shows Premium after a confirmed purchase', async () => {
  const { api, user, dependencies } = await renderPaywall();
  dependencies.billing.startPurchase.mockImplementation(async () => confirmPurchase(api));

  await user.press(await screen.findByRole('button', SUBSCRIBE_BUTTON));

  expect(await screen.findByRole('heading', { name: 'Premium is active' })).toBeOnTheScreen();
});

test('shows "Purchase pending" after an unconfirmed purchase and allows another attempt', async () => {
  const { user } = await renderPaywall();

  await user.press(await screen.findByRole('button', SUBSCRIBE_BUTTON));

  expect(await screen.findByText('Purchase pending.')).toBeOnTheScreen();
  expect(screen.getByRole('button', SUBSCRIBE_BUTTON)).toBeEnabled();
});

test('shows Premium when the confirmation arrives late', async () => {
  const { api, user } = await renderPaywall();
  await user.press(await screen.findByRole('button', SUBSCRIBE_BUTTON));
  await screen.findByText('Purchase pending.');

  confirmPurchase(api);

  expect(await screen.findByText('Premium is active', {}, { timeout: 4_000 })).toBeOnTheScreen();
});

test.each([
  ['subscriptionExists', 'Purchase pending.'],
  ['billingUnavailable', 'The payment service cannot be reached. Try again in a moment.'],
])('a purchase rejected with %s shows "%s"', async (code, expectedText) => {
  const { user, dependencies } = await renderPaywall();
  dependencies.billing.startPurchase.mockRejectedValue(new ApiError(code, 'rejected'));

  await user.press(await screen.findByRole('button', SUBSCRIBE_BUTTON));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['active', 'premium', 'Premium renews on Feb 9, 2027'],
  ['ending', 'premium', 'Premium ends on Feb 9, 2027'],
  ['none', 'premium', 'Premium until Feb 9, 2027'],
  ['pending', 'free', 'Purchase pending.'],
  ['pastDue', 'free', 'The last payment failed. Update your payment method.'],
])('status %s on the %s plan shows "%s" instead of the offer', async (status, plan, text) => {
  await renderPaywall({
    api: createBillingApi(status),
    account: buildAccount({ business: { plan } }),
  });

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('button', SUBSCRIBE_BUTTON)).not.toBeOnTheScreen();
});

test('a subscriber manages the subscription from My business', async () => {
  const { user, dependencies } = await renderApp({
    url: '/business',
    api: createBillingApi('active'),
    account: buildAccount({ business: { plan: 'premium' } }),
  });

  await user.press(await screen.findByRole('button', { name: /Premium renews on Feb 9, 2027/ }));
  await user.press(await screen.findByRole('button', { name: 'Manage subscription' }));

  expect(dependencies.billing.manageSubscription).toHaveBeenCalledTimes(1);
});
