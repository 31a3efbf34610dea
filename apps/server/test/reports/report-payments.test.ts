import { listReportPaymentsEndpoint } from '@shoe-repair/contract/reports';
import { splitCashTender } from '@shoe-repair/domain/payment';
import { expect, test } from 'vitest';
import { listAllRows } from '../support/list-all-rows.ts';
import {
  addPayment,
  buildPaymentInput,
  cancelReceipt,
  createReceipt,
  handOverReceipt,
  voidPayments,
} from '../support/receipts.ts';
import { getReport } from '../support/reports.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createEmployee, createOwner } from '../support/users.ts';

const server = await setUpTestServer();
const TODAY = '2027-01-09';

function recordPaymentAt(member, time, amount) {
  server.clock.setTime(time);
  return createReceipt(member, { total: amount, paidAmount: amount });
}

/** Lena takes 30 in cash; Sam takes 50 by card, then refunds 20 in cash. */
async function recordTeamPayments() {
  const owner = await createOwner(server, { plan: 'premium' });
  const employee = await createEmployee(owner, { name: 'Sam', permissions: ['editReceipts'] });
  const { id } = await createReceipt(owner, { paidAmount: 3_000 });
  server.clock.setTime('2027-01-09T11:00Z');
  const receipt = await addPayment(employee, id, { amount: 5_000, method: 'card' });
  server.clock.setTime('2027-01-09T12:00Z');
  await cancelReceipt(employee, receipt, { refund: buildPaymentInput(2_000, 'cash') });
  return owner;
}

async function listAmounts(member, filter) {
  const input = { startDate: TODAY, endDate: TODAY, ...filter };
  const payments = await listAllRows(member, listReportPaymentsEndpoint, input);
  return payments.map((payment) => payment.amount);
}

test('totals payments by method, with refunds apart', async () => {
  const { payments } = await getReport(await recordTeamPayments(), TODAY);

  expect(payments).toEqual({
    collected: { total: 8_000, cash: 3_000, card: 5_000, transfer: 0 },
    refunded: { total: 2_000, cash: 2_000, card: 0, transfer: 0 },
    net: { total: 6_000, cash: 1_000, card: 5_000, transfer: 0 },
  });
});

test("totals each member's payments net of their refunds", async () => {
  const { members } = await getReport(await recordTeamPayments(), TODAY);

  expect(members).toMatchObject([
    { name: 'Lena', net: { total: 3_000, cash: 3_000, card: 0 } },
    { name: 'Sam', net: { total: 3_000, cash: -2_000, card: 5_000 } },
  ]);
});

test.each([
  [{}, [2_000, 5_000, 3_000]],
  [{ kind: 'payment' }, [5_000, 3_000]],
  [{ kind: 'refund' }, [2_000]],
  [{ method: 'cash' }, [2_000, 3_000]],
])('lists the payments that match %j, newest first', async (filter, expected) => {
  expect(await listAmounts(await recordTeamPayments(), filter)).toEqual(expected);
});

test("lists one member's payments", async () => {
  const owner = await recordTeamPayments();

  expect(await listAmounts(owner, { memberId: owner.member.id })).toEqual([3_000]);
});

test('excludes a voided payment', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createReceipt(owner, { paidAmount: 3_000 });
  await voidPayments(owner, receipt.id, [receipt.payments[0].id]);

  expect((await getReport(owner, TODAY)).payments.collected.total).toBe(0);
});

test('reports 70 when a customer who owes 70 gives 100 in cash', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  const receipt = await createReceipt(owner, { total: 7_000 });
  const { amount } = splitCashTender(10_000, receipt.balance);
  await handOverReceipt(owner, receipt.id, { payment: buildPaymentInput(amount, 'cash') });

  expect((await getReport(owner, TODAY)).payments.collected.cash).toBe(7_000);
});

test.each([
  ['America/Mexico_City', '2027-01-10T01:30:00.000Z', 500],
  ['America/Mexico_City', '2027-01-09T05:59:59.999Z', 0],
  ['America/Mexico_City', '2027-01-09T06:00:00.000Z', 500],
  ['America/Mexico_City', '2027-01-10T05:59:59.999Z', 500],
  ['America/Mexico_City', '2027-01-10T06:00:00.000Z', 0],
  // ICU still knows this alias, which was removed from the IANA database that PostgreSQL reads.
  ['Canada/East-Saskatchewan', '2027-01-10T01:30:00.000Z', 500],
])('in %s a payment of 500 at %s adds %i to 9 January', async (timeZone, time, expected) => {
  const owner = await createOwner(server, { plan: 'premium', timeZone });
  await recordPaymentAt(owner, time, 500);

  expect((await getReport(owner, '2027-01-09')).payments.collected.total).toBe(expected);
});

test("charts each day in the business's time zone, including days without payments", async () => {
  const owner = await createOwner(server, { plan: 'premium', timeZone: 'America/Mexico_City' });
  await recordPaymentAt(owner, '2027-01-10T01:30Z', 500);
  await recordPaymentAt(owner, '2027-01-11T06:00Z', 700);

  const { chart } = await getReport(owner, '2027-01-09', '2027-01-11');

  expect(chart.periods.map((period) => period.collected)).toEqual([500, 0, 700]);
});

test.each([
  ['DE', '2027-01-04'],
  ['US', '2027-01-03'],
])('in %s the first full week of a chart starts on %s', async (countryCode, expected) => {
  const owner = await createOwner(server, { plan: 'premium', countryCode });

  const { chart } = await getReport(owner, '2027-01-01', '2027-02-28');

  expect(chart.periods[1].startDate).toBe(expected);
});

test('charts ten years as 120 months', async () => {
  const owner = await createOwner(server, { plan: 'premium' });
  await recordPaymentAt(owner, '2027-01-09T10:00Z', 500);

  const { chart } = await getReport(owner, '2017-02-01', '2027-01-31');

  expect(chart.periods.slice(119)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-31', collected: 500 },
  ]);
});
