import { expect } from '@playwright/test';
import { createDraft, listDrafts } from '../../apps/server/test/support/drafts.ts';
import { getReceipt } from '../../apps/server/test/support/receipts.ts';
import { createEmployee } from '../../apps/server/test/support/users.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import { createOwnerWithPrices, pressButton, toggleService } from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

test('notes and photos are still there after going back and forward', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwnerWithPrices(server, { plan: 'premium' });
  const { id } = await createDraft(owner, { position: { step: 'pickup', itemIndex: 0 } });
  await openApp(owner, `/drafts/${id}`);
  await page.getByLabel('Notes').fill('Scuffed toe');
  await advanceFromPickupToPhotos(page);
  await pickPhotos(page, 2);
  await page.getByRole('button', { name: 'Photo 2 of 2' }).waitFor();

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Customer', exact: true }).click();
  await pressButton(page, 'Next: pickup');

  await expect(page.getByLabel('Notes')).toHaveValue('Scuffed toe');
  await advanceFromPickupToPhotos(page);
  await expect(page.getByRole('button', { name: /^Photo \d of 2/ })).toHaveCount(2);
});

test('another member resumes a draft with its photo, adds an item and finishes it', async ({
  page,
  server,
  openApp,
}) => {
  const owner = await createOwnerWithPrices(server, { plan: 'premium' });
  const position = { step: 'photos', itemIndex: 0 };
  const { id } = await createDraft(owner, { total: 2_500, position });
  await openApp(owner, `/drafts/${id}`);
  await pickPhotos(page, 1);
  await expect
    .poll(() => listDrafts(owner))
    .toMatchObject([{ items: [{ photos: [{ isUploaded: true }] }] }]);

  await openApp(await createEmployee(owner), `/drafts/${id}`);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await pressButton(page, 'Add another item');
  await toggleService(page, 'Stitching');
  await pressButton(page, 'Next: description');
  await page.getByRole('textbox', { name: 'Description' }).fill('Leather belt');
  await pressButton(page, 'Next: price');
  await page.getByRole('textbox', { name: 'Price' }).fill('15');
  await pressButton(page, 'Next: photos');
  await pressButton(page, 'Next: review');
  await page.getByLabel('Paid now').fill('10');
  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Share receipt' })).toBeVisible();
  expect(await getReceipt(owner, id)).toMatchObject({
    number: 1,
    total: 4_000,
    balance: 3_000,
    items: [{ photos: [{ isUploaded: true }] }, { description: 'Leather belt', price: 1_500 }],
  });
});

async function advanceFromPickupToPhotos(page) {
  await pressButton(page, 'Next: services');
  await pressButton(page, 'Next: description');
  await pressButton(page, 'Next: price');
  await pressButton(page, 'Next: photos');
}
