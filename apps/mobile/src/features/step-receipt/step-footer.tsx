import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Receipt } from '@shoe-repair/contract/receipt';
import type { DraftStep } from '@shoe-repair/domain/draft-steps';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SaveButton } from '../../forms/save-button';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { Footer } from '../../ui/footer';
import { BalanceRow } from '../receipt-form/balance-row';
import { useReceiptSubmission } from '../receipt-form/submission/use-receipt-submission';
import { getSharePreviewHref } from '../sharing/get-share-preview-href';
import type { DraftSync } from './use-draft-sync';
import type { StepNavigation } from './use-step-navigation';

/** By current step. */
const FORWARD_LABELS: Record<Exclude<DraftStep, 'review'>, MessageDescriptor> = {
  customer: msg`Next: pickup`,
  pickup: msg`Next: services`,
  services: msg`Next: description`,
  description: msg`Next: price`,
  price: msg`Next: photos`,
  photos: msg`Next item`,
};

interface StepFooterProps {
  steps: StepNavigation;
  sync: DraftSync;
  allowRemoval: () => void;
}

export function StepFooter({ steps, sync, allowRemoval }: StepFooterProps) {
  const { t } = useLingui();
  const router = useRouter();
  const { submitForm, isPending, conflictSheet } = useReceiptSubmission(sync.finishDraft);
  const { step } = steps.position;

  function shareReceipt(receipt: Receipt) {
    allowRemoval();
    router.replace(getSharePreviewHref([receipt.id], 'receipt'));
  }

  return (
    <>
      <Footer>
        {step === 'review' && <BalanceRow />}
        <ButtonRow>
          {steps.goBack && (
            <Button
              label={t`Back`}
              variant="secondary"
              disabled={isPending}
              onPress={steps.goBack}
            />
          )}
          {step === 'review' ? (
            <SaveButton
              label={t`Save`}
              pending={isPending}
              onPress={() => submitForm(shareReceipt, steps.showFirstInvalidStep)}
              style={styles.primaryButton}
            />
          ) : (
            <Button
              label={steps.nextStep === 'review' ? t`Next: review` : t(FORWARD_LABELS[step])}
              onPress={() => void steps.goForward()}
              style={styles.primaryButton}
            />
          )}
        </ButtonRow>
      </Footer>
      {conflictSheet}
    </>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 10 },
});
