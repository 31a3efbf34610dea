export { ReceiptFooterScreen as default } from '../../../features/businesses/receipt-footer-screen';
