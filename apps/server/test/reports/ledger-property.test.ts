import { listCustomersEndpoint } from '@shoe-repair/contract/customer-directory';
import { listReceiptsEndpoint } from '@shoe-repair/contract/receipts';
import {
  listNewCustomersEndpoint,
  listReceivablesEndpoint,
  listReportPaymentsEndpoint,
  listReportReceiptsEndpoint,
} from '@shoe-repair/contract/reports';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listAllRows } from '../support/list-all-rows.ts';
import { getReport } from '../support/reports.ts';
import { setUpTestServer } from '../support/set-up-test-server.ts';
import { createOwner } from '../support/users.ts';
import * as model from './ledger-model.ts';
import { OPERATION_NAMES, runStep } from './ledger-operations.ts';

const server = await setUpTestServer();
const REPORT_DATES = ['2027-01-10', '2027-01-11', '2027-01-12'];
const RANGE = { startDate: '2027-01-10', endDate: '2027-01-12' };
const MEXICO_CITY_OFFSET = '-06:00';

const stepArbitrary = fc.record({
  operation: fc.constantFrom('intake', 'payment', ...OPERATION_NAMES),
  date: fc.constantFrom('2027-01-09', ...REPORT_DATES, '2027-01-13'),
  localTime: fc.constantFrom('00:00:00', '12:00:00', '23:59:59'),
  customer: fc.constantFrom(
    { name: 'Anna', phone: '+353855550101' },
    { name: 'Ben', phone: '+353855550102' },
    { name: 'Cara', phone: '+353855550103' },
  ),
  receiptIndex: fc.nat(99),
  entryIndex: fc.nat(99),
  total: fc.nat(10_000),
  amount: fc.integer({ min: 1, max: 5_000 }),
  method: fc.constantFrom('cash', 'card', 'transfer'),
  hasPayment: fc.boolean(),
});

async function assertBalances(owner, ledger) {
  const receipts = await listAllRows(owner, listReceiptsEndpoint, { limit: 100 });
  const customers = await listAllRows(owner, listCustomersEndpoint);

  expect(receipts.map(({ balance }) => balance).reverse()).toEqual(ledger.map(model.getBalance));
  expect(Object.fromEntries(customers.map(({ name, balance }) => [name, balance]))).toEqual(
    model.getCustomerBalances(ledger),
  );
}

async function assertReport(owner, ledger) {
  const report = await getReport(owner, RANGE.startDate, RANGE.endDate);
  const dailyTotals = REPORT_DATES.map((date) =>
    model.getReportTotals(ledger, { startDate: date, endDate: date }),
  );

  expect(report).toMatchObject(model.getReportTotals(ledger, RANGE));
  expect(report.chart.periods.map((period) => period.collected)).toEqual(
    dailyTotals.map((totals) => totals.payments.collected.total),
  );
}

async function assertReportRows(owner, ledger) {
  const payments = await listAllRows(owner, listReportPaymentsEndpoint, RANGE);
  const receipts = await listAllRows(owner, listReportReceiptsEndpoint, RANGE);
  const receivables = await listAllRows(owner, listReceivablesEndpoint);
  const handedOver = await listAllRows(owner, listReceivablesEndpoint, { status: 'handedOver' });
  const newCustomers = await listAllRows(owner, listNewCustomersEndpoint, RANGE);
  const entries = payments.map(({ kind, method, amount }) => ({
    method,
    amount: kind === 'refund' ? -amount : amount,
  }));

  expect({
    payments: model.sumEntries(entries),
    jobValue: model.sumReceiptAmounts(receipts.map(({ total }) => total)),
    receivables: {
      all: model.sumReceiptAmounts(receivables.map(({ balance }) => balance)),
      handedOver: model.sumReceiptAmounts(handedOver.map(({ balance }) => balance)),
    },
    newCustomerCount: newCustomers.length,
  }).toEqual(model.getReportTotals(ledger, RANGE));
}

test("every balance and report total equals the model's after any sequence of operations", () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const owner = await createOwner(server, { plan: 'premium', timeZone: 'America/Mexico_City' });
    const ledger = [];

    for (const step of steps) {
      server.clock.setTime(`${step.date}T${step.localTime}${MEXICO_CITY_OFFSET}`);
      await runStep(owner, ledger, step);
    }

    await assertBalances(owner, ledger);
    await assertReport(owner, ledger);
    await assertReportRows(owner, ledger);
  });

  // Shrinking replays every candidate over HTTP, which would exceed the test's timeout.
  return fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
});
