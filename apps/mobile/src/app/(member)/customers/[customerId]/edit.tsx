export { EditCustomerScreen as default } from '../../../../features/customers/form/edit-customer-screen';
