export { BusinessDetailsScreen as default } from '../../../features/businesses/business-details-screen';
