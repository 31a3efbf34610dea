import { randomUUID } from 'node:crypto';
import { DEMO_ARTICLES } from '../../apps/server/dev/demo-data/demo-content.ts';
import { renderPhoto } from '../../apps/server/dev/demo-data/demo-photos.ts';
import { uploadPhoto } from '../../apps/server/test/support/photos.ts';
import { createReceipt } from '../../apps/server/test/support/receipts.ts';

/** One pair with two services and two uploaded photos: a total of 100 and a deposit of 30. */
export async function createSampleReceipt(member, overrides = {}) {
  const photoIds = [randomUUID(), randomUUID()];
  const services = [
    { serviceId: member.services[3].id, price: 6_000 },
    { serviceId: member.services[5].id, price: 4_000 },
  ];
  const items = [{ id: randomUUID(), services, photoIds }];
  const receipt = await createReceipt(member, { items, paidAmount: 3_000, ...overrides });
  for (const [photoIndex, photoId] of photoIds.entries()) {
    const content = await renderPhoto(DEMO_ARTICLES[0], photoIndex);
    await uploadPhoto(member, { receiptId: receipt.id, photoId }, content);
  }
  return receipt;
}
