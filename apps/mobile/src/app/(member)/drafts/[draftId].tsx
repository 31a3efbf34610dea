export { ResumeDraftScreen as default } from '../../../features/step-receipt/resume-draft-screen';
