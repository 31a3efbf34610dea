import { expect } from '@playwright/test';
import { createReceiptEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import {
  createOwnerWithPrices,
  pressButton,
  toggleService,
  typeNewCustomer,
} from '../support/receipt-form.ts';
import { test } from '../support/test.ts';

async function listReceipts(member) {
  return (await member.callEndpoint(listReceiptsEndpoint, {})).data;
}

async function saveWithLostResponse(page, network) {
  await network.dropResponse(createReceiptEndpoint);
  await pressButton(page, 'Save');
  await page.getByText('The server cannot be reached.').waitFor();
  await network.restore();
}

test('saves a receipt for a returning customer in 4 taps from Home', async ({
  page,
  server,
  openApp,
  getTapCount,
}) => {
  const owner = await createOwnerWithPrices(server);
  await createReceipt(owner, { customer: { name: 'Elif Demir', phone: '085 555 0147' } });
  await openApp(owner);

  await pressButton(page, 'New receipt');
  await expect(page.getByLabel("Customer's name or phone")).toBeFocused();
  await page.keyboard.type('eli');
  await page.getByRole('button', { name: /Elif Demir.*1 receipt/ }).click();
  await toggleService(page, 'Dyeing');
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Receipt 2' })).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

test('saves a receipt for a new customer in 4 taps from Home', async ({
  page,
  server,
  openApp,
  getTapCount,
}) => {
  await openApp(await createOwnerWithPrices(server));

  await pressButton(page, 'New receipt');
  await expect(page.getByLabel("Customer's name or phone")).toBeFocused();
  await page.keyboard.type('085 555 0188');
  await page.getByRole('button', { name: 'New customer' }).click();
  await expect(page.getByLabel('Name', { exact: true })).toBeFocused();
  await page.keyboard.type('Amira Haddad');
  await toggleService(page, 'Dyeing');
  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Receipt 1' })).toBeVisible();
  expect(await getTapCount()).toBe(4);
});

test('typing a deposit scrolls the payment method into view', async ({ page, server, openApp }) => {
  const owner = await createOwnerWithPrices(server);
  const { customer } = await createReceipt(owner);
  await page.setViewportSize({ width: 390, height: 700 });
  await openApp(owner, `/receipts/new?customerId=${customer.id}&customerName=Elif`);
  await toggleService(page, 'Half-sole');
  await page.getByLabel('Paid now').focus();
  await page.getByLabel('Paid now').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  const cardOption = page.getByRole('radio', { name: 'Card' });
  await expect(cardOption).not.toBeInViewport();

  await page.keyboard.type('30');

  await expect(cardOption).toBeInViewport({ ratio: 0.99 });
});

test('restores the form with its photo after a restart', async ({ page, server, openApp }) => {
  const owner = await createOwnerWithPrices(server);
  await openApp(owner, '/receipts/new');
  await typeNewCustomer(page, 'Amira Haddad');
  await pickPhotos(page, 1);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img').first().waitFor();
  await toggleService(page, 'Dyeing');
  await pressButton(page, 'Add note');
  await page.getByLabel('Notes').fill('Scuffed toe');

  await openApp(owner);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save');

  await expect
    .poll(() => listReceipts(owner))
    .toMatchObject([
      {
        customer: { name: 'Amira Haddad' },
        notes: 'Scuffed toe',
        items: [{ price: 3_500, photos: [{ isUploaded: true }] }],
      },
    ]);
});

test('saving again after a lost response gives one receipt and one deposit', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const owner = await createOwnerWithPrices(server);
  await openApp(owner, '/receipts/new');
  await typeNewCustomer(page);
  await toggleService(page, 'Half-sole');
  await page.getByLabel('Paid now').fill('30');
  await saveWithLostResponse(page, network);

  await pressButton(page, 'Save');

  await expect(page.getByRole('img', { name: 'Receipt 1' })).toBeVisible();
  expect(await listReceipts(owner)).toMatchObject([{ number: 1, paidAmount: 3_000 }]);
});

test('input added after a lost response updates the saved receipt', async ({
  page,
  server,
  openApp,
  network,
}) => {
  const owner = await createOwnerWithPrices(server);
  await openApp(owner, '/receipts/new');
  await typeNewCustomer(page);
  await toggleService(page, 'Half-sole');
  await saveWithLostResponse(page, network);
  await toggleService(page, 'Heel replacement');
  await pickPhotos(page, 1);
  await page.getByRole('button', { name: 'Photo 1 of 1' }).waitFor();
  await page.getByLabel('Paid now').fill('30');

  await pressButton(page, 'Save');
  await pressButton(page, 'Update receipt 1');

  await expect(page.getByRole('heading', { name: 'Share receipt' })).toBeVisible();
  await expect
    .poll(() => listReceipts(owner))
    .toMatchObject([
      { number: 1, total: 10_000, paidAmount: 3_000, items: [{ photos: [{ isUploaded: true }] }] },
    ]);
});

test.describe('Arabic interface', () => {
  test.use({ language: 'ar' });

  test('a pickup on 15 January is sent as 2027-01-15', async ({
    page,
    server,
    openApp,
    translate,
  }) => {
    const owner = await createOwnerWithPrices(server);
    const { customer } = await createReceipt(owner);
    await page.clock.install({ time: '2027-01-09T10:00:00Z' });
    await openApp(owner, `/receipts/new?customerId=${customer.id}&customerName=Elif`);
    await page.getByRole('checkbox', { name: '35' }).click();
    await pressButton(page, translate('Choose another pickup date'));
    await page.getByRole('dialog').getByText('15', { exact: true }).click();
    const request = page.waitForRequest((candidate) => candidate.method() === 'POST');

    await pressButton(page, translate('Save'));

    expect((await request).postDataJSON()).toMatchObject({ pickupDate: '2027-01-15' });
  });
});
