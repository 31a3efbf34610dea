import { randomUUID } from 'node:crypto';
import { listCustomerSuggestionsEndpoint } from '@shoe-repair/contract/customers';
import { getDraftEndpoint, listDraftsEndpoint } from '@shoe-repair/contract/drafts';
import { expect, test } from 'vitest';
import { buildDraftInput, createDraft, listDrafts, saveDraft } from '../support/drafts.ts';
import { uploadPhoto } from '../support/photos.ts';
import {
  buildItemInput,
  createReceipt,
  getReceipt,
  listReceiptNumbers,
} from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();
const createPremiumOwner = () => createOwner(server, { plan: 'premium' });

test('another member reads the draft at its item and step', async () => {
  const owner = await createPremiumOwner();
  const employee = await createEmployee(owner);
  const { id } = await createDraft(owner, {
    notes: 'Scuffed toe',
    items: [buildItemInput(owner), buildItemInput(owner, { servicePrice: 2_500 })],
    position: { step: 'price', itemIndex: 1 },
  });

  const draft = await employee.callEndpoint(getDraftEndpoint, { id });

  expect(draft).toMatchObject({
    customer: { name: 'Elif Demir', phone: '+353855550147' },
    notes: 'Scuffed toe',
    total: 12_500,
    position: { step: 'price', itemIndex: 1 },
  });
});

test('accepts an incomplete draft', async () => {
  const owner = await createPremiumOwner();
  const items = [buildItemInput(owner, { services: [] })];
  const input = buildDraftInput(owner, { customer: null, pickupDate: '2020-01-01', items });

  expect(await saveDraft(owner, input)).toMatchObject({ version: 1, customer: null, total: 0 });
});

test('rejects a position outside the items', async () => {
  const owner = await createPremiumOwner();

  const request = createDraft(owner, { position: { step: 'price', itemIndex: 1 } });

  await expect(request).rejects.toMatchObject({ code: 'invalidInput' });
});

test('does not create a typed customer', async () => {
  const owner = await createPremiumOwner();
  await createDraft(owner, { customer: { name: 'Amira Haddad', phone: null } });

  const { data } = await owner.callEndpoint(listCustomerSuggestionsEndpoint, { query: 'amira' });

  expect(data).toEqual([]);
});

test('refers to a saved customer by id', async () => {
  const owner = await createPremiumOwner();
  const { customer } = await createReceipt(owner);

  const draft = await saveDraft(owner, buildDraftInput(owner, { customer: { id: customer.id } }));

  expect(draft.customer).toEqual({ id: customer.id, name: 'Elif Demir', phone: '+353855550147' });
});

test('a draft is not a receipt', async () => {
  const owner = await createPremiumOwner();

  const { id } = await createDraft(owner);

  expect(await listReceiptNumbers(owner)).toEqual([]);
  await expect(getReceipt(owner, id)).rejects.toMatchObject({ code: 'notFound' });
});

test('keeps an uploaded photo through later saves', async () => {
  const owner = await createPremiumOwner();
  const photoId = randomUUID();
  const input = await createDraft(owner, { photoIds: [photoId] });
  await uploadPhoto(owner, { receiptId: input.id, photoId });

  const draft = await saveDraft(owner, { ...input, notes: 'Suede' });

  expect(draft.items[0].photos).toMatchObject([{ id: photoId, isUploaded: true }]);
});

test('concurrent repeats of a save have one effect', async () => {
  const owner = await createPremiumOwner();
  const input = buildDraftInput(owner);

  const drafts = await Promise.all([saveDraft(owner, input), saveDraft(owner, input)]);

  expect(drafts.map((draft) => draft.version)).toEqual([1, 1]);
});

test("rejects a save that has not seen another device's save", async () => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner);
  await saveDraft(owner, { ...input, notes: 'First device' });

  const request = saveDraft(owner, { ...input, notes: 'Second device' });

  await expect(request).rejects.toMatchObject({ code: 'versionConflict' });
  expect(await listDrafts(owner)).toMatchObject([{ notes: 'First device' }]);
});

test('pages through drafts, most recently saved first', async () => {
  const owner = await createPremiumOwner();
  const firstInput = await createDraft(owner, { notes: 'A' });
  server.clock.setTime('2027-01-09T10:01:00Z');
  await createDraft(owner, { notes: 'B' });
  server.clock.setTime('2027-01-09T10:02:00Z');
  await saveDraft(owner, firstInput);

  const firstPage = await owner.callEndpoint(listDraftsEndpoint, { limit: 1 });
  const secondPage = await owner.callEndpoint(listDraftsEndpoint, { cursor: firstPage.nextCursor });

  expect(firstPage.data).toMatchObject([{ notes: 'A' }]);
  expect(secondPage).toMatchObject({ data: [{ notes: 'B' }], nextCursor: null });
});
