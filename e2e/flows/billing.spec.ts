import { expect } from '@playwright/test';
import { simulateBillingAction } from '../../apps/server/test/support/billing.ts';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

/** Opens the provider's page from the app, presses a button there and returns to the app. */
async function submitProviderPage(page, appButtonName, providerButtonName) {
  const providerPageEvent = page.context().waitForEvent('page');
  await page.getByRole('button', { name: appButtonName }).click();
  const providerPage = await providerPageEvent;
  await providerPage.getByRole('button', { name: providerButtonName }).click();
  await expect(providerPage.getByRole('link', { name: 'Back to the app' })).toBeVisible();
  await providerPage.close();
}

test('an owner buys Premium from My business', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server), '/business');
  await page.getByRole('button', { name: 'Free plan' }).click();

  await submitProviderPage(page, 'Subscribe · €9.00 a month', 'Pay');

  await expect(page.getByRole('heading', { name: 'Premium is active' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Premium renews on' })).toBeVisible();
});

test('a declined purchase leaves the plan free', async ({ page, server, openApp }) => {
  await openApp(await createOwner(server), '/paywall');

  await submitProviderPage(page, 'Subscribe', 'Decline the card');

  await expect(page.getByText('Purchase pending')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Run the whole shop' })).toBeVisible();
});

test('the offer returns when the subscription expires', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await simulateBillingAction(owner, 'pay');
  await openApp(owner, '/paywall');

  await submitProviderPage(page, 'Manage subscription', 'Expire now');

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});
