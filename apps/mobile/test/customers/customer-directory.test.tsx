import {
  getCustomerEndpoint,
  listCustomerReceiptsEndpoint,
  listCustomersEndpoint,
} from '@shoe-repair/contract/customer-directory';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../support/builders/build-account';
import { buildCustomer } from '../support/builders/build-customer';
import { buildPage } from '../support/builders/build-page';
import { buildReceipt, buildReceiptSummary } from '../support/builders/build-receipt';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { renderReceipt } from '../support/render-receipt';
import { setWindowSize, TABLET_WINDOW } from '../support/window-size';

const account = buildAccount({ business: { plan: 'premium' } });
const MARIA = buildCustomer({ balance: 7_000, receiptCount: 2, notes: 'Prefers leather soles.' });
const JONAS = buildCustomer({ name: 'Jonas Weber', phone: null });

function renderDirectory(customers) {
  const api = createFakeApi();
  api.respond(listCustomersEndpoint, ({ query }) =>
    buildPage(customers.filter(({ name }) => name.includes(query))),
  );
  return renderApp({ url: '/customers', api, account });
}

function renderCustomer(customer, getReceiptPage = () => buildPage([])) {
  const api = createFakeApi();
  api.respond(getCustomerEndpoint, customer);
  api.respond(listCustomerReceiptsEndpoint, getReceiptPage);
  return renderApp({ url: `/customers/${customer.id}`, api, account });
}

describe('the list', () => {
  test("shows each customer's phone and balance", async () => {
    await renderDirectory([MARIA]);

    expect(
      await screen.findByRole('button', { name: /Maria Lopez.*555-0147.*\$70\.00 owed/ }),
    ).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    await renderDirectory([]);

    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });

  test('names a search without results', async () => {
    const { user } = await renderDirectory([MARIA]);

    await user.paste(await screen.findByRole('searchbox'), 'Murphy');

    expect(await screen.findByText('No customers match “Murphy”')).toBeOnTheScreen();
  });

  test('offers Retry when it cannot load', async () => {
    const api = createFakeApi();
    api.reject(listCustomersEndpoint, 'internalError');

    await renderApp({ url: '/customers', api, account });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test("opens a customer with the row's data while their page loads", async () => {
    const { user } = await renderDirectory([MARIA]);

    await user.press(await screen.findByRole('button', { name: /Maria Lopez/ }));

    expect(await screen.findByText('Prefers leather soles.')).toBeOnTheScreen();
    expect(screen).toHavePathname(`/customers/${MARIA.id}`);
  });

  test('shows the selected customer beside the list on a tablet', async () => {
    setWindowSize(TABLET_WINDOW);
    const { user } = await renderDirectory([JONAS, MARIA]);

    await user.press(await screen.findByRole('button', { name: /Maria Lopez/ }));

    expect(screen.getByRole('heading', { name: 'Maria Lopez' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/customers');
  });
});

describe('the page', () => {
  test('shows the balance due', async () => {
    await renderCustomer(MARIA);

    expect(await screen.findByText('$70.00')).toBeOnTheScreen();
  });

  test('lists open jobs before past receipts, titled by order date', async () => {
    const receipts = {
      active: [buildReceiptSummary({ orderDate: '2027-01-08' })],
      past: [buildReceiptSummary({ orderDate: '2026-11-14', status: 'handedOver' })],
    };
    await renderCustomer(MARIA, ({ filter }) => buildPage(receipts[filter]));
    await screen.findByText('Nov 14, 2026');

    const lines = screen.getAllByText(/^(Open jobs|Jan 8|Past receipts|Nov 14, 2026)$/);

    expect(lines.flatMap((line) => line.children)).toEqual([
      'Open jobs',
      'Jan 8',
      'Past receipts',
      'Nov 14, 2026',
    ]);
  });

  test('loads more open jobs on request', async () => {
    const pages = {
      past: buildPage([]),
      active: buildPage([buildReceiptSummary()], 'secondPage'),
      secondPage: buildPage([buildReceiptSummary({ orderDate: '2027-01-02' })]),
    };
    const { user } = await renderCustomer(MARIA, ({ filter, cursor }) => pages[cursor ?? filter]);

    await user.press(await screen.findByRole('button', { name: 'Show more open jobs' }));

    expect(await screen.findByText('Jan 2')).toBeOnTheScreen();
  });

  test('says that a new customer has no receipts', async () => {
    await renderCustomer(JONAS);

    expect(await screen.findByText('No receipts yet')).toBeOnTheScreen();
  });

  test('Call opens the dialer', async () => {
    const { user, dependencies } = await renderCustomer(MARIA);

    await user.press(await screen.findByRole('button', { name: 'Call' }));

    expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith('tel:+12125550147');
  });

  test('Message opens the chosen messaging app', async () => {
    const { user, dependencies } = await renderCustomer(MARIA);

    await user.press(await screen.findByRole('button', { name: 'Message' }));
    await user.press(await screen.findByRole('button', { name: 'SMS' }));

    await waitFor(() =>
      expect(dependencies.urlOpener.openUrl).toHaveBeenCalledWith('sms:+12125550147'),
    );
  });

  test('has no contact actions without a phone', async () => {
    await renderCustomer(JONAS);
    await screen.findByText('No phone');

    expect(screen.queryByRole('button', { name: /^(Call|Message)$/ })).toBeNull();
  });

  test('New receipt preselects the customer', async () => {
    const { user } = await renderCustomer(JONAS);

    await user.press(await screen.findByRole('button', { name: 'New receipt' }));

    expect(screen).toHavePathname('/receipts/new');
    expect(screen).toHaveSearchParams({ customerId: JONAS.id, customerName: 'Jonas Weber' });
  });
});

test.each(['/customers', `/customers/${MARIA.id}`, '/customers/new'])(
  '%s is locked on the Free plan',
  async (url) => {
    await renderApp({ url });

    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
  },
);

test.each([
  ['premium', `/customers/${MARIA.id}`],
  ['free', '/paywall'],
])("on the %s plan a receipt's customer is a link", async (plan, expectedPathname) => {
  const { user } = await renderReceipt(buildReceipt({ customer: MARIA }), {
    account: buildAccount({ business: { plan } }),
  });

  await user.press(screen.getByRole('link', { name: /Maria Lopez/ }));

  expect(screen).toHavePathname(expectedPathname);
});
