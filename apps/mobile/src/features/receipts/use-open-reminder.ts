import {
  getCustomerMessageEndpoint,
  type CustomerMessage,
  type MessageChannel,
} from '@shoe-repair/contract/customer-messages';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { useRecordMessageOpened } from '../sharing/sharing-queries';
import { useContactActions } from '../sharing/use-contact-actions';

/** Opens a reminder in the channel of the receipt's last message, or else in the share sheet. */
export function useOpenReminder() {
  const { callEndpoint } = useApi();
  const { generateId, shareSheet } = useDependencies();
  const { openWhatsApp, openSms } = useContactActions();
  const recordMessageOpened = useRecordMessageOpened();

  /** Resolves to the channel that opened, or to `null` if the share sheet was dismissed. */
  async function openMessage(
    { text, customer: { phone } }: CustomerMessage,
    lastChannel: MessageChannel | undefined,
  ): Promise<MessageChannel | null> {
    if (phone && lastChannel === 'whatsApp' && (await openWhatsApp(phone, text))) {
      return 'whatsApp';
    }
    if (phone && lastChannel === 'sms' && (await openSms(phone, text))) {
      return 'sms';
    }
    return (await shareSheet.openShareSheet({ message: text })) === 'chosen' ? 'shareSheet' : null;
  }

  return useMutation({
    async mutationFn({ id: receiptId, lastMessage }: ReceiptSummary) {
      const kind = 'reminder';
      const message = await callEndpoint(getCustomerMessageEndpoint, {
        receiptIds: receiptId,
        kind,
      });
      const channel = await openMessage(message, lastMessage?.channel);
      if (channel) {
        recordMessageOpened.mutate({ receiptId, eventId: generateId(), kind, channel });
      }
    },
  });
}
