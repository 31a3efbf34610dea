import { setupI18n } from '@lingui/core';
import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import type { Language } from '@shoe-repair/domain/language';
import { CATALOGS } from '../../apps/mobile/src/i18n/catalogs.ts';

/** Returns a function that looks up an English source message in the catalog of `language`. */
export function createTranslator(language: Language) {
  const i18n = setupI18n({ locale: language, messages: CATALOGS });
  return (message: string, { values = {}, context = '' } = {}) =>
    i18n.t({ id: generateMessageId(message, context), message, values });
}
