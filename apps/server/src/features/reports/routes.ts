import {
  getReportEndpoint,
  listNewCustomersEndpoint,
  listReceivablesEndpoint,
  listReportPaymentsEndpoint,
  listReportReceiptsEndpoint,
} from '@shoe-repair/contract/reports';
import { createMemberRoute } from '../../http/route.ts';
import { getReport } from './get-report.ts';
import { listNewCustomers } from './list-new-customers.ts';
import { listReceivables } from './list-receivables.ts';
import { listReportPayments } from './list-report-payments.ts';
import { listReportReceipts } from './list-report-receipts.ts';

export const reportRoutes = [
  createMemberRoute(getReportEndpoint, getReport),
  createMemberRoute(listReportPaymentsEndpoint, listReportPayments),
  createMemberRoute(listReportReceiptsEndpoint, listReportReceipts),
  createMemberRoute(listReceivablesEndpoint, listReceivables),
  createMemberRoute(listNewCustomersEndpoint, listNewCustomers),
];
