/**
 * The money rules, restated without the domain package. A ledger is an array of
 * `{ id, customerName, orderDate, status, total, entries }`, and each of its entries is
 * `{ id, date, method, amount }` with a negative `amount` for a refund. A void removes the entry.
 */

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getPaidAmount(receipt) {
  return sumValues(receipt.entries.map((entry) => entry.amount));
}

export function getBalance(receipt) {
  return receipt.status === 'cancelled' ? 0 : receipt.total - getPaidAmount(receipt);
}

export function getCustomerBalances(ledger) {
  const receiptsByCustomer = Object.groupBy(ledger, (receipt) => receipt.customerName);
  return Object.fromEntries(
    Object.entries(receiptsByCustomer).map(([name, receipts]) => [
      name,
      sumValues(receipts.map(getBalance)),
    ]),
  );
}

export function getReportTotals(ledger, { startDate, endDate }) {
  const isInRange = (date) => startDate <= date && date <= endDate;
  const entries = ledger.flatMap((receipt) => receipt.entries);
  const orders = ledger.filter(
    (receipt) => receipt.status !== 'cancelled' && isInRange(receipt.orderDate),
  );
  const receivables = ledger.filter((receipt) => getBalance(receipt) > 0);
  const handedOver = receivables.filter((receipt) => receipt.status === 'handedOver');
  const firstReceipts = Object.values(
    Object.groupBy(ledger, (receipt) => receipt.customerName),
  ).map(([firstReceipt]) => firstReceipt);
  return {
    payments: sumEntries(entries.filter((entry) => isInRange(entry.date))),
    jobValue: sumReceiptAmounts(orders.map((receipt) => receipt.total)),
    receivables: {
      all: sumReceiptAmounts(receivables.map(getBalance)),
      handedOver: sumReceiptAmounts(handedOver.map(getBalance)),
    },
    newCustomerCount: firstReceipts.filter((receipt) => isInRange(receipt.orderDate)).length,
  };
}

export function sumReceiptAmounts(amounts) {
  return { amount: sumValues(amounts), receiptCount: amounts.length };
}

export function sumEntries(entries) {
  return {
    collected: sumByMethod(entries, ({ amount }) => Math.max(amount, 0)),
    refunded: sumByMethod(entries, ({ amount }) => Math.max(-amount, 0)),
    net: sumByMethod(entries, ({ amount }) => amount),
  };
}

function sumByMethod(entries, getAmount) {
  const sumMethod = (method) =>
    sumValues(entries.filter((entry) => entry.method === method).map(getAmount));
  return {
    total: sumValues(entries.map(getAmount)),
    cash: sumMethod('cash'),
    card: sumMethod('card'),
    transfer: sumMethod('transfer'),
  };
}
