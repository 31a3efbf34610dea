export { ReceiptRowsScreen as default } from '../../../features/reports/rows/receipt-rows-screen';
