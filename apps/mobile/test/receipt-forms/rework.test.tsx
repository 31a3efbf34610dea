import { createReceiptEndpoint, getReceiptEndpoint } from '@shoe-repair/contract/receipts';
import { screen } from '@testing-library/react-native';
import { buildItem, buildPhoto, buildReceipt } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { HALF_SOLE, renderReceiptForm } from './render-receipt-form';

const BOOTS = buildItem({
  status: 'handedOver',
  description: 'Brown boots',
  services: [{ serviceId: HALF_SOLE.id, name: 'Half-sole', price: 6_000 }],
  price: 6_000,
  photos: [buildPhoto()],
});
const LINK = { id: '00000000-0000-4000-8000-000000000007', number: 7 };

async function renderOriginal(overrides = {}) {
  const receipt = buildReceipt({ status: 'handedOver', items: [BOOTS], ...overrides });
  const api = createFakeApi();
  api.respond(getReceiptEndpoint, receipt);
  const app = await renderReceiptForm({ url: `/receipts/${receipt.id}`, api });
  await screen.findByText('History');
  return { ...app, receipt };
}

test('saves a linked receipt with the customer and services, but not the photos', async () => {
  const { api, receipt, pressButton } = await renderOriginal();

  await pressButton('Take in again');
  await pressButton('Save');

  expect(api.getRequests(createReceiptEndpoint)).toMatchObject([
    {
      originalReceipt: { id: receipt.id },
      customer: { id: receipt.customer.id },
      items: [
        {
          description: 'Brown boots',
          services: [{ serviceId: HALF_SOLE.id, price: 6_000 }],
          price: null,
          photoIds: [],
        },
      ],
    },
  ]);
});

test('"Free of charge" sets the price to 0', async () => {
  const { api, user, pressButton } = await renderOriginal();
  await pressButton('Take in again');

  await user.press(await screen.findByRole('switch', { name: 'Free of charge' }));
  await pressButton('Save');

  expect(api.getRequests(createReceiptEndpoint)).toMatchObject([{ items: [{ price: 0 }] }]);
});

test('a receipt with several items asks which one came back', async () => {
  const handbag = buildItem({ status: 'handedOver', description: 'Handbag' });
  const { api, pressButton } = await renderOriginal({ items: [handbag, BOOTS] });

  await pressButton('Take in again');
  await pressButton(/^Item 2/);
  await pressButton('Save');

  expect(api.getRequests(createReceiptEndpoint)).toMatchObject([
    { items: [{ description: 'Brown boots' }] },
  ]);
});

test('an open receipt offers no rework', async () => {
  await renderOriginal({ status: 'open', items: [buildItem()] });

  expect(screen.queryByRole('button', { name: 'Take in again' })).toBeNull();
});

test.each([
  ['Rework of receipt 7', { originalReceipt: LINK }],
  ['Taken in again as receipt 7', { reworkReceipts: [LINK] }],
])('"%s" opens the linked receipt', async (name, overrides) => {
  const { pressButton } = await renderOriginal(overrides);

  await pressButton(name);

  expect(screen).toHavePathname(`/receipts/${LINK.id}`);
});

test('offers Retry if the original receipt cannot be loaded', async () => {
  const api = createFakeApi();
  api.reject(getReceiptEndpoint, 'notFound');

  await renderReceiptForm({ url: `/receipts/${LINK.id}/rework`, api });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
