export { CreateBusinessScreen as default } from '../../features/onboarding/create-business-screen';
