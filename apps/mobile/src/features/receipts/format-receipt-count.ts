import { plural } from '@lingui/core/macro';

export function formatReceiptCount(receiptCount: number): string {
  return plural(receiptCount, { one: '# receipt', other: '# receipts' });
}
