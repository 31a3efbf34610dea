import {
  getReportEndpoint,
  listNewCustomersEndpoint,
  listReceivablesEndpoint,
  listReportPaymentsEndpoint,
  listReportReceiptsEndpoint,
} from '@shoe-repair/contract/reports';
import { screen } from '@testing-library/react-native';
import { buildAccount, MEMBER_ID } from '../support/builders/build-account';
import { buildPage } from '../support/builders/build-page';
import {
  buildPaymentTotals,
  buildReport,
  buildReportPayment,
} from '../support/builders/build-report';
import { createFakeApi } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const account = buildAccount({ business: { plan: 'premium' } });
const WEEK = { startDate: '2027-01-03', endDate: '2027-01-09' };
const TODAY = { startDate: '2027-01-09', endDate: '2027-01-09' };
const SERVICE_ID = '00000000-0000-4000-8000-000000000010';
const REPORT = buildReport({
  payments: buildPaymentTotals({ cash: 10_000, card: 5_000, cashRefund: 2_000 }),
  members: [{ id: MEMBER_ID, name: 'Sam Porter', ...buildPaymentTotals({ cash: 900, card: 400 }) }],
  chart: {
    interval: 'day',
    periods: [
      { startDate: '2027-01-08', endDate: '2027-01-08', collected: 11_000 },
      { ...TODAY, collected: 4_000 },
    ],
  },
  jobValue: { amount: 36_500, receiptCount: 7 },
  services: [{ id: SERVICE_ID, name: 'Dyeing', receiptCount: 4 }],
  newCustomerCount: 23,
  receivables: {
    all: { amount: 21_500, receiptCount: 5 },
    handedOver: { amount: 7_000, receiptCount: 1 },
  },
});

function renderReport(report = REPORT, url = '/reports') {
  const api = createFakeApi();
  api.respond(getReportEndpoint, report);
  return renderApp({ url, api, account });
}

async function advanceCalendarYears(user, yearCount) {
  for (let index = 0; index < yearCount; index++) {
    await user.press(screen.getByRole('button', { name: 'Next year' }));
  }
}

async function renderCalendar() {
  const app = await renderReport();
  await app.user.press(await screen.findByRole('button', { name: 'Other dates' }));
  await app.user.press(await screen.findByRole('radio', { name: /^Choose dates/ }));
  return app;
}

test.each([
  [/^Collected/, '$150.00', listReportPaymentsEndpoint, { ...WEEK, kind: 'payment' }],
  [/^Card/, '$50.00', listReportPaymentsEndpoint, { ...WEEK, kind: 'payment', method: 'card' }],
  [/^Refunds/, '-$20.00', listReportPaymentsEndpoint, { ...WEEK, kind: 'refund' }],
  [/^After refunds/, '$130.00', listReportPaymentsEndpoint, WEEK],
  [/^Job value · 7 receipts/, '$365.00', listReportReceiptsEndpoint, WEEK],
  [/^Dyeing/, '4 receipts', listReportReceiptsEndpoint, { ...WEEK, serviceId: SERVICE_ID }],
  [/^New customers/, '23', listNewCustomersEndpoint, WEEK],
  [/^All receivables/, '$215.00', listReceivablesEndpoint, { status: 'all' }],
  [/^On handed-over jobs/, '$70.00', listReceivablesEndpoint, { status: 'handedOver' }],
])('%s opens its rows under the same total, %s', async (name, total, endpoint, filter) => {
  const { api, user } = await renderReport();
  const button = await screen.findByRole('button', { name });
  expect(button).toHaveTextContent(total, { exact: false });

  await user.press(button);

  expect(await screen.findByText(total)).toBeOnTheScreen();
  expect(api.getRequests(endpoint)).toEqual([{ ...filter, limit: 20 }]);
});

test.each([
  [/\$100\.00 collected, \$20\.00 refunded/, '$80.00', { method: 'cash' }],
  [/Sam Porter.*Cash · \$9\.00\sCard · \$4\.00/, '$13.00', { memberId: MEMBER_ID }],
])("today's row %s opens payments and refunds that net to %s", async (name, total, filter) => {
  const { api, user } = await renderReport();
  await user.press(await screen.findByRole('radio', { name: 'Today' }));

  await user.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText(total)).toBeOnTheScreen();
  expect(api.getRequests(listReportPaymentsEndpoint)).toEqual([{ ...TODAY, ...filter, limit: 20 }]);
});

