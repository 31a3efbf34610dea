export { ReceiptScreen as default } from '../../../../features/receipt-detail/receipt-screen';
