import { useReceiptQuery } from '../receipts/receipt-queries';
import { RackLocationCard } from './rack-location-card';

/** For a screen that has only the receipt's id. The location is optional, so no error is shown. */
export function RackLocationPrompt({ receiptId }: { receiptId: string }) {
  const { data: receipt } = useReceiptQuery(receiptId);
  return receipt && <RackLocationCard receipt={receipt} />;
}
