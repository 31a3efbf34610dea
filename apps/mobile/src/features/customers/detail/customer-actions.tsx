import { useLingui } from '@lingui/react/macro';
import type { CustomerContact } from '@shoe-repair/contract/customers';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { MessagingAppSheet } from '../../sharing/messaging-app-sheet';
import { useContactActions } from '../../sharing/use-contact-actions';

export function CustomerActions({ customer }: { customer: CustomerContact }) {
  const { t } = useLingui();
  const router = useRouter();
  const { openDialer } = useContactActions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { id: customerId, name: customerName, phone } = customer;

  function startReceipt() {
    const params = { customerId, customerName, customerPhone: phone ?? undefined };
    router.navigate({ pathname: '/receipts/new', params });
  }

  return (
    <ButtonRow>
      {phone !== null && (
        <>
          <Button
            compact
            variant="surface"
            icon={Phone}
            label={t({ message: 'Call', context: 'button: phone the customer' })}
            onPress={() => openDialer(phone)}
          />
          <Button
            compact
            variant="surface"
            icon={MessageCircle}
            label={t({ message: 'Message', context: 'button: write to the customer' })}
            onPress={() => setIsSheetVisible(true)}
          />
          <MessagingAppSheet
            phone={phone}
            visible={isSheetVisible}
            title={t({ message: `Message ${customerName}`, comment: 'Write to the customer' })}
            onClose={() => setIsSheetVisible(false)}
          />
        </>
      )}
      <Button compact icon={Plus} label={t`New receipt`} onPress={startReceipt} />
    </ButtonRow>
  );
}
