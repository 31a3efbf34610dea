import { useLingui } from '@lingui/react/macro';
import { FormCustomerNameField } from '../../../forms/form-customer-name-field';
import { FormPhoneField } from '../../../forms/form-phone-field';
import { SectionHeader } from '../../../ui/section-header';
import { showSuccessToast } from '../../../ui/toast';
import type { CustomerValues } from '../receipt-form-values';
import { EMPTY_CUSTOMER } from '../use-form-values-factory';
import { useReceiptFormContext } from '../use-receipt-form';
import { useKnownPhone } from './use-known-phone';

interface NewCustomerFieldsProps {
  customer: Extract<CustomerValues, { mode: 'new' }>;
  onChange: (customer: CustomerValues) => void;
}

export function NewCustomerFields({ customer, onChange }: NewCustomerFieldsProps) {
  const { t } = useLingui();
  const { control, setFocus } = useReceiptFormContext();
  const isNameMissing = customer.name === '';
  const isPhoneMissing = customer.phone === '';

  useKnownPhone(customer.phone ?? '', (savedCustomer) => {
    const customerName = savedCustomer.name;
    onChange({ mode: 'saved', ...savedCustomer });
    showSuccessToast(t`This number belongs to ${customerName}.`);
  });

  return (
    <>
      <SectionHeader
        title={t`New customer`}
        action={{ label: t`Search instead`, onPress: () => onChange(EMPTY_CUSTOMER) }}
      />
      <FormCustomerNameField
        control={control}
        name="customer.name"
        labelHidden
        autoFocus={isNameMissing}
        enterKeyHint={isPhoneMissing ? 'next' : 'done'}
        submitBehavior={isPhoneMissing ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={isPhoneMissing ? () => setFocus('customer.phone') : undefined}
      />
      <FormPhoneField
        control={control}
        name="customer.phone"
        labelHidden
        autoFocus={isPhoneMissing && !isNameMissing}
      />
    </>
  );
}
