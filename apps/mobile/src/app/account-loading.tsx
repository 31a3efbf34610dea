export { AccountLoadingScreen as default } from '../features/auth/account-loading-screen';
