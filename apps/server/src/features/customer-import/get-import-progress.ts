import { ApiError } from '@shoe-repair/contract/api-error';
import type { MemberContext } from '../../http/context.ts';

export async function getImportProgress(
  { transaction }: MemberContext,
  { importId }: { importId: string },
): Promise<{ createdCount: number }> {
  return transaction
    .selectFrom('customers')
    .select(({ fn }) => fn.countAll<number>().as('createdCount'))
    .where('importId', '=', importId)
    .groupBy('importId')
    .executeTakeFirstOrThrow(
      () => new ApiError('notFound', `import ${importId} has created no customer`),
    );
}
