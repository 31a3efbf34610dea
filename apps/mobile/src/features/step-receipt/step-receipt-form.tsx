import type { Draft } from '@shoe-repair/contract/drafts';
import { useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useAndroidBack } from '../../navigation/use-android-back';
import { FormScrollView } from '../../ui/form-scroll-view';
import { Screen } from '../../ui/screen';
import { useRouteCustomer } from '../receipt-form/customer/use-route-customer';
import type { ReceiptFormValues } from '../receipt-form/receipt-form-values';
import { useFormValuesFactory } from '../receipt-form/use-form-values-factory';
import { useReceiptForm, useReceiptFormContext } from '../receipt-form/use-receipt-form';
import { DraftNotice } from './draft-notice';
import { DraftSaveStatus } from './draft-save-status';
import { StepContent } from './step-content';
import { StepFooter } from './step-footer';
import { StepHeader } from './step-header';
import { StepProgress } from './step-progress';
import { useDraftSync } from './use-draft-sync';
import { useStepNavigation } from './use-step-navigation';

interface StepReceiptFormProps {
  /** `null` starts a new draft. */
  initialDraft: Draft | null;
}

export function StepReceiptForm({ initialDraft }: StepReceiptFormProps) {
  const { createEmptyValues, convertToValues } = useFormValuesFactory();
  const customer = useRouteCustomer();
  const [initialValues] = useState(() =>
    initialDraft ? convertToValues(initialDraft) : { ...createEmptyValues(), customer },
  );
  const form = useReceiptForm(initialValues);
  return (
    <FormProvider {...form}>
      <StepReceiptLayout initialDraft={initialDraft} initialValues={initialValues} />
    </FormProvider>
  );
}

function StepReceiptLayout({
  initialDraft,
  initialValues,
}: StepReceiptFormProps & { initialValues: ReceiptFormValues }) {
  const sync = useDraftSync(initialDraft, initialValues);
  const steps = useStepNavigation(initialDraft?.position, sync);
  const { isDirty } = useFormState({ control: useReceiptFormContext().control });
  // Each photo is sent to the draft when it is added, so discarding the form deletes none.
  const { discardSheet, allowRemoval } = useDiscardConfirmation(isDirty);
  useAndroidBack(steps.goBack);
  return (
    <Screen>
      <StepHeader position={steps.position} sync={sync} allowRemoval={allowRemoval} />
      <StepProgress steps={steps} />
      <FormScrollView key={steps.stepKey}>
        <DraftNotice remoteChange={sync.remoteChange} allowRemoval={allowRemoval} />
        <StepContent steps={steps} sync={sync} />
        <DraftSaveStatus status={sync.status} onRetry={() => sync.saveDraft(steps.position)} />
      </FormScrollView>
      <StepFooter steps={steps} sync={sync} allowRemoval={allowRemoval} />
      {discardSheet}
    </Screen>
  );
}
