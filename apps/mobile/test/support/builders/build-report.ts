import { randomUUID } from 'node:crypto';
import { buildPayment } from './build-receipt';

const NO_RECEIPTS = { amount: 0, receiptCount: 0 };

function buildMethodAmounts(cash, card) {
  return { total: cash + card, cash, card, transfer: 0 };
}

export function buildPaymentTotals({ cash = 0, card = 0, cashRefund = 0 } = {}) {
  return {
    collected: buildMethodAmounts(cash, card),
    refunded: buildMethodAmounts(cashRefund, 0),
    net: buildMethodAmounts(cash - cashRefund, card),
  };
}

/** Defaults to a period without any activity. */
export function buildReport(overrides = {}) {
  return {
    payments: buildPaymentTotals(),
    members: [],
    chart: {
      interval: 'day',
      periods: [{ startDate: '2027-01-09', endDate: '2027-01-09', collected: 0 }],
    },
    jobValue: NO_RECEIPTS,
    services: [],
    newCustomerCount: 0,
    receivables: { all: NO_RECEIPTS, handedOver: NO_RECEIPTS },
    ...overrides,
  };
}

export function buildReportPayment(overrides = {}) {
  const receiptFields = { receiptId: randomUUID(), receiptNumber: 1042 };
  return buildPayment({ ...receiptFields, customerName: 'Maria Lopez', ...overrides });
}
