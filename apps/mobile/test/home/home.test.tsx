import { getAccountEndpoint } from '@shoe-repair/contract/account';
import {
  changeReceiptStatusEndpoint,
  getReceiptCountsEndpoint,
  getReceiptEndpoint,
  listReceiptsEndpoint,
} from '@shoe-repair/contract/receipts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildPage } from '../support/builders/build-page';
import {
  buildCustomerContact,
  buildReceipt,
  buildReceiptSummary,
} from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { renderReceiptList } from '../support/render-receipt-list';

const PREMIUM_ACCOUNT = buildAccount({ business: { plan: 'premium' } });
const JONAS_RECEIPT = buildReceiptSummary({
  customer: buildCustomerContact({ name: 'Jonas Weber' }),
});

async function renderPremiumHome(dueCounts, renderOptions = {}) {
  const api = createFakeApi();
  const due = { dueToday: 0, overdueOpen: 0, overdueReady: 0, ...dueCounts };
  api.respond(getReceiptCountsEndpoint, { open: 12, ready: 9, due });
  return renderReceiptList([buildReceiptSummary()], {
    api,
    account: PREMIUM_ACCOUNT,
    ...renderOptions,
  });
}

describe('states', () => {
  test('shows a skeleton while the receipts load', async () => {
    await renderApp();

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('shows the empty state without a search field', async () => {
    const api = createFakeApi();
    api.respond(listReceiptsEndpoint, buildPage([]));

    await renderApp({ api });

    expect(await screen.findByText('No receipts yet — create your first')).toBeOnTheScreen();
    expect(screen.queryByRole('searchbox')).toBeNull();
  });

  test('loads the receipts on Retry after an error', async () => {
    const api = createFakeApi();
    api.reject(listReceiptsEndpoint, 'internalError');
    const { user } = await renderApp({ api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    api.respond(listReceiptsEndpoint, buildPage([JONAS_RECEIPT]));
    await user.press(retryButton);

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  test('after a restart, shows rows when only the list request has been answered', async () => {
    const { dependencies } = await renderReceiptList([buildReceiptSummary()]);
    await screen.unmount();
    const api = createFakeApi();
    api.defer(getAccountEndpoint);
    api.respond(listReceiptsEndpoint, buildPage([JONAS_RECEIPT]));

    await renderApp({ api, dependencies: { keyValueStorage: dependencies.keyValueStorage } });

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
    expect(api.getRequests(listReceiptsEndpoint)).toEqual([
      { filter: 'all', query: '', limit: 20 },
    ]);
  });

  test('reloads on pull to refresh', async () => {
    const { api } = await renderReceiptList([buildReceiptSummary()]);
    api.respond(listReceiptsEndpoint, buildPage([JONAS_RECEIPT]));

    await act(() => RefreshControl.latestRef.props.onRefresh());

    expect(await screen.findByText('Jonas Weber')).toBeOnTheScreen();
  });

  test('ends the latest receipts with a link to all of them instead of paging', async () => {
    const { api } = await renderReceiptList([buildReceiptSummary()], { nextCursor: 'page-2' });

    expect(screen.getByRole('button', { name: 'See all receipts' })).toBeOnTheScreen();
    expect(api.getRequests(listReceiptsEndpoint)).toHaveLength(1);
  });
});

describe('rows', () => {
  test.each([
    [{ pickupDate: '2027-01-07' }, '2 days late'],
    [{ pickupDate: '2027-01-09' }, 'Due today'],
    [{ pickupDate: '2027-01-15' }, 'Due Fri'],
    [{ pickupDate: '2027-01-16' }, 'Due Jan 16'],
    [{ status: 'ready' }, 'Ready'],
    [{ status: 'cancelled' }, 'Cancelled'],
    [{ total: 10_000, paidAmount: 3_000 }, '$70.00 owed'],
    [{ total: 10_000, paidAmount: 10_000 }, 'Paid'],
    [{ total: 0 }, 'No charge'],
  ])('a receipt with %j shows "%s"', async (overrides, expectedText) => {
    await renderReceiptList([buildReceiptSummary(overrides)]);

    const row = screen.getByRole('button', { name: /Maria Lopez/ });
    expect(row).toHaveTextContent(expectedText, { exact: false });
  });

  test('Mark ready opens the preview of the ready message', async () => {
    const receipt = buildReceipt();
    const { api, user } = await renderReceiptList([receipt]);
    api.respond(changeReceiptStatusEndpoint, { ...receipt, status: 'ready', version: 2 });

    await user.press(screen.getByRole('button', { name: 'Mark ready: receipt 1042' }));

    await waitFor(() => expect(screen).toHavePathname('/share'));
    expect(screen).toHaveSearchParams({ receiptIds: receipt.id, kind: 'ready' });
  });

  test('Mark ready is disabled offline', async () => {
    const { setOnline } = await renderReceiptList([buildReceiptSummary()]);

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Mark ready: receipt 1042' })).toBeDisabled();
  });

  test("opening a row shows the row's data before the receipt has loaded", async () => {
    const { user } = await renderReceiptList([buildReceiptSummary({ paidAmount: 3_000 })]);

    await user.press(screen.getByRole('button', { name: /Maria Lopez/ }));

    expect(await screen.findByText('Pickup Tuesday, January 12')).toBeOnTheScreen();
    expect(screen.getByText('$70.00')).toBeOnTheScreen();
  });

  test("the row's data stays when the receipt fails to load", async () => {
    const { api, user } = await renderReceiptList([buildReceiptSummary({ paidAmount: 3_000 })]);
    api.reject(getReceiptEndpoint, 'networkUnavailable');

    await user.press(screen.getByRole('button', { name: /Maria Lopez/ }));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByText('$70.00')).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('sends one request after typing stops', async () => {
    const { api, user } = await renderReceiptList([buildReceiptSummary()]);
    api.respond(listReceiptsEndpoint, buildPage([JONAS_RECEIPT]));

    await user.type(screen.getByRole('searchbox'), 'jonas ');

    await screen.findByText('Jonas Weber');
    expect(api.getRequests(listReceiptsEndpoint).map(({ query }) => query)).toEqual(['', 'jonas']);
  });

  test('keeps the previous rows while it loads', async () => {
    const { api, user } = await renderReceiptList([buildReceiptSummary()]);
    api.defer(listReceiptsEndpoint);

    await user.type(screen.getByRole('searchbox'), 'jonas');

    await waitFor(() => expect(api.getRequests(listReceiptsEndpoint)).toHaveLength(2));
    expect(screen.getByText('Maria Lopez')).toBeOnTheScreen();
  });

  test('names the query that matched nothing', async () => {
    const { api, user } = await renderReceiptList([buildReceiptSummary()]);
    api.respond(listReceiptsEndpoint, buildPage([]));

    await user.type(screen.getByRole('searchbox'), 'jonas');

    expect(await screen.findByText('No receipts match “jonas”')).toBeOnTheScreen();
  });

  test('offline, does not show the previous rows as results', async () => {
    const { user, setOnline } = await renderReceiptList([buildReceiptSummary()]);
    await setOnline(false);

    await user.type(screen.getByRole('searchbox'), 'jonas');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.queryByText('Maria Lopez')).toBeNull();
  });
});

describe('due lists', () => {
  test.each(['Due today', 'Overdue'])('on Free, %s opens the paywall', async (label) => {
    const { user } = await renderReceiptList([buildReceiptSummary()]);

    await user.press(screen.getByRole('radio', { name: `${label}, needs Premium` }));

    expect(screen).toHavePathname('/paywall');
  });

  test('each chip shows its count', async () => {
    await renderPremiumHome({ dueToday: 6, overdueOpen: 2, overdueReady: 3 });

    expect(await screen.findByRole('radio', { name: 'Due today 6' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Overdue 5' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ready 9' })).toBeOnTheScreen();
  });

  test.each([
    [{ overdueOpen: 2, overdueReady: 3 }, 'Not finished 2', 'overdueOpen'],
    [{ overdueOpen: 0, overdueReady: 5 }, 'Waiting for pickup 5', 'overdueReady'],
  ])('with %j, Overdue opens on "%s"', async (dueCounts, expectedTab, expectedFilter) => {
    const { api, user } = await renderPremiumHome(dueCounts);

    await user.press(await screen.findByRole('radio', { name: 'Overdue 5' }));

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
    expect(api.getRequests(listReceiptsEndpoint).at(-1).filter).toBe(expectedFilter);
  });

  test("Due today reloads at midnight in the business's time zone", async () => {
    const getCurrentTime = jest.fn(() => new Date('2027-01-09T23:59:50-05:00'));
    const { api, user } = await renderPremiumHome({}, { dependencies: { getCurrentTime } });
    await user.press(screen.getByRole('radio', { name: /Due today/ }));
    await screen.findByText('Maria Lopez');
    api.respond(listReceiptsEndpoint, buildPage([JONAS_RECEIPT]));

    getCurrentTime.mockReturnValue(new Date('2027-01-10T00:00:05-05:00'));

    expect(
      await screen.findByText('Jonas Weber', {}, { timeout: 20_000, interval: 5_000 }),
    ).toBeOnTheScreen();
  });
});
