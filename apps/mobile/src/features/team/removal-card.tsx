import type { EmptyOutput } from '@shoe-repair/contract/endpoint';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { showSuccessToast } from '../../ui/toast';

interface RemovalCardProps {
  icon: LucideIcon;
  label: string;
  confirmation: { title: string; message: string; confirmLabel: string };
  successMessage: string;
  mutation: UseMutationResult<EmptyOutput, Error, void>;
}

/** Runs `mutation` after a confirmation, then leaves the screen of the removed record. */
export function RemovalCard({
  icon,
  label,
  confirmation,
  successMessage,
  mutation,
}: RemovalCardProps) {
  const router = useRouter();
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function leaveIfRemoved() {
    if (mutation.isSuccess) {
      showSuccessToast(successMessage);
      router.back();
    }
  }

  return (
    <Card padded={false}>
      <ListRow
        destructive
        chevron={false}
        icon={icon}
        title={label}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        {...confirmation}
        // Staying open while pending guarantees that the dismissal follows the result.
        visible={isSheetVisible || mutation.isPending}
        destructive
        pending={mutation.isPending}
        disabled={isOffline}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
        onDismissed={leaveIfRemoved}
      />
    </Card>
  );
}
