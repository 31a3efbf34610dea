import { uploadPhotoEndpoint } from '@shoe-repair/contract/photos';
import { previewReceiptImageEndpoint } from '@shoe-repair/contract/receipt-images';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';
import { createEmployee, createOwner } from '../../apps/server/test/support/users.ts';
import { createDemoOwner } from '../support/create-demo-owner.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import type { Scenario } from '../support/scenario.ts';

const DEMO_OPTIONS = { historyDayCount: 1 };

function createSheetScenario(name: string, buttonName: RegExp): Scenario {
  return {
    name,
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/business');
      await page.getByRole('button', { name: buttonName }).click();
      await page.getByRole('dialog').waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'business',
    isMainScreen: true,
    async run({ page, server, openApp }) {
      const owner = await createDemoOwner(server, DEMO_OPTIONS);
      await openApp(owner, '/business');
      await page.getByText(owner.email).waitFor();
    },
  },
  {
    name: 'business-employee',
    async run({ page, server, openApp }) {
      const owner = await createDemoOwner(server, DEMO_OPTIONS);
      await openApp(await createEmployee(owner, { permissions: ['editReceipts'] }), '/business');
      await page.getByText('What you can do').waitFor();
    },
  },
  {
    name: 'business-offline',
    async run({ page, server, openApp, network }) {
      await openApp(await createOwner(server), '/business');
      await network.setOnline(false);
      await page.getByText('You are offline.').waitFor();
    },
  },
  createSheetScenario('business-turnaround', /^Usual turnaround/),
  createSheetScenario('business-language', /^Business language/),
  createSheetScenario('business-own-name', /^Lena/),
  createSheetScenario('business-sign-out-other-devices', /^Sign out other devices/),
  createSheetScenario('business-sign-out', /^Sign out$/),
  {
    name: 'business-sign-out-pending-photos',
    async run({ page, server, openApp, network }) {
      const owner = await createOwner(server);
      const receipt = await createReceipt(owner);
      await network.suspend(uploadPhotoEndpoint);
      await openApp(owner, `/receipts/${receipt.id}`);
      await pickPhotos(page, 2);
      await page.getByRole('button', { name: 'Photo 2 of 2' }).waitFor();
      await page.getByRole('button', { name: 'Back' }).click();
      await page.getByRole('tab', { name: 'Business' }).click();
      await page.getByRole('button', { name: /^Sign out$/ }).click();
      await page.getByText('2 photos are not uploaded yet.').waitFor();
    },
  },
  {
    name: 'business-details',
    async run({ page, server, openApp }) {
      await openApp(await createDemoOwner(server, DEMO_OPTIONS), '/business/details');
      await page.getByRole('button', { name: 'Time zone' }).waitFor();
    },
  },
  {
    name: 'business-details-invalid',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/business/details');
      await page.getByRole('textbox', { name: 'Phone' }).fill('085 555');
      await page.getByRole('button', { name: 'Save' }).click();
      await page.getByText('This phone number is too short.').waitFor();
    },
  },
  {
    name: 'business-receipt-footer',
    async run({ page, server, openApp }) {
      await openApp(await createDemoOwner(server, DEMO_OPTIONS), '/business/receipt-footer');
      await page.getByRole('img', { name: 'Sample receipt' }).waitFor();
    },
  },
  {
    name: 'business-receipt-footer-error',
    async run({ page, server, openApp, network }) {
      await network.reject(previewReceiptImageEndpoint, 'internalError');
      await openApp(await createOwner(server), '/business/receipt-footer');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
];
