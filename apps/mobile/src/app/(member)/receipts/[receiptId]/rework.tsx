export { ReworkScreen as default } from '../../../../features/rework/rework-screen';
