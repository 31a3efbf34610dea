import { ApiError } from '@shoe-repair/contract/api-error';
import type { Service, updateServiceEndpoint } from '@shoe-repair/contract/catalog';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { convertToService } from './service-row.ts';

export async function updateService(
  { transaction, business }: MemberContext,
  { serviceId, ...changes }: ParsedInput<typeof updateServiceEndpoint>,
): Promise<Service> {
  const row = await transaction
    .updateTable('services')
    // `id` keeps the SET clause valid when `changes` is empty.
    .set({ id: serviceId, ...changes })
    .where('id', '=', serviceId)
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `service ${serviceId} does not exist`));
  return convertToService(row, business.language);
}
