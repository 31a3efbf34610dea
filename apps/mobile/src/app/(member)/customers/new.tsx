export { NewCustomerScreen as default } from '../../../features/customers/form/new-customer-screen';