test('the arrows select a neighboring bar, whose total opens its payments', async () => {
  const { api, user } = await renderReport();
  await user.press(await screen.findByRole('radio', { name: 'Fri, Jan 8: $110.00' }));
  await user.press(screen.getByRole('button', { name: 'Later' }));

  await user.press(screen.getByRole('button', { name: 'Sat, Jan 9 · $40.00' }));

  expect(api.getRequests(listReportPaymentsEndpoint)).toMatchObject([
    { ...TODAY, kind: 'payment' },
  ]);
});

test('requests the range of a preset from the menu', async () => {
  const { api, user } = await renderReport();
  await user.press(await screen.findByRole('button', { name: 'Other dates' }));

  await user.press(await screen.findByRole('radio', { name: /^Last year/ }));

  expect(api.getRequests(getReportEndpoint).at(-1)).toMatchObject({
    startDate: '2026-01-01',
    endDate: '2026-12-31',
  });
});

test('reports the dates picked in the calendar', async () => {
  const { user } = await renderCalendar();

  await user.press(await screen.findByRole('checkbox', { name: 'Tuesday, January 12' }));
  await user.press(screen.getByRole('checkbox', { name: 'Friday, January 15' }));
  await user.press(screen.getByRole('button', { name: 'Use these dates' }));

  expect(await screen.findByText('Collected · Jan 12 – Jan 15')).toBeOnTheScreen();
});

test('refuses a picked range of more than ten years', async () => {
  const { user } = await renderCalendar();
  await user.press(await screen.findByRole('checkbox', { name: 'Tuesday, January 12' }));
  await advanceCalendarYears(user, 11);
  await user.press(screen.getByRole('checkbox', { name: 'Friday, January 15' }));

  await user.press(screen.getByRole('button', { name: 'Use these dates' }));

  expect(await screen.findByText(/A report covers at most 10 years/)).toBeOnTheScreen();
});

test('says that the figures are not profit', async () => {
  await renderReport();

  expect(await screen.findByText(/These figures are not profit/)).toBeOnTheScreen();
});

test('shows zero refunds without a sign', async () => {
  await renderReport(buildReport());

  expect(await screen.findByRole('button', { name: /^Refunds ?\$0\.00$/ })).toBeOnTheScreen();
});

test('offers Retry when the report cannot load', async () => {
  const api = createFakeApi();
  api.reject(getReportEndpoint, 'internalError');

  await renderApp({ url: '/reports', api, account });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a refund row shows a negative amount and opens its receipt', async () => {
  const { api, user } = await renderReport();
  const refund = buildReportPayment({ kind: 'refund', amount: 2_000 });
  api.respond(listReportPaymentsEndpoint, buildPage([refund]));
  await user.press(await screen.findByRole('button', { name: /^Refunds/ }));

  await user.press(await screen.findByRole('button', { name: /Maria Lopez.*-\$20\.00/ }));

  expect(screen).toHavePathname(`/receipts/${refund.receiptId}`);
});

test('rejects a link with an impossible date', async () => {
  await renderReport(REPORT, '/reports/payments?startDate=2027-02-30&endDate=2027-03-01');

  expect(await screen.findByText('This link does not lead anywhere')).toBeOnTheScreen();
});

test.each(['/reports', '/reports/receivables'])(
  '%s names the permission that an employee lacks',
  async (url) => {
    const employee = buildAccount({ business: { plan: 'premium' }, member: { role: 'employee' } });

    await renderApp({ url, account: employee });

    expect(
      await screen.findByText('Ask the owner to turn on “See reports” for you.'),
    ).toBeOnTheScreen();
  },
);

test.each(['Customers', 'Reports'])(
  'the %s tab opens the Paywall on the Free plan',
  async (name) => {
    const { user } = await renderApp({ url: '/' });

    await user.press(await screen.findByRole('tab', { name }));

    expect(screen).toHavePathname('/paywall');
  },
);
