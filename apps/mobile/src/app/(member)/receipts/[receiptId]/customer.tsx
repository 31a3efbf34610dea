export { CorrectCustomerScreen as default } from '../../../../features/receipt-detail/correct-customer-screen';
