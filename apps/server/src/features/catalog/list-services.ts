import type { listServicesEndpoint, Service } from '@shoe-repair/contract/catalog';
import type { ParsedInput } from '@shoe-repair/contract/endpoint';
import type { Page } from '@shoe-repair/contract/pagination';
import type { MemberContext } from '../../http/context.ts';
import { convertToService } from './service-row.ts';

export async function listServices(
  { transaction, business }: MemberContext,
  { language = business.language }: ParsedInput<typeof listServicesEndpoint>,
): Promise<Page<Service>> {
  const rows = await transaction.selectFrom('services').selectAll().orderBy('sequence').execute();
  return { data: rows.map((row) => convertToService(row, language)), nextCursor: null };
}
