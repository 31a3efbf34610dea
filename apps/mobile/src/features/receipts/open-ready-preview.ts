import { router } from 'expo-router';

export function openReadyPreview(receiptId: string): void {
  router.navigate(`/share?receiptIds=${receiptId}&kind=ready`);
}
