export { CustomerRowsScreen as default } from '../../../features/reports/rows/customer-rows-screen';
