import { normalizeCharacters } from '@shoe-repair/domain/normalize-characters';
import { MEMBER_ROLES, PERMISSIONS } from '@shoe-repair/domain/permissions';
import { z } from 'zod';
import { emptySchema, idSchema, nameSchema, timestampSchema } from './field-schemas.ts';
import { createPageSchema } from './pagination.ts';

export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

/** Removes duplicates and sorts, so that equal sets are equal arrays. */
const permissionsSchema = z
  .array(z.enum(PERMISSIONS))
  .overwrite((permissions) => PERMISSIONS.filter((permission) => permissions.includes(permission)));

export const memberSchema = z.object({
  id: idSchema,
  name: z.string(),
  role: z.enum(MEMBER_ROLES),
  permissions: permissionsSchema,
});
export type Member = z.output<typeof memberSchema>;

const inviteCodeSchema = z
  .string()
  .overwrite((text) => normalizeCharacters(text).replace(/[\s\u2010-\u2015\u2212\u30fc-]/g, ''))
  .toUpperCase()
  .regex(/^[A-Z\d]*$/)
  .length(INVITE_CODE_LENGTH);

const inviteSchema = z.object({
  id: idSchema,
  inviteCode: inviteCodeSchema,
  permissions: permissionsSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.output<typeof inviteSchema>;

export const createInviteEndpoint = {
  method: 'POST',
  path: '/v1/invites',
  access: { role: 'owner' },
  input: z.object({
    /** Makes the request idempotent. */
    id: idSchema.optional(),
    permissions: permissionsSchema,
  }),
  output: inviteSchema,
} as const;

/** Returns the invites that can still be used, newest first, in one page. */
export const listInvitesEndpoint = {
  method: 'GET',
  path: '/v1/invites',
  access: { role: 'owner' },
  input: emptySchema,
  output: createPageSchema(inviteSchema),
} as const;

export const revokeInviteEndpoint = {
  method: 'DELETE',
  path: '/v1/invites/:inviteId',
  access: { role: 'owner' },
  input: z.object({ inviteId: idSchema }),
  output: emptySchema,
} as const;

export const joinBusinessEndpoint = {
  method: 'POST',
  path: '/v1/members',
  access: { role: 'user' },
  input: z.object({ inviteCode: inviteCodeSchema, name: nameSchema }),
  output: memberSchema,
} as const;

/** Returns the active members, the owner first, in one page. */
export const listMembersEndpoint = {
  method: 'GET',
  path: '/v1/members',
  access: { role: 'owner' },
  input: emptySchema,
  output: createPageSchema(memberSchema),
} as const;

export const updateMemberEndpoint = {
  method: 'PATCH',
  path: '/v1/members/:memberId',
  access: { role: 'owner' },
  input: z.object({ memberId: idSchema, permissions: permissionsSchema }),
  output: memberSchema,
} as const;

export const removeMemberEndpoint = {
  method: 'DELETE',
  path: '/v1/members/:memberId',
  access: { role: 'owner' },
  input: z.object({ memberId: idSchema }),
  output: emptySchema,
} as const;
