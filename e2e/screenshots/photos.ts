import { randomUUID } from 'node:crypto';
import { declarePhotosEndpoint, uploadPhotoEndpoint } from '@shoe-repair/contract/photos';
import { createOwner } from '../../apps/server/test/support/users.ts';
import { createSampleReceipt } from '../support/create-sample-receipt.ts';
import { openPhotoViewer } from '../support/open-photo-viewer.ts';
import { pickPhotos } from '../support/pick-photos.ts';
import type { Scenario, ScenarioContext } from '../support/scenario.ts';

async function openReceipt({ server, openApp }: ScenarioContext) {
  const owner = await createOwner(server);
  const receipt = await createSampleReceipt(owner);
  await openApp(owner, `/receipts/${receipt.id}`);
}

async function openReceiptWithMissingPhoto({ server, openApp }: ScenarioContext) {
  const owner = await createOwner(server);
  const receipt = await createSampleReceipt(owner);
  await owner.callEndpoint(declarePhotosEndpoint, {
    receiptId: receipt.id,
    itemId: receipt.items[0].id,
    eventId: randomUUID(),
    photoIds: [randomUUID()],
  });
  await openApp(owner, `/receipts/${receipt.id}`);
}

export const scenarios: Scenario[] = [
  {
    name: 'photo-source-sheet',
    async run(context) {
      await openReceipt(context);
      await context.page.getByRole('button', { name: 'Add photo' }).click();
      await context.page.getByRole('button', { name: 'Take a photo' }).waitFor();
    },
  },
  {
    name: 'photo-permission-denied',
    async run(context) {
      const { page } = context;
      await openReceipt(context);
      await page.evaluate(() => localStorage.setItem('preview.photoPermission', 'denied'));
      await page.getByRole('button', { name: 'Add photo' }).click();
      await page.getByRole('button', { name: 'Take a photo' }).click();
      await page.getByRole('button', { name: 'Open Settings' }).waitFor();
    },
  },
  {
    name: 'photo-limit',
    async run({ page, server, openApp }) {
      await openApp(await createOwner(server), '/receipts/new');
      await pickPhotos(page, 9);
      await page.getByText('An item can have up to 8 photos.').waitFor();
    },
  },
  {
    name: 'photo-uploading',
    async run(context) {
      await context.network.suspend(uploadPhotoEndpoint);
      await openReceipt(context);
      await pickPhotos(context.page, 6);
      await context.page.getByLabel('Uploading photo').last().waitFor();
    },
  },
  {
    name: 'photo-upload-offline',
    async run(context) {
      await openReceipt(context);
      await context.page.getByRole('button', { name: 'Photo 2 of 2' }).locator('img').waitFor();
      await context.network.setOnline(false);
      await pickPhotos(context.page, 1);
      await context.page.getByRole('button', { name: 'Photo 3 of 3' }).waitFor();
    },
  },
  {
    name: 'photo-not-uploaded',
    async run(context) {
      await context.network.abort(uploadPhotoEndpoint);
      await openReceipt(context);
      await pickPhotos(context.page, 1);
      await context.page.getByText('Photo not uploaded').waitFor();
    },
  },
  {
    name: 'photo-on-another-device',
    async run(context) {
      await openReceiptWithMissingPhoto(context);
      await context.page.getByRole('button', { name: 'Photo 2 of 3' }).locator('img').waitFor();
    },
  },
  { name: 'photo-viewer', isMainScreen: true, run: openPhotoViewer },
  {
    name: 'photo-viewer-error',
    async run(context) {
      await context.page.route(/size=full/, (route) => route.abort());
      await openPhotoViewer(context);
    },
  },
  {
    name: 'photo-viewer-not-uploaded',
    async run(context) {
      await openReceiptWithMissingPhoto(context);
      await context.page.getByRole('button', { name: 'Photo 3 of 3' }).click();
      await context.page.getByRole('dialog').getByText('Not uploaded yet').waitFor();
    },
  },
  {
    name: 'photo-viewer-remove',
    async run(context) {
      await openPhotoViewer(context);
      await context.page.getByRole('button', { name: 'Remove photo' }).click();
      await context.page.getByText('Remove this photo?').waitFor();
    },
  },
];
