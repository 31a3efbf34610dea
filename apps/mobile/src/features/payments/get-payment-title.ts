import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { Payment } from '@shoe-repair/contract/receipt';
import { PAYMENT_METHOD_LABELS } from './payment-method-labels';

export function getPaymentTitle(payment: Pick<Payment, 'kind' | 'method'>): string {
  const method = i18n.t(PAYMENT_METHOD_LABELS[payment.method]);
  return payment.kind === 'refund' ? t`Refund · ${method}` : method;
}
