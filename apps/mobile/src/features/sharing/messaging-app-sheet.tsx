import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { ActionSheet } from '../../ui/action-sheet';
import { useContactActions } from './use-contact-actions';

interface MessagingAppSheetProps {
  phone: string;
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function MessagingAppSheet({ phone, ...sheetProps }: MessagingAppSheetProps) {
  const { t } = useLingui();
  const { openWhatsApp, openSms } = useContactActions();
  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { label: t`WhatsApp`, icon: MessageCircle, onPress: () => openWhatsApp(phone) },
        { label: t`SMS`, icon: MessageSquare, onPress: () => openSms(phone) },
      ]}
    />
  );
}
