import { Trans, useLingui } from '@lingui/react/macro';
import type { MessageChannel } from '@shoe-repair/contract/customer-messages';
import Download from 'lucide-react-native/icons/download';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Share from 'lucide-react-native/icons/share';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import type { ReceiptImagesQuery } from './sharing-queries';
import { useContactActions } from './use-contact-actions';
import { useImageActions } from './use-image-actions';

interface ShareFooterProps {
  text: string;
  phone: string | null;
  imagesQuery: ReceiptImagesQuery;
  onMessageOpened: (channel: MessageChannel) => void;
}

export function ShareFooter({ text, phone, imagesQuery, onMessageOpened }: ShareFooterProps) {
  const { t } = useLingui();
  const { openWhatsApp, openSms } = useContactActions();
  const { shareImages, saveImages } = useImageActions();

  async function reportIfOpened(channel: MessageChannel, isOpened: Promise<boolean>) {
    if (await isOpened) {
      onMessageOpened(channel);
    }
  }

  /** Waits for a download in progress. Without images, it shares the text alone. */
  async function openShareSheet() {
    const { data: imageUris = [] } = imagesQuery.isFetching
      ? await imagesQuery.refetch({ cancelRefetch: false })
      : imagesQuery;
    return shareImages(imageUris, text);
  }

  return (
    <Footer>
      {phone ? (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={MessageCircle}
            label={t`WhatsApp`}
            onPress={() => reportIfOpened('whatsApp', openWhatsApp(phone, text))}
          />
          <Button
            variant="secondary"
            icon={MessageSquare}
            label={t`SMS`}
            onPress={() => reportIfOpened('sms', openSms(phone, text))}
          />
        </ButtonRow>
      ) : (
        <Text variant="small" color="textMuted" align="center">
          <Trans>This customer has no phone number.</Trans>
        </Text>
      )}
      <ButtonRow>
        <IconButton
          shape="button"
          icon={Download}
          label={t`Save image`}
          disabled={!imagesQuery.data}
          onPress={() => imagesQuery.data && saveImages(imagesQuery.data)}
        />
        <Button
          icon={Share}
          label={t`Share`}
          onPress={() => reportIfOpened('shareSheet', openShareSheet())}
        />
      </ButtonRow>
    </Footer>
  );
}
