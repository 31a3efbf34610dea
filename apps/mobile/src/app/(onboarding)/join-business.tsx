export { JoinBusinessScreen as default } from '../../features/onboarding/join-business-screen';
