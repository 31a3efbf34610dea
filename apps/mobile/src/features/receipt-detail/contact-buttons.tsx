import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { ActionSheet } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import { useContactActions } from '../sharing/use-contact-actions';

interface ContactButtonsProps {
  customerName: string;
  phone: string;
}

export function ContactButtons({ customerName, phone }: ContactButtonsProps) {
  const { t } = useLingui();
  const { openDialer, openWhatsApp, openSms } = useContactActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const messageLabel = t({ message: `Message ${customerName}`, comment: 'Write to the customer' });
  return (
    <>
      <IconButton icon={Phone} label={t`Call ${customerName}`} onPress={() => openDialer(phone)} />
      <IconButton
        icon={MessageCircle}
        label={messageLabel}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title={messageLabel}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: t`WhatsApp`, icon: MessageCircle, onPress: () => openWhatsApp(phone) },
          { label: t`SMS`, icon: MessageSquare, onPress: () => openSms(phone) },
        ]}
      />
    </>
  );
}
