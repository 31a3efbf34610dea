import type { PaymentTotals } from '@shoe-repair/contract/report';
import type { ReportPaymentFilter } from '@shoe-repair/contract/reports';

/** The signed sum of the rows that `kind` and `method` select. Refunds count as negative. */
export function getPaymentTotal(
  { collected, net }: PaymentTotals,
  { kind, method }: Pick<ReportPaymentFilter, 'kind' | 'method'>,
): number {
  const column = method ?? 'total';
  switch (kind) {
    case 'payment':
      return collected[column];
    case 'refund':
      // Negating `refunded` would give -0, which `Intl` formats with a minus sign.
      return net[column] - collected[column];
    case undefined:
      return net[column];
  }
}
