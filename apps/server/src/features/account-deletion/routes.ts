import {
  createDeletionCodeEndpoint,
  getDeletionScheduleEndpoint,
  requestDeletionEndpoint,
  withdrawDeletionEndpoint,
} from '@shoe-repair/contract/account-deletion';
import { createUserRoute } from '../../http/route.ts';
import { createDeletionCode } from './create-deletion-code.ts';
import { getDeletionSchedule } from './get-deletion-schedule.ts';
import { requestDeletion } from './request-deletion.ts';
import { withdrawDeletion } from './withdraw-deletion.ts';

export const accountDeletionRoutes = [
  createUserRoute(getDeletionScheduleEndpoint, getDeletionSchedule),
  createUserRoute(createDeletionCodeEndpoint, (context) =>
    createDeletionCode(context, context.user.language),
  ),
  createUserRoute(requestDeletionEndpoint, requestDeletion),
  createUserRoute(withdrawDeletionEndpoint, withdrawDeletion),
];
