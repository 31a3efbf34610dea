import {
  changeReceiptStatusEndpoint,
  handOverReceiptEndpoint,
  listOtherReadyReceiptsEndpoint,
} from '@shoe-repair/contract/receipts';
import { screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../support/builders/build-page';
import { buildItem, buildReceipt, buildReceiptSummary } from '../support/builders/build-receipt';
import { renderReceipt } from '../support/render-receipt';
import { renderReceiptList } from '../support/render-receipt-list';

function buildPartialReceipt(statuses, overrides = {}) {
  const items = statuses.map((status) => buildItem({ status, price: 3_000 }));
  return buildReceipt({ items, total: 9_000, paidAmount: 9_000, ...overrides });
}

async function renderItems(statuses, overrides) {
  const receipt = buildPartialReceipt(statuses, overrides);
  const app = await renderReceipt(receipt);
  const pressButton = async (name) =>
    app.user.press((await screen.findAllByRole('button', { name })).at(-1));
  return { ...app, receipt, pressButton };
}

test.each([
  [['ready', 'open', 'open'], 'B4', '1 of 3 ready · B4'],
  [['handedOver', 'handedOver', 'open'], null, '2 of 3 handed over'],
])(
  'the row of items %j with rack location %s shows "%s"',
  async (statuses, rackLocation, expected) => {
    await renderReceiptList([buildPartialReceipt(statuses, { rackLocation })]);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test.each([
  ['Reopen: item 1', 0, 'open'],
  ['Mark ready: item 2', 1, 'ready'],
])('"%s" changes only that item', async (name, itemIndex, status) => {
  const { api, receipt, pressButton } = await renderItems(['ready', 'open', 'open']);

  await pressButton(name);

  expect(api.getRequests(changeReceiptStatusEndpoint)).toMatchObject([
    { status, itemIds: [receipt.items[itemIndex].id] },
  ]);
});

test('marking the last open item ready opens the message preview', async () => {
  const { api, receipt, pressButton } = await renderItems(['ready', 'ready', 'open']);
  api.respond(changeReceiptStatusEndpoint, { ...receipt, status: 'ready' });

  await pressButton('Mark ready: item 3');

  await waitFor(() => expect(screen).toHavePathname('/share'));
});

test('an item cannot be marked ready offline', async () => {
  const { setOnline } = await renderItems(['open', 'open', 'open']);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Mark ready: item 1' })).toBeDisabled();
});

test('a handed-over item has no actions', async () => {
  await renderItems(['handedOver', 'open', 'open']);

  expect(screen.queryByRole('button', { name: /: item 1$/ })).toBeNull();
});

test('the menu explains why a partly handed-over receipt cannot be cancelled', async () => {
  const { pressButton } = await renderItems(['handedOver', 'open', 'open']);

  await pressButton('More actions');

  expect(await screen.findByText(/so this receipt cannot be cancelled/)).toBeOnTheScreen();
});

test.each([
  ['Hand over', 1],
  ['Hand over: item 3', 2],
])('"%s" preselects the item at index %i', async (name, itemIndex) => {
  const { api, receipt, pressButton } = await renderItems(['open', 'ready', 'open']);
  await pressButton(name);
  await screen.findByText('Nothing is left to pay.');

  await pressButton('Hand over');

  expect(api.getRequests(handOverReceiptEndpoint)).toMatchObject([
    { itemIds: [receipt.items[itemIndex].id] },
  ]);
});

test('selecting every remaining item hands over the whole receipt', async () => {
  const { api, user, pressButton } = await renderItems(['handedOver', 'ready', 'open']);
  await pressButton('Hand over');

  await user.press(await screen.findByRole('checkbox', { name: /Item 3/ }));
  await pressButton('Hand over');

  expect(api.getRequests(handOverReceiptEndpoint)[0].itemIds).toBeUndefined();
});

test('an empty selection disables the handover and says why', async () => {
  const { user, pressButton } = await renderItems(['ready', 'open', 'open'], { paidAmount: 0 });
  await pressButton('Hand over');

  await user.press(await screen.findByRole('checkbox', { name: /Item 1/ }));

  expect(screen.getByText('Choose at least one item to hand over.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take $90.00 and hand over' })).toBeDisabled();
});

test("the handover sheet names the customer's other ready receipts", async () => {
  const { api, pressButton } = await renderItems(['ready', 'open', 'open']);
  api.respond(
    listOtherReadyReceiptsEndpoint,
    buildPage([
      buildReceiptSummary({ number: 1044, rackLocation: 'B4' }),
      buildReceiptSummary({ number: 1043 }),
    ]),
  );

  await pressButton('Hand over');

  expect(
    await screen.findByText('Also ready for this customer: receipts 1044 (B4), 1043'),
  ).toBeOnTheScreen();
});
