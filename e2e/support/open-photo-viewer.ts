import { createOwner } from '../../apps/server/test/support/users.ts';
import { createSampleReceipt } from './create-sample-receipt.ts';

/** Opens the first of a receipt's two photos, and waits until it has loaded or failed. */
export async function openPhotoViewer({ page, server, openApp, translate }) {
  const owner = await createOwner(server);
  const receipt = await createSampleReceipt(owner);
  await openApp(owner, `/receipts/${receipt.id}`);
  const name = translate('Photo {photoNumber} of {photoCount}', {
    values: { photoNumber: 1, photoCount: 2 },
  });
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('heading', { name }).waitFor();
  await page.getByLabel(translate('Loading photo')).first().waitFor({ state: 'detached' });
}
