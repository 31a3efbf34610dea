import { i18n } from '@lingui/core';

/** Hermes has no `Intl.ListFormat`. */
const LIST_SEPARATORS: Partial<Record<string, string>> = { ar: '، ', ja: '、', zh: '、' };

/** Joins `values` with the comma of the interface language. */
export function formatList(values: readonly string[]): string {
  return values.join(LIST_SEPARATORS[i18n.locale] ?? ', ');
}
