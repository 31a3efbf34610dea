export { MemberScreen as default } from '../../../../features/team/member-screen';
