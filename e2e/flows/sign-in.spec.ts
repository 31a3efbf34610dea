import { expect } from '@playwright/test';
import { createSessionEndpoint, createSignInCodeEndpoint } from '@shoe-repair/contract/auth';
import {
  createEmployee,
  createInvite,
  createOwner,
  generateEmail,
  loadMembership,
  removeEmployee,
  signIn,
} from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test.use({ timezoneId: 'America/Chicago' });

async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

test('stays signed in after a restart', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await openApp(null);
  await requestCode(page, owner.email);
  await page.getByText('Check your email').waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.mailer.getLatestCode(owner.email));
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('sends the code on Retry after the server was unreachable', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const email = generateEmail();
  await openApp(null);
  await network.abort(createSignInCodeEndpoint);
  await requestCode(page, email);
  await page.getByText('The server cannot be reached.').waitFor();
  await network.restore();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Check your email')).toBeVisible();
  expect(server.mailer.getEmails(email)).toHaveLength(1);
});

test('signs in on Retry after the response to the code was lost', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const owner = await createOwner(server);
  await openApp(null);
  await requestCode(page, owner.email);
  await page.getByText('Check your email').waitFor();
  await network.dropResponse(createSessionEndpoint);
  await page.getByRole('textbox', { name: 'Code' }).fill(server.mailer.getLatestCode(owner.email));
  await page.getByText('The server cannot be reached.').waitFor();
  await network.restore();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("creates a business in the device's region", async ({ page, server, openApp }) => {
  const client = await signIn(server);
  await openApp(client);

  await page.getByRole('button', { name: 'Create a business' }).click();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Heel & Sole');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam Porter');
  await page.getByRole('button', { name: 'Currency' }).click();
  await page.getByRole('searchbox').fill('usd');
  await page.getByRole('radio', { name: 'US Dollar' }).click();
  await page.getByRole('button', { name: 'Create business' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await loadMembership(client)).business).toMatchObject({
    name: 'Heel & Sole',
    countryCode: 'US',
    currency: 'USD',
    timeZone: 'America/Chicago',
  });
});

test('joins a business with a lowercase invite code', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const { inviteCode } = await createInvite(owner);
  const client = await signIn(server);
  await openApp(client);

  await page.getByRole('button', { name: 'Join a business' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode.toLowerCase());
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam');
  await page.getByRole('button', { name: 'Join business' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await loadMembership(client)).business.id).toBe(owner.business.id);
});

test('tells a removed member what happened', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  await openApp(employee);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.waitForLoadState('networkidle');
  await removeEmployee(owner, employee);

  await page.getByRole('tab', { name: 'Services' }).click();

  await expect(page.getByText('You are no longer a member of Corner Cobbler.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join a business' })).toBeVisible();
});
