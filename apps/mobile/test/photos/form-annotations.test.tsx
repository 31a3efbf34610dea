import { getDraftEndpoint, saveDraftEndpoint } from '@shoe-repair/contract/drafts';
import { annotatePhotoEndpoint } from '@shoe-repair/contract/photos';
import {
  createReceiptEndpoint,
  editReceiptEndpoint,
  getReceiptEndpoint,
} from '@shoe-repair/contract/receipts';
import { act, screen } from '@testing-library/react-native';
import { renderReceiptForm, SAVED_CUSTOMER_QUERY } from '../receipt-forms/render-receipt-form';
import { buildAccount } from '../support/builders/build-account';
import { buildDraft } from '../support/builders/build-draft';
import {
  buildAnnotation,
  buildItem,
  buildPhoto,
  buildReceipt,
} from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { addAnnotation, openAnnotationEditor } from './annotation-editor';
import { pickPhotos } from './pick-photos';

const ADDED_SCUFF = { kind: 'scuff', x: 0.5, y: 0.5 };
const STAIN = buildAnnotation({ kind: 'stain' });

/** Adds `ADDED_SCUFF` to the only photo of the form, and closes the viewer. */
async function annotatePhoto(form) {
  await openAnnotationEditor(form);
  await addAnnotation('middle');
  await form.pressButton('Done');
  await form.user.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
}

async function renderAnnotatedQuickReceipt(options = {}) {
  const form = await renderReceiptForm({
    url: `/receipts/new?${SAVED_CUSTOMER_QUERY}`,
    ...options,
  });
  await form.toggleCheckbox(/Half-sole/);
  await pickPhotos(form, ['a.jpg']);
  await annotatePhoto(form);
  return form;
}

function getLastSentAnnotations(api, endpoint) {
  const [{ photoIds, photoAnnotations }] = api.getRequests(endpoint).at(-1).items;
  return photoAnnotations[photoIds[0]];
}

test('Quick receipt saves the annotations of a photo that is not uploaded yet', async () => {
  const { api, pressButton } = await renderAnnotatedQuickReceipt();

  await pressButton('Save');

  expect(getLastSentAnnotations(api, createReceiptEndpoint)).toMatchObject([ADDED_SCUFF]);
});

test('Quick receipt restores annotations after a restart', async () => {
  const { keyValueStorage, photoStore } = (await renderAnnotatedQuickReceipt()).dependencies;
  await act(() => jest.runOnlyPendingTimersAsync());
  await screen.unmount();

  await renderReceiptForm({ url: '/receipts/new', dependencies: { keyValueStorage, photoStore } });

  expect(await screen.findByRole('button', { name: /1 damage mark$/ })).toBeOnTheScreen();
});

test('after an id conflict, a member without editReceipts still adds the annotations', async () => {
  const account = buildAccount({ member: { role: 'employee', permissions: [] } });
  const { api, pressButton } = await renderAnnotatedQuickReceipt({ account });
  api.reject(createReceiptEndpoint, 'idConflict');
  api.respond(getReceiptEndpoint, ({ receiptId }) => {
    const [{ id, photoIds }] = api.getRequests(createReceiptEndpoint)[0].items;
    const items = [buildItem({ id, photos: [buildPhoto({ id: photoIds[0] })] })];
    return buildReceipt({ id: receiptId, number: 42, items });
  });
  await pressButton('Save');

  await pressButton('Update receipt 42');

  expect(api.getRequests(annotatePhotoEndpoint)).toMatchObject([{ annotations: [ADDED_SCUFF] }]);
});

test('the step receipt saves a new annotation to its draft at once', async () => {
  const items = [buildItem({ photos: [buildPhoto({ annotations: [STAIN] })] })];
  const draft = buildDraft({ items, position: { step: 'photos', itemIndex: 0 } });
  const api = createFakeApi();
  api.respond(getDraftEndpoint, draft);
  const account = buildAccount({ business: { plan: 'premium' } });

  await annotatePhoto(await renderReceiptForm({ url: `/drafts/${draft.id}`, api, account }));

  expect(getLastSentAnnotations(api, saveDraftEndpoint)).toMatchObject([STAIN, ADDED_SCUFF]);
});

test("after a conflict, the edit form also has the other device's annotations", async () => {
  const photo = buildPhoto();
  const item = buildItem({ photos: [photo] });
  const receipt = buildReceipt({ items: [item] });
  const api = createFakeApi();
  api.respond(getReceiptEndpoint, receipt);
  const form = await renderReceiptForm({ url: `/receipts/${receipt.id}/edit`, api });
  await annotatePhoto(form);
  const items = [{ ...item, photos: [{ ...photo, annotations: [STAIN] }] }];
  api.respond(getReceiptEndpoint, { ...receipt, version: 2, items });
  api.reject(editReceiptEndpoint, 'versionConflict');
  await form.pressButton('Save changes');
  await screen.findByText(/This receipt changed in the meantime/);

  await form.pressButton('Save changes');

  expect(getLastSentAnnotations(api, editReceiptEndpoint)).toMatchObject([STAIN, ADDED_SCUFF]);
});
