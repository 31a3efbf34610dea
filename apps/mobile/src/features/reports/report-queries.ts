import {
  getReportEndpoint,
  listNewCustomersEndpoint,
  listReceivablesEndpoint,
  listReportPaymentsEndpoint,
  listReportReceiptsEndpoint,
  type ReceivableFilter,
  type ReportPaymentFilter,
  type ReportReceiptFilter,
} from '@shoe-repair/contract/reports';
import type { DateRange } from '@shoe-repair/domain/date-range';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { usePagedQuery } from '../../api/use-paged-query';
import { useRefetchOnFocus } from '../../api/use-refetch-on-focus';
import { useRefetchQueries } from '../../api/use-refetch-queries';
import { useInterfaceLanguage } from '../../ui/use-interface-language';
import { CUSTOMER_LISTS_QUERY_KEY } from '../customers/customer-queries';
import { RECEIPT_LISTS_QUERY_KEY, REPORTS_QUERY_KEY } from '../receipts/receipt-cache';

export function useReportQuery({ startDate, endDate }: DateRange) {
  const { callEndpoint } = useApi();
  const input = { startDate, endDate, language: useInterfaceLanguage() };
  const queryKey = [...REPORTS_QUERY_KEY, 'totals', input];
  useRefetchOnFocus(queryKey);
  return useQuery({ queryKey, queryFn: () => callEndpoint(getReportEndpoint, input) });
}

export function useReportPaymentsQuery(filter: ReportPaymentFilter) {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: [...REPORTS_QUERY_KEY, 'payments', filter],
    fetchPage: (cursor) => callEndpoint(listReportPaymentsEndpoint, { ...filter, cursor }),
  });
}

export function useReportReceiptsQuery(filter: ReportReceiptFilter) {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: [...RECEIPT_LISTS_QUERY_KEY, 'report', filter],
    fetchPage: (cursor) => callEndpoint(listReportReceiptsEndpoint, { ...filter, cursor }),
  });
}

export function useReceivablesQuery(filter: ReceivableFilter) {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: [...RECEIPT_LISTS_QUERY_KEY, 'receivables', filter],
    fetchPage: (cursor) => callEndpoint(listReceivablesEndpoint, { ...filter, cursor }),
  });
}

export function useNewCustomersQuery(range: DateRange) {
  const { callEndpoint } = useApi();
  return usePagedQuery({
    queryKey: [...CUSTOMER_LISTS_QUERY_KEY, 'report', range],
    fetchPage: (cursor) => callEndpoint(listNewCustomersEndpoint, { ...range, cursor }),
  });
}

/** Refetches a total together with its rows, so that they still add up. */
export function useRefetchReportRows() {
  return useRefetchQueries(REPORTS_QUERY_KEY, RECEIPT_LISTS_QUERY_KEY, CUSTOMER_LISTS_QUERY_KEY);
}
