import { z } from 'zod';
import { emailCodeSchema } from './auth.ts';
import { emptySchema, timestampSchema } from './field-schemas.ts';

export const WITHDRAWAL_DAY_COUNT = 7;

const deletionScheduleSchema = z.object({
  /** When the user's own account will be erased. */
  accountErasureAt: timestampSchema.nullable(),
  /** When the user's business will be erased, together with its owner's account. */
  businessErasureAt: timestampSchema.nullable(),
});
export type DeletionSchedule = z.output<typeof deletionScheduleSchema>;

export const getDeletionScheduleEndpoint = {
  method: 'GET',
  path: '/v1/account/deletion',
  access: { role: 'user' },
  input: emptySchema,
  output: deletionScheduleSchema,
} as const;

export const createDeletionCodeEndpoint = {
  method: 'POST',
  path: '/v1/account/deletion-codes',
  access: { role: 'user' },
  input: emptySchema,
  output: emptySchema,
} as const;

export const requestDeletionEndpoint = {
  method: 'POST',
  path: '/v1/account/deletion',
  access: { role: 'user' },
  input: z.object({ code: emailCodeSchema }),
  output: deletionScheduleSchema,
} as const;

export const withdrawDeletionEndpoint = {
  method: 'DELETE',
  path: '/v1/account/deletion',
  access: { role: 'user' },
  input: emptySchema,
  output: deletionScheduleSchema,
} as const;
