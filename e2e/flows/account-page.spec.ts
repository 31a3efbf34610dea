import { expect } from '@playwright/test';
import { getAccountEndpoint } from '@shoe-repair/contract/account';
import { getDeletionScheduleEndpoint } from '@shoe-repair/contract/account-deletion';
import { requestDeletion } from '../../apps/server/test/support/account-deletion.ts';
import { createOwner, signIn } from '../../apps/server/test/support/users.ts';
import { openAccountPage } from '../support/open-account-page.ts';
import { test } from '../support/test.ts';

test.use({ javaScriptEnabled: false });

test('signs in with an emailed code', async ({ page, server }) => {
  const { email } = await createOwner(server);
  await page.goto(`${server.url}/account`);

  await page.getByLabel('Email').fill(email.toUpperCase());
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').fill(server.mailer.getLatestCode(email));
  await page.getByLabel('Code').press('Enter');

  await expect(page.getByText('Corner Cobbler')).toBeVisible();
});

test('requests deletion with a new code and shows the date', async ({ page, server }) => {
  server.clock.setTime('2027-01-09T10:00Z');
  const owner = await createOwner(server);
  await openAccountPage(page, owner);

  await page.getByRole('button', { name: 'Request deletion' }).click();
  await page.getByLabel('Code').fill(server.mailer.getLatestCode(owner.email));
  await page.getByRole('button', { name: 'Delete business and account' }).click();

  await expect(page.getByText('16 January 2027')).toBeVisible();
});

test('withdraws a deletion request', async ({ page, server }) => {
  const owner = await createOwner(server);
  await requestDeletion(owner);
  await openAccountPage(page, owner);

  await page.getByRole('button', { name: 'Withdraw the request' }).click();

  await expect(page.getByRole('status')).toContainText('Nothing will be deleted.');
  expect(await owner.callEndpoint(getDeletionScheduleEndpoint, {})).toMatchObject({
    businessErasureAt: null,
  });
});

test('signs out other devices', async ({ page, server }) => {
  const phoneClient = await signIn(server);
  await openAccountPage(page, await signIn(server, phoneClient.email));

  await page.getByRole('button', { name: 'Sign out other devices' }).click();

  await expect(page.getByRole('status')).toHaveText('Your other devices are signed out.');
  await expect(phoneClient.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('keeps the chosen language after a form is submitted', async ({ page, server }) => {
  await page.goto(`${server.url}/account`);
  await page.getByRole('link', { name: 'العربية' }).click();

  await page.getByRole('button').click();

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});
