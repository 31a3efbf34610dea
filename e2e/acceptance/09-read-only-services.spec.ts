import { expect } from '@playwright/test';
import { updateService } from '../../apps/server/test/support/services.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { test } from '../support/test.ts';

test('acceptance check 9: without manageServices, a price is read-only in the app and on the server', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwner(server);
  const steamCleaning = await updateService(owner, owner.services[0], { listPrice: 2_500 });
  const employee = await createEmployee(owner, { permissions: ['editReceipts'] });

  await openApp(employee, '/services');

  await expect(page.getByText('€25.00')).toBeVisible();
  await expect(page.getByText('ask the owner for permission')).toBeVisible();
  await expect(page.getByRole('button', { name: /Steam cleaning|Add service/ })).toHaveCount(0);
  await expect(updateService(employee, steamCleaning, { listPrice: 100 })).rejects.toMatchObject({
    code: 'permissionRequired',
  });
});
