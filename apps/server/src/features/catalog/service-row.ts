import type { Service } from '@shoe-repair/contract/catalog';
import type { Language } from '@shoe-repair/domain/language';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/database.ts';
import { getBuiltInServiceName } from './built-in-services.ts';

export function convertToService(row: Selectable<Tables['services']>, language: Language): Service {
  const builtInName =
    row.builtInKey === null ? '' : getBuiltInServiceName(row.builtInKey, language);
  return {
    id: row.id,
    name: row.name ?? builtInName,
    listPrice: row.listPrice,
    builtIn: row.builtInKey !== null,
    archived: row.archived,
  };
}
