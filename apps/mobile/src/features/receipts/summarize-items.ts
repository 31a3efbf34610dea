import { plural } from '@lingui/core/macro';
import type { Item } from '@shoe-repair/contract/receipt';
import { formatList } from '../../i18n/format-list';

/** Returns one line: the description and services of a single item, or else the item count. */
export function summarizeItems(items: readonly Item[]): string {
  const itemCount = items.length;
  if (itemCount > 1) {
    return plural(itemCount, { one: '# item', other: '# items' });
  }
  return items
    .flatMap((item) => [item.description, formatList(item.services.map(({ name }) => name))])
    .filter(Boolean)
    .join(' · ');
}
