import { useLingui } from '@lingui/react/macro';
import type { CustomerContact } from '@shoe-repair/contract/customers';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { ActionSheet } from '../../ui/action-sheet';

interface MoveReceiptSheetProps {
  /** The customer who has the typed phone, or `null` while the sheet is closed. */
  customer: CustomerContact | null;
  onMove: (customerId: string) => void;
  onEditPhone: () => void;
  onClose: () => void;
}

export function MoveReceiptSheet({
  customer,
  onMove,
  onEditPhone,
  onClose,
}: MoveReceiptSheetProps) {
  const { t } = useLingui();
  const { id: customerId = '', name: customerName = '' } = customer ?? {};
  return (
    <ActionSheet
      visible={customer !== null}
      title={t`This number belongs to ${customerName}`}
      onClose={onClose}
      actions={[
        {
          label: t`Move receipt`,
          description: t`The job is theirs. No name or phone is changed.`,
          icon: ArrowRightLeft,
          onPress: () => onMove(customerId),
        },
        { label: t`Enter a different number`, icon: Pencil, onPress: onEditPhone },
      ]}
    />
  );
}
