import { expect } from 'vitest';
import {
  addPayment,
  buildPaymentInput,
  cancelReceipt,
  createReceipt,
  editReceipt,
  getReceipt,
  handOverReceipt,
  voidPayments,
} from '../support/receipts.ts';
import { getBalance, getPaidAmount } from './ledger-model.ts';

const RULE_VIOLATION = {
  code: expect.stringMatching(
    /^(invalidStatus|invalidVoid|overpayment|priceIncreaseAfterHandover)$/,
  ),
};

/** Returns the request field and the model entries for `signedAmount`, or neither for 0. */
function planPayment({ date, method }, signedAmount) {
  if (signedAmount === 0) {
    return { input: null, entries: [] };
  }
  const input = buildPaymentInput(Math.abs(signedAmount), method);
  return { input, entries: [{ id: input.id, date, method, amount: signedAmount }] };
}

/** Each planner returns the request, whether the model allows it, and its effect on `receipt`. */
const PLANNERS = {
  payment(owner, receipt, step) {
    const { input, entries } = planPayment(step, step.amount);
    return {
      isAllowed: step.amount <= getBalance(receipt),
      sendRequest: () => addPayment(owner, receipt.id, input),
      changes: { entries: [...receipt.entries, ...entries] },
    };
  },
  void(owner, receipt, step) {
    const voidedEntry = receipt.entries[step.entryIndex % receipt.entries.length];
    const entries = receipt.entries.filter((entry) => entry !== voidedEntry);
    const paidAmount = getPaidAmount({ entries });
    return {
      isAllowed: paidAmount >= 0 && paidAmount <= receipt.total,
      sendRequest: () => voidPayments(owner, receipt.id, [voidedEntry.id]),
      changes: { entries },
    };
  },
  priceEdit(owner, receipt, step) {
    const total = step.amount;
    const { input, entries } = planPayment(step, Math.min(total - getPaidAmount(receipt), 0));
    return {
      isAllowed:
        receipt.status === 'open' || (receipt.status === 'handedOver' && total <= receipt.total),
      sendRequest: async () =>
        editReceipt(owner, await getReceipt(owner, receipt.id), { total, refund: input }),
      changes: { total, entries: [...receipt.entries, ...entries] },
    };
  },
  cancellation(owner, receipt, step) {
    const refundAmount = step.hasPayment ? Math.min(step.amount, getPaidAmount(receipt)) : 0;
    const { input, entries } = planPayment(step, -refundAmount);
    return {
      isAllowed: receipt.status === 'open',
      sendRequest: async () =>
        cancelReceipt(owner, await getReceipt(owner, receipt.id), { refund: input }),
      changes: { status: 'cancelled', entries: [...receipt.entries, ...entries] },
    };
  },
  handover(owner, receipt, step) {
    const balance = getBalance(receipt);
    const { input, entries } = planPayment(step, step.hasPayment ? balance : 0);
    return {
      isAllowed: receipt.status === 'open',
      sendRequest: () =>
        handOverReceipt(owner, receipt.id, { payment: input, confirmedBalance: balance }),
      changes: { status: 'handedOver', entries: [...receipt.entries, ...entries] },
    };
  },
};

export const OPERATION_NAMES = ['intake', ...Object.keys(PLANNERS)];

/** Applies `step` to the server and to `ledger`. A step without a target receipt is an intake. */
export async function runStep(owner, ledger, step) {
  const targets = ledger.filter(({ entries }) => step.operation !== 'void' || entries.length > 0);
  if (step.operation === 'intake' || targets.length === 0) {
    ledger.push(await runIntake(owner, step));
    return;
  }
  const receipt = targets[step.receiptIndex % targets.length];
  const { isAllowed, sendRequest, changes } = PLANNERS[step.operation](owner, receipt, step);
  if (isAllowed) {
    await sendRequest();
    Object.assign(receipt, changes);
  } else {
    await expect(sendRequest()).rejects.toMatchObject(RULE_VIOLATION);
  }
}

async function runIntake(owner, step) {
  const { customer, total, date: orderDate } = step;
  const { input, entries } = planPayment(step, step.hasPayment ? Math.min(step.amount, total) : 0);
  const { id } = await createReceipt(owner, { customer, total, orderDate, payment: input });
  return { id, customerName: customer.name, orderDate, status: 'open', total, entries };
}
