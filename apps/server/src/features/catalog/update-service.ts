import { ApiError } from '@shoe-repair/contract/api-error';
import type { Service, updateServiceEndpoint } from '@shoe-repair/contract/catalog';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { assertServiceNameAvailable } from './assert-service-name-available.ts';
import { getBuiltInServiceName } from './built-in-services.ts';
import { convertToService } from './service-row.ts';

export async function updateService(
  context: MemberContext,
  input: ParsedInput<typeof updateServiceEndpoint>,
): Promise<Service> {
  const { transaction, business } = context;
  const { serviceId: id, name, listPrice, archived, language = business.language } = input;

  await lockBusiness(context);
  const { builtInKey } = await transaction
    .selectFrom('services')
    .select('builtInKey')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('notFound', `service ${id} does not exist`));
  if (name !== undefined) {
    await assertServiceNameAvailable(context, { id, name }, language);
  }

  // Storing `null` for a built-in service's own name keeps it translated.
  const isBuiltInName = builtInKey !== null && name === getBuiltInServiceName(builtInKey, language);
  const row = await transaction
    .updateTable('services')
    // `id` keeps the SET clause valid when every other value is undefined.
    .set({ id, name: isBuiltInName ? null : name, listPrice, archived })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertToService(row, language);
}
