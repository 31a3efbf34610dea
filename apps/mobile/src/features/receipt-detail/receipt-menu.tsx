import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { canCancelReceipt } from '@shoe-repair/domain/item-status';
import { canCorrectCustomer, hasPermission } from '@shoe-repair/domain/permissions';
import { canChangeStatus, canEditReceipt } from '@shoe-repair/domain/receipt-status';
import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { useIsOwner, useIsPremium, useMembership } from '../../session/membership-context';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet';
import { IconButton } from '../../ui/icon-button';
import { showErrorToast } from '../../ui/toast';
import { useRequirePremium } from '../billing/use-require-premium';
import { EraseCustomerSheet } from '../customer-erasure/erase-customer-sheet';
import { useChangeReceiptStatus } from '../receipts/use-change-receipt-status';
import { usePrintTags } from '../tags/tag-queries';

interface ReceiptMenuProps {
  receipt: ReceiptSummary;
  onCancel: () => void;
}

export function ReceiptMenu({ receipt, onCancel }: ReceiptMenuProps) {
  const { t } = useLingui();
  const router = useRouter();
  const { member } = useMembership();
  const isOwner = useIsOwner();
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  const isOffline = useIsOffline();
  const changeStatus = useChangeReceiptStatus();
  const printTags = usePrintTags();
  const [isVisible, setIsVisible] = useState(false);
  const [isErasureVisible, setIsErasureVisible] = useState(false);
  const { number: receiptNumber, status, customer } = receipt;

  const editRestriction = hasPermission(member, 'editReceipts')
    ? null
    : t`Ask the owner for permission to edit receipts.`;
  const correctionRestriction = canCorrectCustomer(member, receipt)
    ? null
    : t`Ask the owner or whoever took this receipt in.`;
  const cancelRestriction = canCancelReceipt(receipt)
    ? editRestriction
    : t`An item was already handed over, so this receipt cannot be cancelled.`;

  const actions: (SheetAction | false)[] = [
    {
      label: t`Print tags`,
      icon: Printer,
      disabled: isOffline,
      onPress: () => printTags.mutate([receipt.id]),
    },
    canEditReceipt(status) &&
      restrictAction(editRestriction, {
        label: t`Edit receipt`,
        icon: Pencil,
        onPress: () => router.navigate(`/receipts/${receipt.id}/edit`),
      }),
    !customer.isErased &&
      restrictAction(correctionRestriction, {
        label: t`Correct name or phone`,
        icon: UserPen,
        onPress: () => router.navigate(`/receipts/${receipt.id}/customer`),
      }),
    {
      label: t`View customer`,
      description: isPremium ? undefined : t`This needs Premium.`,
      icon: UserRound,
      onPress: () => requirePremium(() => router.navigate(`/customers/${customer.id}`)),
    },
    canChangeStatus(status, 'open') && {
      label: t`Reopen`,
      description: t`The job needs more work.`,
      icon: RotateCcw,
      disabled: isOffline,
      onPress: () => changeStatus.mutate({ receipt, status: 'open' }),
    },
    canChangeStatus(status, 'cancelled') &&
      restrictAction(cancelRestriction, {
        label: t`Cancel receipt`,
        icon: Ban,
        destructive: true,
        onPress: onCancel,
      }),
    isOwner &&
      !customer.isErased && {
        label: t`Erase customer`,
        icon: UserX,
        destructive: true,
        onPress: () => setIsErasureVisible(true),
      },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t`More actions`}
        pending={changeStatus.isPending || printTags.isPending}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        visible={isVisible}
        title={t`Receipt ${receiptNumber}`}
        actions={actions.filter((action) => action !== false)}
        onClose={() => setIsVisible(false)}
      />
      <EraseCustomerSheet
        customer={customer}
        visible={isErasureVisible}
        onClose={() => setIsErasureVisible(false)}
      />
    </>
  );
}

/** With a `restriction`, the action stays listed but only explains why it is unavailable. */
function restrictAction(restriction: string | null, action: SheetAction): SheetAction {
  if (restriction === null) {
    return action;
  }
  return {
    label: action.label,
    description: restriction,
    icon: Lock,
    onPress: () => showErrorToast(restriction),
  };
}
