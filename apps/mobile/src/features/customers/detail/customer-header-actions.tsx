import { useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import { useRouter } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useIsOwner } from '../../../session/membership-context';
import { IconButton } from '../../../ui/icon-button';
import { EraseCustomerSheet } from '../../customer-erasure/erase-customer-sheet';

export function CustomerHeaderActions({ customer }: { customer: Customer }) {
  const { t } = useLingui();
  const router = useRouter();
  const isOwner = useIsOwner();
  const [isErasureVisible, setIsErasureVisible] = useState(false);
  return (
    <>
      {!customer.isErased && isOwner && (
        <IconButton
          icon={UserX}
          label={t`Erase customer`}
          onPress={() => setIsErasureVisible(true)}
        />
      )}
      {!customer.isErased && (
        <IconButton
          icon={PencilLine}
          label={t`Edit customer`}
          onPress={() => router.navigate(`/customers/${customer.id}/edit`)}
        />
      )}
      <EraseCustomerSheet
        customer={customer}
        visible={isErasureVisible}
        onClose={() => setIsErasureVisible(false)}
      />
    </>
  );
}
