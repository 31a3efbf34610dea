export { QuickReceiptScreen as default } from '../../../features/quick-receipt/quick-receipt-screen';
