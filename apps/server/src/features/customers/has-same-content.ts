import type { CustomerContent } from '@shoe-repair/contract/customer-directory';

/** Both phones are E.164. A write whose content is already stored counts as a repeated request. */
export function hasSameContent(first: CustomerContent, second: CustomerContent): boolean {
  return first.name === second.name && first.phone === second.phone && first.notes === second.notes;
}
