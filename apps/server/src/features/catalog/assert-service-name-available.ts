import { ApiError } from '@shoe-repair/contract/api-error';
import type { Language } from '@shoe-repair/domain/language';
import { normalizeSearchText } from '@shoe-repair/domain/search-text';
import type { MemberContext } from '../../http/context.ts';
import { convertToService } from './service-row.ts';

/**
 * Throws `serviceNameInUse` if another service has `name`, either as the caller sees it in
 * `language` or as receipts print it. The caller must hold the business lock.
 */
export async function assertServiceNameAvailable(
  { transaction, business }: MemberContext,
  { id, name }: { id: string; name: string },
  language: Language,
): Promise<void> {
  const rows = await transaction.selectFrom('services').selectAll().where('id', '!=', id).execute();
  const normalizedName = normalizeSearchText(name);
  const duplicate = rows
    .flatMap((row) => [convertToService(row, language), convertToService(row, business.language)])
    .find((service) => normalizeSearchText(service.name) === normalizedName);
  if (duplicate) {
    throw new ApiError('serviceNameInUse', `name belongs to service ${duplicate.id}`, {
      details: { archived: duplicate.archived },
    });
  }
}
