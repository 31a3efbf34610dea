import { randomUUID } from 'node:crypto';
import { discardDraftEndpoint } from '@shoe-repair/contract/drafts';
import { expect, test } from 'vitest';
import { runTenantTransaction } from '../../src/database/run-tenant-transaction.ts';
import {
  buildDraftInput,
  createDraft,
  finishDraft,
  listDrafts,
  saveDraft,
} from '../support/drafts.ts';
import { uploadPhoto } from '../support/photos.ts';
import { buildItemInput, createReceipt, listReceiptNumbers } from '../support/receipts.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();
const createPremiumOwner = () => createOwner(server, { plan: 'premium' });
const discardDraft = (member, { id }) => member.callEndpoint(discardDraftEndpoint, { id });

test('finishing creates the receipt with its customer, payment and uploaded photo', async () => {
  const owner = await createPremiumOwner();
  const employee = await createEmployee(owner);
  const photoId = randomUUID();
  const input = await createDraft(owner, { total: 10_000, paidAmount: 3_000, photoIds: [photoId] });
  await uploadPhoto(owner, { receiptId: input.id, photoId });

  const receipt = await finishDraft(employee, input);

  expect(receipt).toMatchObject({
    id: input.id,
    status: 'open',
    createdBy: employee.member.id,
    customer: { name: 'Elif Demir', phone: '+353855550147' },
    balance: 7_000,
    items: [{ photos: [{ id: photoId, isUploaded: true }] }],
  });
  expect(await listDrafts(owner)).toEqual([]);
});

test('assigns the number when the draft is finished', async () => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner);
  await createReceipt(owner);

  expect(await finishDraft(owner, input)).toMatchObject({ number: 2 });
});

test('finishes a draft that was never saved', async () => {
  const owner = await createPremiumOwner();

  expect(await finishDraft(owner, buildDraftInput(owner))).toMatchObject({ number: 1 });
});

test('concurrent repeats of finishing create one receipt and one payment', async () => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner, { paidAmount: 3_000 });

  const receipts = await Promise.all([finishDraft(owner, input), finishDraft(owner, input)]);

  expect(receipts).toMatchObject([
    { number: 1, paidAmount: 3_000 },
    { number: 1, paidAmount: 3_000 },
  ]);
});

test.each([
  ['an invalid phone', 'invalidPhone', { customer: { name: 'Elif Demir', phone: '085 555' } }],
  ['a pickup before the order', 'invalidInput', { pickupDate: '2020-01-01' }],
  ['an empty item', 'invalidInput', { items: [{ id: randomUUID(), services: [] }] }],
  ['a payment above the total', 'overpayment', { total: 10_000, paidAmount: 10_001 }],
])('finishing with %s fails and keeps the draft', async (_cause, code, overrides) => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner, overrides);

  await expect(finishDraft(owner, input)).rejects.toMatchObject({ code });
  expect(await listDrafts(owner)).toHaveLength(1);
});

test("rejects finishing without another device's save", async () => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner);
  await saveDraft(owner, { ...input, items: [...input.items, buildItemInput(owner)] });

  await expect(finishDraft(owner, input)).rejects.toMatchObject({ code: 'versionConflict' });
});

test.each([
  ['saved', 'invalidStatus', saveDraft],
  ['discarded', 'invalidStatus', discardDraft],
  ['finished with other content', 'idConflict', finishDraft],
])('a finished draft cannot be %s', async (_action, code, sendRequest) => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner);
  await finishDraft(owner, input);

  await expect(sendRequest(owner, { ...input, notes: 'Late' })).rejects.toMatchObject({ code });
});

test("a Quick receipt cannot take a draft's id", async () => {
  const owner = await createPremiumOwner();
  const { id } = await createDraft(owner);

  await expect(createReceipt(owner, { id })).rejects.toMatchObject({ code: 'idConflict' });
});

test("any member can discard another member's draft", async () => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner, { photoIds: [randomUUID()] });

  await discardDraft(await createEmployee(owner), input);

  expect(await listDrafts(owner)).toEqual([]);
});

test.each([
  ['saved', saveDraft],
  ['finished', finishDraft],
])('a discarded draft cannot be %s', async (_action, sendRequest) => {
  const owner = await createPremiumOwner();
  const input = await createDraft(owner);
  await discardDraft(owner, input);

  await expect(sendRequest(owner, input)).rejects.toMatchObject({ code: 'notFound' });
});

test('the tenant role cannot delete a numbered receipt', async () => {
  const owner = await createPremiumOwner();
  await createReceipt(owner);

  await runTenantTransaction(server.database, owner.business.id, (transaction) =>
    transaction.deleteFrom('receipts').execute(),
  );

  expect(await listReceiptNumbers(owner)).toEqual([1]);
});
