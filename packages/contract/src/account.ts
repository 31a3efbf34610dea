import { z } from 'zod';
import { businessSchema } from './businesses.ts';
import { emptySchema, idSchema, languageSchema, nameSchema } from './field-schemas.ts';
import { memberSchema } from './team.ts';

const userSchema = z.object({ id: idSchema, email: z.string(), language: languageSchema });
export type User = z.output<typeof userSchema>;

const membershipSchema = z.object({ member: memberSchema, business: businessSchema });
export type Membership = z.output<typeof membershipSchema>;

export const accountSchema = z.object({
  user: userSchema,
  /** `null` until the user creates or joins a business, and after removal from one. */
  membership: membershipSchema.nullable(),
});
export type Account = z.output<typeof accountSchema>;

export const getAccountEndpoint = {
  method: 'GET',
  path: '/v1/account',
  access: { role: 'user' },
  input: emptySchema,
  output: accountSchema,
} as const;

export const updateAccountEndpoint = {
  method: 'PATCH',
  path: '/v1/account',
  access: { role: 'user' },
  input: z.object({ language: languageSchema.optional(), name: nameSchema.optional() }),
  output: accountSchema,
} as const;
