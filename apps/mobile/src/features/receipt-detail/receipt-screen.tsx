import { useLocalSearchParams, useRouter } from 'expo-router';
import { ReceiptDetail } from './receipt-detail';

export function ReceiptScreen() {
  const router = useRouter();
  const { receiptId } = useLocalSearchParams<{ receiptId: string }>();
  return <ReceiptDetail key={receiptId} receiptId={receiptId} onBack={() => router.back()} />;
}
