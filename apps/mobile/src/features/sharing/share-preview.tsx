import type {
  CustomerMessage,
  MessageChannel,
  MessageKind,
} from '@shoe-repair/contract/customer-messages';
import { useState } from 'react';
import { useDependencies } from '../../app-dependencies';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { FormScrollView } from '../../ui/form-scroll-view';
import { RackLocationPrompt } from '../rack-location/rack-location-prompt';
import { MessageCard } from './message-card';
import { ReceiptImages } from './receipt-images';
import { ShareFooter } from './share-footer';
import { useReceiptImagesQuery, useRecordMessageOpened } from './sharing-queries';

export function SharePreview({ message, kind }: { message: CustomerMessage; kind: MessageKind }) {
  const { generateId } = useDependencies();
  const imagesQuery = useReceiptImagesQuery(message.receipts);
  const recordMessageOpened = useRecordMessageOpened();
  const [editedText, setEditedText] = useState<string | null>(null);
  const [openedText, setOpenedText] = useState<string | null>(null);
  const text = editedText ?? message.text;
  const { discardSheet } = useDiscardConfirmation(text !== message.text && text !== openedText);

  function handleMessageOpened(channel: MessageChannel) {
    setOpenedText(text);
    for (const { id: receiptId } of message.receipts) {
      recordMessageOpened.mutate({ receiptId, eventId: generateId(), kind, channel });
    }
  }

  return (
    <>
      <FormScrollView>
        {kind === 'ready' &&
          message.receipts.map(({ id }) => <RackLocationPrompt key={id} receiptId={id} />)}
        <ReceiptImages message={message} query={imagesQuery} />
        <MessageCard text={text} onChangeText={setEditedText} />
      </FormScrollView>
      <ShareFooter
        text={text}
        phone={message.customer.phone}
        imagesQuery={imagesQuery}
        onMessageOpened={handleMessageOpened}
      />
      {discardSheet}
    </>
  );
}
