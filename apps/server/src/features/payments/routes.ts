import { addPaymentEndpoint, voidPaymentsEndpoint } from '@shoe-repair/contract/payments';
import { createMemberRoute } from '../../http/route.ts';
import { addPayment } from './add-payment.ts';
import { voidPayments } from './void-payments.ts';

export const paymentRoutes = [
  createMemberRoute(addPaymentEndpoint, addPayment),
  createMemberRoute(voidPaymentsEndpoint, voidPayments),
];
