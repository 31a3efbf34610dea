import { expect } from '@playwright/test';
import { listMembersEndpoint } from '@shoe-repair/contract/team';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import {
  createEmployee,
  createOwner,
  generateEmail,
  removeEmployee,
  setPermissions,
} from '../../apps/server/test/support/users.ts';
import { signInWithCode } from '../support/sign-in-with-code.ts';
import { test } from '../support/test.ts';

test("an employee joins with the code from the owner's screen and has its permissions", async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server), '/business');
  await page.getByRole('button', { name: /^Team/ }).click();
  await page.getByRole('button', { name: 'Invite an employee' }).click();
  await page.getByRole('switch', { name: 'Manage services' }).click();
  await page.getByRole('button', { name: 'Create invite code' }).click();
  await page.getByRole('button', { name: 'Share invite' }).waitFor();
  const inviteCode = await page
    .getByText(/^\w{4}-\w{4}$/)
    .last()
    .innerText();

  await openApp(null);
  await signInWithCode(page, server, generateEmail());
  await page.getByRole('button', { name: 'Join a business' }).click();
  await page.getByLabel('Invite code').fill(inviteCode.toLowerCase());
  await page.getByLabel('Your name').fill('Ece');
  await page.getByRole('button', { name: 'Join business' }).click();

  await expect(page.getByRole('heading', { name: 'Corner Cobbler' })).toBeVisible();
  await page.getByRole('tab', { name: 'Services' }).click();
  await expect(page.getByRole('button', { name: 'Add service' })).toBeVisible();
});

test('consecutive permission changes are all saved', async ({ page, server, openApp }) => {
  const owner = await createOwner(server);
  await createEmployee(owner, { name: 'Ece', permissions: ['editReceipts'] });
  await openApp(owner, '/team');
  await page.getByRole('button', { name: /^Ece/ }).click();

  await page.getByRole('switch', { name: 'Manage services' }).click();
  await page.getByRole('switch', { name: 'See reports' }).click();
  await page.getByRole('switch', { name: 'Edit receipts' }).click();

  await expect
    .poll(() => owner.callEndpoint(listMembersEndpoint, {}))
    .toHaveProperty('data.1.permissions', ['manageServices', 'viewReports']);
});

test("a granted permission appears in the employee's app without a restart", async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner, { permissions: [] });
  await openApp(employee);
  await page.getByText('No receipts yet').waitFor();

  await setPermissions(owner, employee, ['manageServices']);
  await page.getByRole('tab', { name: 'Services' }).click();

  await expect(page.getByText('The owner gave you new permissions.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add service' })).toBeVisible();
});

test('an employee whose permission is withdrawn during an edit is told', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner, { permissions: ['manageServices'] });
  await openApp(employee, '/services');
  await page.getByRole('button', { name: 'Half-sole' }).click();
  await page.getByLabel('List price').fill('60');

  await setPermissions(owner, employee, []);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('List price')).toBeHidden();
  await expect(page.getByText('The owner changed your permissions.')).toBeVisible();
  await expect(page.getByText('ask the owner for permission')).toBeVisible();
});

test('a removed employee is told on their next request, and their stored business data is cleared', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const employee = await createEmployee(owner);
  await createReceipt(owner);
  await openApp(employee);
  await page.getByText('Elif Demir').waitFor();

  await removeEmployee(owner, employee);
  await page.getByText('Elif Demir').click();

  await expect(page.getByText('You are no longer a member of Corner Cobbler.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join a business' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Corner Cobbler');
});
