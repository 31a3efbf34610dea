export { MemberLayout as default } from '../../navigation/member-layout';

export const unstable_settings = { anchor: '(tabs)' };
