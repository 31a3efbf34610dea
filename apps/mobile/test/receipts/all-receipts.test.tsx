import { ApiError } from '@shoe-repair/contract/api-error';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import { act, screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders/build-page';
import { buildCustomerContact, buildReceiptSummary } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { renderReceiptList } from '../support/render-receipt-list';
import { setWindowSize, TABLET_WINDOW } from '../support/window-size';

const MARIA_RECEIPT = buildReceiptSummary({ number: 2 });
const JONAS_RECEIPT = buildReceiptSummary({
  number: 1,
  customer: buildCustomerContact({ name: 'Jonas Weber' }),
});

test('filters by status', async () => {
  const { api, user } = await renderReceiptList([MARIA_RECEIPT], { url: '/receipts' });
  api.respond(listReceiptsEndpoint, buildPage([]));

  await user.press(screen.getByRole('radio', { name: 'Cancelled' }));

  expect(await screen.findByText('No cancelled receipts')).toBeOnTheScreen();
  expect(api.getRequests(listReceiptsEndpoint).at(-1).filter).toBe('cancelled');
});

test('appends the next page at the end of the list', async () => {
  const api = createFakeApi();
  api.respond(listReceiptsEndpoint, ({ cursor }) =>
    cursor === 'page-2' ? buildPage([JONAS_RECEIPT]) : buildPage([MARIA_RECEIPT], 'page-2'),
  );

  await renderApp({ url: '/receipts', api });

  expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  expect(screen.getByText('Maria Lopez')).toBeOnTheScreen();
});

test('keeps the rows and offers Retry when the next page fails', async () => {
  const api = createFakeApi();
  api.respond(listReceiptsEndpoint, ({ cursor }) =>
    cursor === 'page-2'
      ? Promise.reject(new ApiError('internalError', 'page 2 failed'))
      : buildPage([MARIA_RECEIPT], 'page-2'),
  );

  await renderApp({ url: '/receipts', api });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Maria Lopez')).toBeOnTheScreen();
});

test('mounts at most 40 rows of 5,000', async () => {
  const receipts = Array.from({ length: 5_000 }, () => buildReceiptSummary());

  await renderReceiptList(receipts, { url: '/receipts' });

  expect(screen.getAllByText('Maria Lopez').length).toBeLessThanOrEqual(40);
});

describe.each(['/', '/receipts'])('on a tablet at %s', (url) => {
  beforeEach(() => setWindowSize(TABLET_WINDOW));

  test('the first receipt is shown beside the list', async () => {
    await renderReceiptList([MARIA_RECEIPT, JONAS_RECEIPT], { url });

    expect(await screen.findByRole('heading', { name: 'Maria Lopez' })).toBeOnTheScreen();
  });

  test('a row opens beside the list without navigating', async () => {
    const { user } = await renderReceiptList([MARIA_RECEIPT, JONAS_RECEIPT], { url });

    await user.press(screen.getByRole('button', { name: /Jonas Weber/ }));

    expect(screen.getByRole('heading', { name: 'Jonas Weber' })).toBeOnTheScreen();
    expect(screen).toHavePathname(url);
  });

  test('rotation keeps the amount typed in a sheet', async () => {
    const { user } = await renderReceiptList([MARIA_RECEIPT], { url });
    await user.press(await screen.findByRole('button', { name: 'Add payment' }));
    await user.paste(await screen.findByLabelText('Cash given'), '45');

    await act(() => setWindowSize({ width: 820, height: 1180 }));

    expect(screen.getByLabelText('Cash given')).toHaveDisplayValue('45');
  });
});
