import { normalizeCharacters } from '@shoe-repair/domain/normalize-characters';
import { MEMBER_ROLES, PERMISSIONS } from '@shoe-repair/domain/permissions';
import { z } from 'zod';
import { idSchema, nameSchema } from './field-schemas.ts';

export const memberSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: z.enum(MEMBER_ROLES),
  permissions: z.array(z.enum(PERMISSIONS)),
});
export type Member = z.output<typeof memberSchema>;

export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .overwrite((text) => normalizeCharacters(text).replace(/[\s\u2010-\u2015-]/g, ''))
  .toUpperCase()
  .regex(/^[A-Z\d]*$/)
  .length(INVITE_CODE_LENGTH);

export const joinBusinessEndpoint = {
  method: 'POST',
  path: '/v1/members',
  access: { role: 'user' },
  input: z.object({ inviteCode: inviteCodeSchema, name: nameSchema }),
  output: memberSchema,
} as const;
