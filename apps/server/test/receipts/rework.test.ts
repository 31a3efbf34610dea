import { expect, test } from 'vitest';
import { cancelReceipt, createReceipt, getReceipt, handOverReceipt } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';

const server = await setUpTestServer();

async function createHandedOverReceipt(owner) {
  const { id } = await createReceipt(owner, { total: 5_000, paidAmount: 5_000 });
  return handOverReceipt(owner, id);
}

async function createCancelledReceipt(owner) {
  return cancelReceipt(owner, await createReceipt(owner));
}

test.each([
  ['handed-over', createHandedOverReceipt],
  ['cancelled', createCancelledReceipt],
])('a rework of a %s receipt is linked in both directions', async (_title, createOriginal) => {
  const owner = await createOwner(server);
  const { id } = await createOriginal(owner);

  const rework = await createReceipt(owner, { originalReceipt: { id }, total: 0 });

  expect(rework.originalReceipt).toEqual({ id, number: 1 });
  expect((await getReceipt(owner, id)).reworkReceipts).toEqual([{ id: rework.id, number: 2 }]);
});

test('rejects an original receipt that is still open', async () => {
  const owner = await createOwner(server);
  const { id } = await createReceipt(owner);

  const request = createReceipt(owner, { originalReceipt: { id } });

  await expect(request).rejects.toMatchObject({ code: 'invalidStatus' });
});

test('rejects another customer', async () => {
  const owner = await createOwner(server);
  const { id } = await createHandedOverReceipt(owner);

  const request = createReceipt(owner, {
    originalReceipt: { id },
    customer: { name: 'Jonas Weber', phone: '+353855550199' },
  });

  await expect(request).rejects.toMatchObject({ code: 'invalidInput' });
});

test("rejects another business's receipt", async () => {
  const { id } = await createHandedOverReceipt(await createOwner(server));

  const request = createReceipt(await createOwner(server), { originalReceipt: { id } });

  await expect(request).rejects.toMatchObject({ code: 'notFound' });
});
