import { useLingui } from '@lingui/react/macro';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { setRackLocationEndpoint } from '@shoe-repair/contract/receipts';
import { useState } from 'react';
import { useApi } from '../../api/use-api';
import { FormSheet } from '../../forms/form-sheet';
import { FormTextField } from '../../forms/form-text-field';
import { SaveButton } from '../../forms/save-button';
import { useSchemaForm } from '../../forms/use-schema-form';
import { showSuccessToast } from '../../ui/toast';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';

const formSchema = setRackLocationEndpoint.input.pick({ rackLocation: true });

interface RackLocationSheetProps {
  receipt: ReceiptSummary;
  onDismissed: () => void;
}

/** Opens when mounted. Unmount it in `onDismissed`. */
export function RackLocationSheet({ receipt, onDismissed }: RackLocationSheetProps) {
  const { t } = useLingui();
  const { callEndpoint } = useApi();
  const form = useSchemaForm(formSchema, { rackLocation: receipt.rackLocation ?? '' });
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const setRackLocation = useReceiptMutation<{
    receipt: ReceiptSummary;
    rackLocation: string | null;
  }>({
    sendRequest: ({ rackLocation }, eventId) =>
      callEndpoint(setRackLocationEndpoint, { receiptId: receipt.id, eventId, rackLocation }),
    onSaved: ({ rackLocation }) =>
      showSuccessToast(rackLocation ? t`Rack location saved.` : t`Rack location removed.`),
    onReceiptChanged: closeSheet,
  });
  const submitForm = form.handleSubmit((input) => setRackLocation.mutate({ receipt, ...input }));

  return (
    <FormSheet
      visible={isVisible}
      title={t`Where is it waiting?`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={closeSheet}
      onDismissed={onDismissed}
      footer={
        <SaveButton label={t`Save`} pending={setRackLocation.isPending} onPress={submitForm} />
      }
    >
      <FormTextField
        control={form.control}
        name="rackLocation"
        label={t`Rack location`}
        placeholder={t`For example, B4`}
        hint={t`Your team sees it in the list and at handover. The customer does not.`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
