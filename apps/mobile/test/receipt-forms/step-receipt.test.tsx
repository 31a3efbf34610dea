import { ApiError } from '@shoe-repair/contract/api-error';
import {
  discardDraftEndpoint,
  finishDraftEndpoint,
  getDraftEndpoint,
  listDraftsEndpoint,
  saveDraftEndpoint,
} from '@shoe-repair/contract/drafts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildDraft } from '../support/builders/build-draft';
import { buildPage } from '../support/builders/build-page';
import { buildItem } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { simulateAndroidBack } from '../support/simulate-android-back';
import { renderReceiptForm, SAVED_CUSTOMER_QUERY } from './render-receipt-form';

const account = buildAccount({ business: { plan: 'premium' } });
const TWO_ITEMS = [buildItem({ description: 'Boots' }), buildItem({ description: 'Belt' })];

function renderPremiumApp(url, api = createFakeApi()) {
  api.respond(saveDraftEndpoint, ({ id, version }) => buildDraft({ id, version: version + 1 }));
  return renderReceiptForm({ url, api, account });
}

function resumeDraft(draft) {
  const api = createFakeApi();
  api.respond(getDraftEndpoint, draft);
  return renderPremiumApp(`/drafts/${draft.id}`, api);
}

afterEach(() => jest.restoreAllMocks());

