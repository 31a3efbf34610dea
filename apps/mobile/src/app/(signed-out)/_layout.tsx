export { HeaderlessStack as default } from '../../navigation/headerless-stack';

export const unstable_settings = { anchor: 'sign-in' };
