import { ApiError } from '@shoe-repair/contract/api-error';
import type { MemberContext } from '../../http/context.ts';

/** Accepts a removed employee too. Throws `notFound` or `memberIsOwner`. */
export async function assertEmployee(
  { transaction }: MemberContext,
  memberId: string,
): Promise<void> {
  const { role } = await transaction
    .selectFrom('members')
    .select('role')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `member ${memberId} does not exist`));
  if (role === 'owner') {
    throw new ApiError('memberIsOwner', `member ${memberId} has role owner, expected employee`);
  }
}
