import { randomUUID } from 'node:crypto';
import { ApiError } from '@shoe-repair/contract/api-error';
import type { createServiceEndpoint, Service } from '@shoe-repair/contract/catalog';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { MemberContext } from '../../http/context.ts';
import { lockBusiness } from '../businesses/lock-business.ts';
import { assertServiceNameAvailable } from './assert-service-name-available.ts';
import { convertToService } from './service-row.ts';

export async function createService(
  context: MemberContext,
  input: ParsedInput<typeof createServiceEndpoint>,
): Promise<Service> {
  const { transaction, business } = context;
  const { id = randomUUID(), name, listPrice, language = business.language } = input;

  await lockBusiness(context);
  await assertServiceNameAvailable(context, { id, name }, language);
  const row = await transaction
    .insertInto('services')
    .values({ businessId: business.id, id, name, listPrice })
    // Unlike `do nothing`, an update that changes nothing returns the existing row.
    .onConflict((conflict) => conflict.columns(['businessId', 'id']).doUpdateSet({ id }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (row.name !== name || row.listPrice !== listPrice) {
    throw new ApiError('idConflict', `service ${id} exists with another name or listPrice`);
  }
  return convertToService(row, language);
}
