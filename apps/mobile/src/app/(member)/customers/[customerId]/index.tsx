export { CustomerScreen as default } from '../../../../features/customers/detail/customer-screen';
