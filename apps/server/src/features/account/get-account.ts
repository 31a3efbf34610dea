import type { Account } from '@shoe-repair/contract/account';
import type { InferResult, NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import { BUSINESS_COLUMNS, convertToBusiness } from '../businesses/business-row.ts';

type AccountRow = InferResult<ReturnType<typeof selectAccounts>>[number];

export async function getAccount(
  database: Database,
  userId: string,
  currentTime: Date,
): Promise<Account> {
  const row = await selectAccounts(database)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return convertToAccount(row, currentTime);
}

export function selectAccounts(database: Database) {
  return database
    .selectFrom('users')
    .select(['users.id', 'users.email', 'users.language'])
    .select((user) =>
      jsonObjectFrom(
        user
          .selectFrom('members')
          .select(['members.id', 'members.name', 'members.role', 'members.permissions'])
          .select((member) =>
            jsonObjectFrom(
              member
                .selectFrom('businesses')
                .select(BUSINESS_COLUMNS)
                .whereRef('businesses.id', '=', 'members.businessId'),
            ).as('business'),
          )
          .whereRef('members.userId', '=', 'users.id')
          .where('members.active', '=', true)
          .$narrowType<{ name: NotNull; business: NotNull }>(),
      ).as('member'),
    );
}

export function convertToAccount(row: AccountRow, currentTime: Date): Account {
  const user = { id: row.id, email: row.email, language: row.language };
  if (!row.member) {
    return { user, membership: null };
  }
  const { business, ...member } = row.member;
  return { user, membership: { member, business: convertToBusiness(business, currentTime) } };
}
