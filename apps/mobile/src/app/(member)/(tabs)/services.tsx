export { ServicesScreen as default } from '../../../features/catalog/services-screen';
