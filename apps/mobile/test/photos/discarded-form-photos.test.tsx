import { getDraftEndpoint, saveDraftEndpoint } from '@shoe-repair/contract/drafts';
import { createReceiptEndpoint, listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderReceiptForm, SAVED_CUSTOMER_QUERY } from '../receipt-forms/render-receipt-form';
import { buildAccount } from '../support/builders/build-account';
import { buildDraft } from '../support/builders/build-draft';
import { buildPage } from '../support/builders/build-page';
import { buildItem, buildPhoto, buildReceiptSummary } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { pickPhotos } from './pick-photos';

async function renderQuickReceiptWithPhoto() {
  const api = createFakeApi();
  api.respond(listReceiptsEndpoint, buildPage([]));
  const form = await renderReceiptForm({ url: '/', api });
  await screen.findByText(/No receipts yet/);
  await act(() => router.navigate(`/receipts/new?${SAVED_CUSTOMER_QUERY}`));
  await form.toggleCheckbox(/Half-sole/);
  await pickPhotos(form, ['a.jpg']);
  return form;
}

async function discardForm({ pressButton }) {
  await pressButton('Close');
  await pressButton('Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
}

test('deletes the photo of a receipt that was never sent', async () => {
  const form = await renderQuickReceiptWithPhoto();

  await discardForm(form);

  expect(form.dependencies.photoStore.getStoredSourceUris()).toEqual([]);
});

test('uploads the photo of a receipt that was saved without a response', async () => {
  const form = await renderQuickReceiptWithPhoto();
  form.api.reject(createReceiptEndpoint, 'networkUnavailable');
  await form.pressButton('Save');
  const [request] = form.api.getRequests(createReceiptEndpoint);
  const photos = [buildPhoto({ id: request.items[0].photoIds[0], isUploaded: false })];
  const receipt = buildReceiptSummary({ id: request.id, items: [buildItem({ photos })] });
  form.api.respond(listReceiptsEndpoint, buildPage([receipt]));

  await discardForm(form);

  await waitFor(() =>
    expect(form.dependencies.photoStore.uploadRequests).toMatchObject([{ sourceUri: 'a.jpg' }]),
  );
});

test('keeps the photo of a draft whose save got no response', async () => {
  const draft = buildDraft({ step: 'photos' });
  const api = createFakeApi();
  api.respond(getDraftEndpoint, draft);
  api.reject(saveDraftEndpoint, 'networkUnavailable');
  const account = buildAccount({ business: { plan: 'premium' } });
  const form = await renderReceiptForm({ url: `/drafts/${draft.id}`, api, account });
  await pickPhotos(form, ['a.jpg']);

  await discardForm(form);

  expect(form.dependencies.photoStore.getStoredSourceUris()).toEqual(['a.jpg']);
});
