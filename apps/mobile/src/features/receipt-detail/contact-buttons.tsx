import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { IconButton } from '../../ui/icon-button';
import { MessagingAppSheet } from '../sharing/messaging-app-sheet';
import { useContactActions } from '../sharing/use-contact-actions';

interface ContactButtonsProps {
  customerName: string;
  phone: string;
}

export function ContactButtons({ customerName, phone }: ContactButtonsProps) {
  const { t } = useLingui();
  const { openDialer } = useContactActions();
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
      <MessagingAppSheet
        phone={phone}
        visible={isSheetVisible}
        title={messageLabel}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
