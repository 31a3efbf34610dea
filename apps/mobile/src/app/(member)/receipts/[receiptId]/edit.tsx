export { EditReceiptScreen as default } from '../../../../features/edit-receipt/edit-receipt-screen';
