export { NewDraftScreen as default } from '../../../features/step-receipt/new-draft-screen';
