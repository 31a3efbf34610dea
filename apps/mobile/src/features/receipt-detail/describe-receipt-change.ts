import { plural, t } from '@lingui/core/macro';
import type { ReceiptChange } from '@shoe-repair/contract/receipt-event';
import type { ItemStatus } from '@shoe-repair/domain/item-status';
import type { Format } from '../../i18n/use-format';

export function describeReceiptChange(change: ReceiptChange, format: Format): string {
  switch (change.type) {
    case 'created':
      return t({ message: 'Taken in', context: 'receipt history' });
    case 'edited':
      return describeEdit(change, format);
    case 'markedReady':
      return t({ message: 'Marked ready', context: 'receipt history' });
    case 'reopened':
      return t({ message: 'Reopened', context: 'receipt history' });
    case 'handedOver':
      return t({ message: 'Handed over', context: 'receipt history' });
    case 'cancelled':
      return t({ message: 'Cancelled', context: 'receipt history' });
    case 'itemStatusChanged':
      return change.itemNumbers
        .map((itemNumber) => describeItemStatus(itemNumber, change.status))
        .join('\n');
    case 'rackLocationChanged':
      return t`Rack location changed`;
    case 'paymentAdded':
    case 'refundAdded':
    case 'paymentVoided':
    case 'refundVoided': {
      const amount = format.formatAmount(change.amount);
      const descriptions = {
        paymentAdded: t`Payment of ${amount}`,
        refundAdded: t`Refund of ${amount}`,
        paymentVoided: t`Payment of ${amount} voided`,
        refundVoided: t`Refund of ${amount} voided`,
      };
      return descriptions[change.type];
    }
    case 'customerCorrected':
      return t`Name or phone corrected`;
    case 'customerErased':
      return t`Customer's details erased`;
    case 'customerReassigned':
      return t`Moved to another customer`;
    case 'photosAdded': {
      const { photoCount } = change;
      return plural(photoCount, { one: '# photo added', other: '# photos added' });
    }
    case 'photoRemoved':
      return t`Photo removed`;
    case 'photosAnnotated':
      return describeAnnotationChange(change);
    case 'messageOpened': {
      const descriptions = {
        receipt: t`Receipt message opened`,
        ready: t`Pickup message opened`,
        reminder: t`Reminder opened`,
      };
      return descriptions[change.kind];
    }
  }
}

function describeItemStatus(itemNumber: number, status: ItemStatus): string {
  const descriptions = {
    open: t`Item ${itemNumber} reopened`,
    ready: t`Item ${itemNumber} marked ready`,
    handedOver: t`Item ${itemNumber} handed over`,
  };
  return descriptions[status];
}

function describeEdit(edit: Extract<ReceiptChange, { type: 'edited' }>, format: Format): string {
  const previousTotal = format.formatAmount(edit.previousTotal);
  const total = format.formatAmount(edit.total);
  const descriptions = {
    orderDate: t`Order date changed`,
    pickupDate: t`Pickup date changed`,
    notes: t`Notes changed`,
    items:
      edit.previousTotal === edit.total
        ? t`Items changed`
        : t`Total changed from ${previousTotal} to ${total}`,
  };
  return edit.fields.length === 0
    ? t({ message: 'Edited', context: 'receipt history' })
    : edit.fields.map((field) => descriptions[field]).join('\n');
}

function describeAnnotationChange(
  change: Extract<ReceiptChange, { type: 'photosAnnotated' }>,
): string {
  const { addedCount, changedCount, removedCount } = change;
  const lines = [
    addedCount > 0 &&
      plural(addedCount, { one: '# damage mark added', other: '# damage marks added' }),
    changedCount > 0 &&
      plural(changedCount, { one: '# damage mark changed', other: '# damage marks changed' }),
    removedCount > 0 &&
      plural(removedCount, { one: '# damage mark removed', other: '# damage marks removed' }),
  ];
  return lines.filter(Boolean).join('\n');
}
