export { AllReceiptsScreen as default } from '../../../features/receipts/all-receipts-screen';
