import {
  createDeletionCodeEndpoint,
  getDeletionScheduleEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';
import { createDeletionCode } from '../../support/account-deletion.ts';

export default [
  { endpoint: getDeletionScheduleEndpoint, role: 'user' },
  { endpoint: createDeletionCodeEndpoint, role: 'user' },
  {
    endpoint: requestDeletionEndpoint,
    role: 'user',
    createInput: async (owner) => ({ code: await createDeletionCode(owner) }),
  },
  { endpoint: withdrawDeletionEndpoint, role: 'user' },
];
