export { ImportScreen as default } from '../../../features/customer-import/import-screen';
