import type {
  ReceivableFilter,
  ReportPaymentFilter,
  ReportReceiptFilter,
} from '@shoe-repair/contract/reports';
import type { DateRange } from '@shoe-repair/domain/date-range';
import { router } from 'expo-router';

interface FilterByListName {
  payments: ReportPaymentFilter;
  receipts: ReportReceiptFilter;
  receivables: ReceivableFilter;
  customers: DateRange;
}

/** Opens the rows behind one total. */
export function openReportRows<ListName extends keyof FilterByListName>(
  listName: ListName,
  filter: FilterByListName[ListName],
): void {
  router.navigate({ pathname: `/reports/${listName}`, params: { ...filter } });
}
