import { useLingui } from '@lingui/react/macro';
import type { DraftPosition } from '@shoe-repair/domain/draft-steps';
import { useRouter } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { IconButton } from '../../ui/icon-button';
import { ScreenHeader } from '../../ui/screen-header';
import { showSuccessToast } from '../../ui/toast';
import { DiscardDraftSheet } from '../drafts/discard-draft-sheet';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';
import type { DraftSync } from './use-draft-sync';

interface StepHeaderProps {
  position: DraftPosition;
  sync: DraftSync;
  allowRemoval: () => void;
}

export function StepHeader({ position, sync, allowRemoval }: StepHeaderProps) {
  const { t } = useLingui();
  const router = useRouter();
  const { control, getValues } = useReceiptFormContext();
  const { isDirty } = useFormState({ control });
  const customer = useWatch({ control, name: 'customer' });
  const [isDiscarding, setIsDiscarding] = useState(false);
  const hasCustomer = position.step !== 'customer' && customer.mode !== 'search';

  function leaveScreen() {
    allowRemoval();
    router.back();
  }

  function leaveSavedDraft() {
    const { amount, isInFull } = getValues('payment');
    if (isInFull || amount.trim() !== '') {
      // The draft omits the payment, so this opens the discard confirmation.
      router.back();
      return;
    }
    showSuccessToast(t`Kept under Drafts`);
    leaveScreen();
  }

  // With unsaved input, `router.back` opens the discard confirmation.
  function closeForm() {
    const isDraftRemoved = sync.remoteChange === 'discarded' || sync.remoteChange === 'finished';
    const hasContent = isDirty || sync.hasSavedDraft;
    if (isDraftRemoved || !hasContent || !sync.canSaveDraft()) {
      router.back();
    } else if (isDirty) {
      sync.saveDraft(position, { onSuccess: leaveSavedDraft, onError: () => router.back() });
    } else {
      leaveSavedDraft();
    }
  }

  return (
    <>
      <ScreenHeader
        title={hasCustomer ? customer.name : t`Step receipt`}
        onClose={closeForm}
        actions={
          sync.hasSavedDraft && (
            <IconButton
              icon={Trash2}
              label={t`Discard draft`}
              onPress={() => setIsDiscarding(true)}
            />
          )
        }
      />
      {isDiscarding && (
        <DiscardDraftSheet
          draftId={sync.draftId}
          onDismissed={({ isDiscarded }) => (isDiscarded ? leaveScreen() : setIsDiscarding(false))}
        />
      )}
    </>
  );
}
