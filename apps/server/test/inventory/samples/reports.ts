import {
  getReportEndpoint,
  listNewCustomersEndpoint,
  listReceivablesEndpoint,
  listReportPaymentsEndpoint,
  listReportReceiptsEndpoint,
} from '@shoe-repair/contract/reports';
import { createReceipt } from '../../support/receipts.ts';

const ACCESS = { role: 'member', plan: 'premium', permission: 'viewReports' };

async function createRangeInput(owner) {
  const { orderDate } = await createReceipt(owner, { paidAmount: 3_000 });
  return { startDate: orderDate, endDate: orderDate };
}

export default [
  { endpoint: getReportEndpoint, ...ACCESS, createInput: createRangeInput },
  { endpoint: listReportPaymentsEndpoint, ...ACCESS, createInput: createRangeInput },
  { endpoint: listReportReceiptsEndpoint, ...ACCESS, createInput: createRangeInput },
  { endpoint: listNewCustomersEndpoint, ...ACCESS, createInput: createRangeInput },
  {
    endpoint: listReceivablesEndpoint,
    ...ACCESS,
    async createInput(owner) {
      await createReceipt(owner);
      return { status: 'all' };
    },
  },
];
