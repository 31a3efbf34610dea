import { randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { Business, createBusinessEndpoint } from '@shoe-repair/contract/businesses';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { UserContext } from '../../http/context.ts';
import { clearErasureTime } from '../account-deletion/withdraw-deletion.ts';
import { lockMembership } from '../account/lock-membership.ts';
import { BUILT_IN_SERVICE_KEYS } from '../catalog/built-in-services.ts';
import { BUSINESS_COLUMNS, convertToBusiness } from './business-row.ts';

/** An owner who repeats the request gets the business that they already have. */
export function createBusiness(
  { database, user, currentTime }: Pick<UserContext, 'database' | 'user' | 'currentTime'>,
  { ownerName, ...details }: ParsedInput<typeof createBusinessEndpoint>,
): Promise<Business> {
  return database.transaction().execute(async (transaction) => {
    const membership = await lockMembership(transaction, user.id, currentTime);
    if (membership?.member.role === 'owner') {
      return membership.business;
    }
    if (membership) {
      throw new ApiError(
        'alreadyMember',
        `user is an employee of business ${membership.business.id}`,
      );
    }

    // An earlier deletion request was not confirmed for this business, so it must not erase it.
    await clearErasureTime(transaction, user.id);

    const businessId = randomUUID();
    const row = await transaction
      .insertInto('businesses')
      .values({ id: businessId, ...details, createdAt: currentTime })
      .returning(BUSINESS_COLUMNS)
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('members')
      .values({
        businessId,
        id: randomUUID(),
        userId: user.id,
        name: ownerName,
        role: 'owner',
        permissions: [],
        createdAt: currentTime,
      })
      .execute();
    await transaction
      .insertInto('services')
      .values(
        BUILT_IN_SERVICE_KEYS.map((builtInKey) => ({
          businessId,
          id: randomUUID(),
          builtInKey,
          listPrice: 0,
        })),
      )
      .execute();
    return convertToBusiness(row, currentTime);
  });
}
