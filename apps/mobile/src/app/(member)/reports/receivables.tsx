export { ReceivableRowsScreen as default } from '../../../features/reports/rows/receivable-rows-screen';
