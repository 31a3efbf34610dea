import { t } from '@lingui/core/macro';

export function formatItemTitle(itemIndex: number): string {
  const itemNumber = itemIndex + 1;
  return t`Item ${itemNumber}`;
}
