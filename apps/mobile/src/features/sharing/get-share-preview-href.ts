import type { MessageKind } from '@shoe-repair/contract/customer-messages';
import type { Href } from 'expo-router';

export function getSharePreviewHref(receiptIds: string[], kind: MessageKind): Href {
  return { pathname: '/share', params: { receiptIds: receiptIds.join(','), kind } };
}
