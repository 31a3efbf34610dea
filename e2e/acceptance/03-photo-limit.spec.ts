import { expect } from '@playwright/test';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import { test } from '../support/test.ts';

test('acceptance check 3: a Quick receipt with 8 photos refuses a 9th with a message', async ({
  page,
  server,
  openApp,
}) => {
  await openApp(await createOwner(server), '/receipts/new');
  await pickPhotos(page, 8);
  await page.getByRole('button', { name: 'Photo 8 of 8' }).waitFor();

  await page.getByRole('button', { name: 'Add photo' }).click();

  await expect(page.getByText('An item can have up to 8 photos.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d of/ })).toHaveCount(8);
});
