import { getPartialProgress, type TrackedReceipt } from '@shoe-repair/domain/item-status';
import type { BusinessFormat } from '../../business-format.ts';

/** Returns up to two sentences, or none if the receipt's status describes all of its items. */
export function describePartialProgress(
  { i18n }: BusinessFormat,
  receipt: TrackedReceipt,
): string[] {
  const progress = getPartialProgress(receipt);
  if (!progress) {
    return [];
  }
  const sentences = [
    progress.readyCount > 0 &&
      i18n._(
        '{readyCount, plural, one {# of {itemCount} items is ready for pickup.} other {# of {itemCount} items are ready for pickup.}}',
        progress,
      ),
    progress.handedOverCount > 0 &&
      i18n._(
        '{handedOverCount, plural, one {# of {itemCount} items has been picked up.} other {# of {itemCount} items have been picked up.}}',
        progress,
      ),
  ];
  return sentences.filter((sentence) => sentence !== false);
}
