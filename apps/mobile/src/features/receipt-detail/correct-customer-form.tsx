import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  customerContactSchema,
  type CustomerContact,
  type CustomerInput,
} from '@shoe-repair/contract/customers';
import type { ReceiptSummary } from '@shoe-repair/contract/receipt';
import { correctReceiptCustomerEndpoint } from '@shoe-repair/contract/receipts';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { createContactSchema } from '../../forms/contact-schema';
import { FormCustomerNameField } from '../../forms/form-customer-name-field';
import { FormPhoneField } from '../../forms/form-phone-field';
import { SaveButton } from '../../forms/save-button';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useFormat } from '../../i18n/use-format';
import { useMembership } from '../../session/membership-context';
import { Footer } from '../../ui/footer';
import { FormScrollView } from '../../ui/form-scroll-view';
import { showSuccessToast } from '../../ui/toast';
import { useReceiptMutation } from '../receipts/use-receipt-mutation';
import { MoveReceiptSheet } from './move-receipt-sheet';

export function CorrectCustomerForm({ receipt }: { receipt: ReceiptSummary }) {
  const { t } = useLingui();
  const router = useRouter();
  const { callEndpoint } = useApi();
  const format = useFormat();
  const { business } = useMembership();
  const { name, phone } = receipt.customer;
  const form = useSchemaForm(createContactSchema(business.countryCode), {
    name,
    phone: phone && format.formatPhone(phone),
  });
  const { discardSheet, allowRemoval } = useDiscardConfirmation(form.formState.isDirty);
  const [phoneOwner, setPhoneOwner] = useState<CustomerContact | null>(null);

  const correctCustomer = useReceiptMutation<{ receipt: ReceiptSummary; customer: CustomerInput }>({
    sendRequest: ({ customer }, eventId) =>
      callEndpoint(correctReceiptCustomerEndpoint, { receiptId: receipt.id, eventId, customer }),
    onSaved: ({ customer }) =>
      showSuccessToast('id' in customer ? t`Receipt moved.` : t`Customer updated.`),
    onError: (error) => {
      if (hasErrorCode(error, 'phoneInUse')) {
        setPhoneOwner(customerContactSchema.parse(error.details.customer));
      } else {
        showApiErrorToast(error);
      }
    },
  });

  function leaveScreen() {
    allowRemoval();
    router.back();
  }

  function saveCustomer(customer: CustomerInput) {
    // A callback passed to `mutate` is skipped if the user has left the screen in the meantime.
    correctCustomer.mutate({ receipt, customer }, { onSuccess: leaveScreen });
  }

  return (
    <>
      <FormScrollView submitCount={form.formState.submitCount}>
        <FormCustomerNameField
          control={form.control}
          name="name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormPhoneField
          control={form.control}
          name="phone"
          hint={t`The correction applies to all of this customer's receipts.`}
        />
      </FormScrollView>
      <Footer>
        <SaveButton
          label={t`Save`}
          pending={correctCustomer.isPending}
          onPress={form.handleSubmit(saveCustomer)}
        />
      </Footer>
      <MoveReceiptSheet
        customer={phoneOwner}
        onMove={(id) => saveCustomer({ id })}
        onEditPhone={() => form.setFocus('phone')}
        onClose={() => setPhoneOwner(null)}
      />
      {discardSheet}
    </>
  );
}
