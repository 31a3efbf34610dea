export { PaymentRowsScreen as default } from '../../../features/reports/rows/payment-rows-screen';
