import {
  getCustomerMessageEndpoint,
  type MessageChannel,
} from '@shoe-repair/contract/customer-messages';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { useRecordMessageOpened } from '../sharing/sharing-queries';
import { useContactActions } from '../sharing/use-contact-actions';

/** Opens a reminder in the channel of the receipt's last message, by default the share sheet. */
export function useOpenReminder() {
  const { callEndpoint } = useApi();
  const { generateId, shareSheet } = useDependencies();
  const { openWhatsApp, openSms } = useContactActions();
  const recordMessageOpened = useRecordMessageOpened();

  async function openMessage(channel: MessageChannel, phone: string | null, text: string) {
    if (channel === 'shareSheet' || phone === null) {
      return (await shareSheet.openShareSheet({ message: text })) === 'chosen';
    }
    return channel === 'whatsApp' ? openWhatsApp(phone, text) : openSms(phone, text);
  }

  return useMutation({
    async mutationFn({ id: receiptId, lastMessage }: ReceiptSummary) {
      const kind = 'reminder';
      const { text, customer } = await callEndpoint(getCustomerMessageEndpoint, {
        receiptIds: receiptId,
        kind,
      });
      const channel = lastMessage && customer.phone ? lastMessage.channel : 'shareSheet';
      if (await openMessage(channel, customer.phone, text)) {
        recordMessageOpened.mutate({ receiptId, eventId: generateId(), kind, channel });
      }
    },
  });
}
