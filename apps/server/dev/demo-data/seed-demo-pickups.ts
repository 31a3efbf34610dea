import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../src/http/context.ts';
import { changeReceiptStatus } from '../../src/features/receipts/change-receipt-status.ts';
import { selectReceiptSummaries } from '../../src/features/receipts/receipt-summary.ts';
import { setRackLocation } from '../../src/features/receipts/set-rack-location.ts';
import { recordMessageOpened } from '../../src/features/sharing/record-message-opened.ts';

const RACK_LOCATIONS = ['A2', 'B4', 'A5', 'C1', 'B1', 'C3', 'A1'];

/** Adds ready items, rack locations and opened pickup messages to the active receipts. */
export async function seedDemoPickups(context: MemberContext): Promise<void> {
  const receipts = selectReceiptSummaries(context.transaction).orderBy('number');

  for (const { id: receiptId, items } of await receipts.where('status', '=', 'open').execute()) {
    if (items.length > 1) {
      const itemIds = items.slice(0, 1).map((item) => item.id);
      await changeReceiptStatus(context, {
        receiptId,
        eventId: randomUUID(),
        status: 'ready',
        itemIds,
      });
    }
  }

  const readyReceipts = await receipts.where('status', '=', 'ready').execute();
  for (const [index, { id: receiptId, readyAt }] of readyReceipts.entries()) {
    const rackLocation = RACK_LOCATIONS[index % RACK_LOCATIONS.length] ?? null;
    const pastContext = { ...context, currentTime: new Date(readyAt ?? context.currentTime) };
    await setRackLocation(pastContext, { receiptId, eventId: randomUUID(), rackLocation });
    if (index % 2 === 0) {
      await recordMessageOpened(pastContext, {
        receiptId,
        eventId: randomUUID(),
        kind: 'ready',
        channel: 'shareSheet',
      });
    }
  }
}