describe('steps', () => {
  test('saves the draft on entering each step', async () => {
    const form = await renderPremiumApp(`/drafts/new?${SAVED_CUSTOMER_QUERY}`);

    await form.pressButton('Next: pickup');
    await form.pressButton('Next: services');
    await form.toggleCheckbox(/Half-sole/);
    await form.pressButton('Next: description');
    await form.pressButton('Next: price');
    await form.pressButton('Next: photos');
    await form.pressButton('Next: review');

    expect(form.api.getRequests(saveDraftEndpoint)).toMatchObject([
      { version: 0, position: { step: 'pickup' } },
      { version: 1, position: { step: 'services' } },
      { version: 2, position: { step: 'description' } },
      { version: 3, position: { step: 'price' } },
      { version: 4, position: { step: 'photos' } },
      { version: 5, position: { step: 'review' } },
    ]);
  });

  test('does not leave the first step without a customer', async () => {
    const { api, pressButton } = await renderPremiumApp('/drafts/new');

    await pressButton('Next: pickup');

    expect(await screen.findByText(/^Find a customer/)).toBeOnTheScreen();
    expect(api.getRequests(saveDraftEndpoint)).toEqual([]);
  });

  test('an item without a service needs a description', async () => {
    const { pressButton } = await resumeDraft(buildDraft({ items: [buildItem({ services: [] })] }));

    await pressButton('Next: description');
    await pressButton('Next: price');

    expect(await screen.findByText(/needs a description/)).toBeOnTheScreen();
  });

  test('resumes at the saved item and step', async () => {
    await resumeDraft(buildDraft({ items: TWO_ITEMS, step: 'description', itemIndex: 1 }));

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Belt');
  });

  test.each([
    [0, 'Remove item 1', 'Belt'],
    [1, 'Remove item 2', 'Boots'],
  ])('removing the item at index %i saves the other', async (itemIndex, label, description) => {
    const draft = buildDraft({ items: TWO_ITEMS, step: 'price', itemIndex });
    const { api, pressButton } = await resumeDraft(draft);

    await pressButton(label);
    await pressButton('Remove item');

    expect(await screen.findByText('Is everything right?')).toBeOnTheScreen();
    expect(api.getRequests(saveDraftEndpoint)).toMatchObject([{ items: [{ description }] }]);
  });

  test("Android's back button returns to the previous step", async () => {
    const { pressButton } = await resumeDraft(buildDraft({ step: 'pickup' }));
    await screen.findByText('When is it ready?');
    const pressAndroidBack = simulateAndroidBack();
    await pressButton('Next: services');

    await pressAndroidBack();

    expect(screen.getByText('When is it ready?')).toBeOnTheScreen();
  });

  test('Save goes back to an incomplete item', async () => {
    const items = [buildItem(), buildItem({ services: [] })];
    const { pressButton } = await resumeDraft(buildDraft({ items, step: 'review' }));

    await pressButton('Save');

    expect(await screen.findByText('Choose at least one service.')).toBeOnTheScreen();
    expect(screen.getByText('Item 2')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('finishing waits for the save in flight and uses its version', async () => {
    const draft = buildDraft({ step: 'photos', version: 4 });
    const { api, fillField, pressButton } = await resumeDraft(draft);
    const resolveSave = api.defer(saveDraftEndpoint);
    await pressButton('Next: review');
    await fillField('Paid now', '30');
    await pressButton('Save');

    await act(() => resolveSave({ ...draft, version: 5 }));

    expect(api.getRequests(finishDraftEndpoint)).toMatchObject([
      { version: 5, payment: { amount: 3_000 } },
    ]);
  });

  test('Close saves the current step', async () => {
    const { api, fillField, pressButton } = await resumeDraft(buildDraft({ step: 'pickup' }));
    await fillField('Notes', 'Suede');

    await pressButton('Close');

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(api.getRequests(saveDraftEndpoint)).toMatchObject([{ notes: 'Suede' }]);
  });

  test('Close asks first if the current step cannot be saved', async () => {
    const { api, fillField, pressButton } = await resumeDraft(buildDraft({ step: 'pickup' }));
    api.reject(saveDraftEndpoint, 'networkUnavailable');
    await fillField('Notes', 'Suede');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Close asks first if a payment was entered, because a draft stores none', async () => {
    const { fillField, pressButton } = await resumeDraft(buildDraft({ step: 'review' }));
    await fillField('Paid now', '30');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('Retry repeats a failed save', async () => {
    const { api, pressButton } = await resumeDraft(buildDraft({ step: 'pickup' }));
    api.reject(saveDraftEndpoint, 'networkUnavailable');
    await pressButton('Next: services');

    await pressButton('Retry');

    const [first] = api.getRequests(saveDraftEndpoint);
    expect(api.getRequests(saveDraftEndpoint)).toEqual([first, first]);
  });

  test("merges another device's item into the form and saves again", async () => {
    const draft = buildDraft({ step: 'pickup', version: 1, items: [TWO_ITEMS[0]] });
    const { api, fillField, pressButton } = await resumeDraft(draft);
    await fillField('Notes', 'Suede');
    api.respond(getDraftEndpoint, { ...draft, version: 2, items: TWO_ITEMS });
    const handleSave = jest.fn().mockRejectedValueOnce(new ApiError('versionConflict', 'stale'));
    api.respond(saveDraftEndpoint, handleSave.mockResolvedValue({ ...draft, version: 3 }));

    await pressButton('Next: services');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
    expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
    expect(api.getRequests(saveDraftEndpoint)[1]).toMatchObject({
      version: 2,
      notes: 'Suede',
      items: [{ description: 'Boots' }, { description: 'Belt' }],
    });
  });

  test('moves to the remaining item when another device removed the current one', async () => {
    const draft = buildDraft({ step: 'description', itemIndex: 1, items: TWO_ITEMS });
    const { api, pressButton } = await resumeDraft(draft);
    await screen.findByText('Item 2');
    api.respond(getDraftEndpoint, { ...draft, version: 2, items: [TWO_ITEMS[0]] });
    const handleSave = jest.fn().mockRejectedValueOnce(new ApiError('versionConflict', 'stale'));
    api.respond(saveDraftEndpoint, handleSave.mockResolvedValue({ ...draft, version: 3 }));

    await pressButton('Next: price');

    expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
    expect(screen.getByText('Item 1')).toBeOnTheScreen();
  });

  test.each([
    ['notFound', /discarded on another device/],
    ['invalidStatus', /already been saved as a receipt/],
  ])('explains a save that fails with %s', async (code, message) => {
    const { api, pressButton } = await resumeDraft(buildDraft({ step: 'pickup' }));
    api.reject(saveDraftEndpoint, code);

    await pressButton('Next: services');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('Drafts', () => {
  test.each([
    ['/', 'Drafts'],
    ['/receipts/new', 'Step receipt'],
  ])('on the Free plan, %s has "%s", which opens the Paywall', async (url, label) => {
    const { pressButton } = await renderReceiptForm({ url });

    await pressButton(label);

    expect(screen).toHavePathname('/paywall');
  });

  test('a double tap opens a listed draft once', async () => {
    const api = createFakeApi();
    api.respond(listDraftsEndpoint, buildPage([buildDraft()]));
    const { pressButton } = await renderPremiumApp('/drafts', api);
    const row = await screen.findByRole('button', { name: /^Amira Haddad/ });

    await act(async () => {
      await fireEvent.press(row);
      await fireEvent.press(row);
    });
    await pressButton('Close');

    expect(screen).toHavePathname('/drafts');
  });

  test('discards a listed draft after a confirmation', async () => {
    const draft = buildDraft();
    const api = createFakeApi();
    api.respond(listDraftsEndpoint, buildPage([draft]));
    api.respond(discardDraftEndpoint, {});
    const { pressButton } = await renderPremiumApp('/drafts', api);
    await pressButton('Discard draft: Amira Haddad');
    api.respond(listDraftsEndpoint, buildPage([]));

    await pressButton('Discard draft');

    expect(await screen.findByText('No drafts')).toBeOnTheScreen();
    expect(api.getRequests(discardDraftEndpoint)).toEqual([{ id: draft.id }]);
  });
});
