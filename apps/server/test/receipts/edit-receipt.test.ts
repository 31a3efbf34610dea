import { randomUUID } from 'node:crypto';
import { updateServiceEndpoint } from '@shoe-repair/contract/catalog';
import { expect, test } from 'vitest';
import {
  buildItemInput,
  buildPaymentInput,
  cancelReceipt,
  createReceipt,
  editReceipt,
  getReceipt,
  handOverReceipt,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner, setPremiumUntil } from '../support/users.ts';

const server = await setUpTestServer();

test('the event names the edited fields', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);

  const { events } = await editReceipt(owner, receipt, {
    pickupDate: '2027-01-20',
    notes: 'Black thread',
  });

  expect(events[0].change).toMatchObject({ type: 'edited', fields: ['pickupDate', 'notes'] });
});

test('a cut from 100 paid to a total of 80 records a refund of 20', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { total: 10_000, paidAmount: 10_000 });

  const editedReceipt = await editReceipt(owner, receipt, {
    total: 8_000,
    refund: buildPaymentInput(2_000),
  });

  expect(editedReceipt).toMatchObject({
    total: 8_000,
    balance: 0,
    payments: [{ amount: 10_000 }, { kind: 'refund', amount: 2_000 }],
  });
});

test('a cut below the paid amount is rejected without its refund', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { total: 10_000, paidAmount: 10_000 });

  const request = editReceipt(owner, receipt, { total: 8_000 });

  await expect(request).rejects.toMatchObject({
    code: 'refundMismatch',
    details: { refundDue: 2_000 },
  });
});

test('a repeated edit succeeds despite its old version and refunds once', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { total: 10_000, paidAmount: 10_000 });
  const edit = { eventId: randomUUID(), total: 8_000, refund: buildPaymentInput(2_000) };
  const editedReceipt = await editReceipt(owner, receipt, edit);

  expect(await editReceipt(owner, receipt, edit)).toEqual(editedReceipt);
});

test('an edit from before a cancellation conflicts and leaves the receipt cancelled', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner);
  await cancelReceipt(owner, receipt);

  const request = editReceipt(owner, receipt, { notes: 'Black thread' });

  await expect(request).rejects.toMatchObject({ code: 'versionConflict' });
  expect(await getReceipt(owner, receipt.id)).toMatchObject({ status: 'cancelled', notes: null });
});

test('the price cannot rise after handover', async () => {
  const owner = await createOwner(server);
  const { id } = await createReceipt(owner, { total: 10_000, paidAmount: 10_000 });
  const receipt = await handOverReceipt(owner, id);

  await expect(editReceipt(owner, receipt, { total: 10_001 })).rejects.toMatchObject({
    code: 'priceIncreaseAfterHandover',
  });
});

test('the price can be lowered after handover', async () => {
  const owner = await createOwner(server);
  const { id } = await createReceipt(owner, { total: 10_000 });
  const receipt = await handOverReceipt(owner, id, { confirmedBalance: 10_000 });

  expect(await editReceipt(owner, receipt, { total: 9_000 })).toMatchObject({ balance: 9_000 });
});

test('an edited item keeps the name and price of a service that has since changed', async () => {
  const owner = await createOwner(server);
  const receipt = await createReceipt(owner, { total: 2_500 });
  await owner.callEndpoint(updateServiceEndpoint, {
    serviceId: owner.services[0].id,
    name: 'Deep clean',
    listPrice: 9_900,
    archived: true,
  });

  const { items } = await editReceipt(owner, receipt, { notes: 'Suede' });

  expect(items[0].services).toMatchObject([{ name: 'Steam cleaning', price: 2_500 }]);
});

test('an edit removes, keeps and appends photos in the given order', async () => {
  const owner = await createOwner(server);
  const [removedId, keptId, addedId] = [randomUUID(), randomUUID(), randomUUID()];
  const item = buildItemInput(owner, { photoIds: [removedId, keptId] });
  const receipt = await createReceipt(owner, { items: [item] });

  const { items } = await editReceipt(owner, receipt, {
    items: [{ ...item, photoIds: [keptId, addedId] }],
  });

  expect(items[0].photos.map((photo) => photo.id)).toEqual([keptId, addedId]);
});

test('a multi-item receipt stays editable after Premium expires', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createReceipt(owner, {
    items: [buildItemInput(owner), buildItemInput(owner)],
  });
  await setPremiumUntil(owner, '2027-01-01T00:00:00Z');

  const { items } = await editReceipt(owner, receipt, { notes: 'Black thread' });

  expect(items).toHaveLength(2);
});

test('adding an item needs Premium', async () => {
  const owner = await createOwner(server, { plan: 'free' });
  const item = buildItemInput(owner);
  const receipt = await createReceipt(owner, { items: [item] });

  const request = editReceipt(owner, receipt, { items: [item, buildItemInput(owner)] });

  await expect(request).rejects.toMatchObject({ code: 'premiumRequired' });
});
