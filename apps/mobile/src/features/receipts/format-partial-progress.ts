import { plural } from '@lingui/core/macro';
import { getPartialProgress, type TrackedReceipt } from '@shoe-repair/domain/item-status';

/** Returns `null` if the receipt's status describes all of its items. */
export function formatPartialProgress(receipt: TrackedReceipt): string | null {
  const progress = getPartialProgress(receipt);
  if (!progress) {
    return null;
  }
  const { itemCount, readyCount, handedOverCount } = progress;
  if (receipt.status === 'open' && readyCount > 0) {
    return plural(readyCount, { one: `# of ${itemCount} ready`, other: `# of ${itemCount} ready` });
  }
  return plural(handedOverCount, {
    one: `# of ${itemCount} handed over`,
    other: `# of ${itemCount} handed over`,
  });
}
