import { getAccountEndpoint, updateAccountEndpoint } from '@shoe-repair/contract/account';
import { createUserRoute } from '../../http/route.ts';
import { updateAccount } from './update-account.ts';

export const accountRoutes = [
  createUserRoute(getAccountEndpoint, ({ user, membership }) => ({ user, membership })),
  createUserRoute(updateAccountEndpoint, updateAccount),
];
