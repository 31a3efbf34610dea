import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { PaymentMethod } from '@shoe-repair/domain/payment';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, MessageDescriptor> = {
  cash: msg({ message: 'Cash', context: 'payment method' }),
  card: msg({ message: 'Card', context: 'payment method' }),
  transfer: msg({ message: 'Transfer', context: 'payment method', comment: 'Bank transfer' }),
};
