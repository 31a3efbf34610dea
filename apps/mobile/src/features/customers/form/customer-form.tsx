import { useLingui } from '@lingui/react/macro';
import type { Customer } from '@shoe-repair/contract/customer-directory';
import { useRouter } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useDependencies } from '../../../app-dependencies';
import { FormCustomerNameField } from '../../../forms/form-customer-name-field';
import { FormPhoneField } from '../../../forms/form-phone-field';
import { FormTextField } from '../../../forms/form-text-field';
import { SaveButton } from '../../../forms/save-button';
import { useDiscardConfirmation } from '../../../forms/use-discard-confirmation';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { FormScrollView } from '../../../ui/form-scroll-view';
import { ConflictBanner } from './conflict-banner';
import { useCustomerForm } from './use-customer-form';

interface CustomerFormProps {
  /** Omitted for a new customer. */
  initialCustomer?: Customer;
  onSaved: (customer: Customer) => void;
}

export function CustomerForm({ initialCustomer, onSaved }: CustomerFormProps) {
  const { t } = useLingui();
  const router = useRouter();
  const { haptics } = useDependencies();
  const { form, saveCustomer, conflictingCustomer, phoneOwnerId, hasUnsavedInput } =
    useCustomerForm(initialCustomer);
  const { discardSheet, allowRemoval } = useDiscardConfirmation(hasUnsavedInput);

  function finishSave(customer: Customer) {
    haptics.playConfirmation();
    allowRemoval();
    onSaved(customer);
  }

  return (
    <>
      <FormScrollView submitCount={form.formState.submitCount}>
        <FormCustomerNameField
          control={form.control}
          name="name"
          autoFocus={!initialCustomer}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormPhoneField control={form.control} name="phone" />
        {phoneOwnerId !== undefined && (
          <Button
            compact
            variant="surface"
            icon={UserRound}
            label={t`Open that customer`}
            onPress={() => router.navigate(`/customers/${phoneOwnerId}`)}
          />
        )}
        <FormTextField
          control={form.control}
          name="notes"
          label={t`Notes`}
          hint={t`Only your team sees these. They are never printed.`}
          multiline
        />
        {conflictingCustomer && <ConflictBanner customer={conflictingCustomer} />}
      </FormScrollView>
      <Footer>
        <SaveButton
          label={t`Save`}
          pending={saveCustomer.isPending}
          onPress={form.handleSubmit((content) =>
            saveCustomer.mutate(content, { onSuccess: finishSave }),
          )}
        />
      </Footer>
      {discardSheet}
    </>
  );
}
