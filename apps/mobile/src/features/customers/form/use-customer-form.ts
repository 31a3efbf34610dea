import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  customerContentSchema,
  customerSchema,
  type Customer,
} from '@shoe-repair/contract/customer-directory';
import { customerContactSchema, type CustomerContact } from '@shoe-repair/contract/customers';
import { useState } from 'react';
import { showApiErrorToast } from '../../../api/error-messages';
import { createContactSchema } from '../../../forms/contact-schema';
import { useSchemaForm } from '../../../forms/use-schema-form';
import { useFormat, type Format } from '../../../i18n/use-format';
import { useMembership } from '../../../session/membership-context';
import { useSaveCustomer } from '../customer-queries';

function getFormValues(customer: Customer | undefined, format: Format) {
  if (!customer) {
    return { name: '', phone: '', notes: '' };
  }
  const { name, phone, notes } = customer;
  return { name, phone: phone && format.formatPhone(phone), notes: notes ?? '' };
}

export function useCustomerForm(initialCustomer: Customer | undefined) {
  const { t } = useLingui();
  const format = useFormat();
  const { countryCode } = useMembership().business;
  // A background refetch must not advance the version past the one whose values the user saw.
  const [openedCustomer] = useState(initialCustomer);
  const [conflictingCustomer, setConflictingCustomer] = useState<Customer>();
  const [phoneOwnerId, setPhoneOwnerId] = useState<string>();
  const form = useSchemaForm(
    customerContentSchema.extend(createContactSchema(countryCode).shape),
    getFormValues(openedCustomer, format),
  );

  /** Keeps the edited fields and takes the others from `customer`, which the next save updates. */
  function mergeStoredCustomer(customer: Customer) {
    setConflictingCustomer(customer);
    form.reset(getFormValues(customer, format), { keepDirtyValues: true });
  }

  function showPhoneOwner({ id, name: customerName }: CustomerContact) {
    setPhoneOwnerId(id);
    const message = t`This number belongs to ${customerName}`;
    form.setError('phone', { type: 'phoneInUse', message }, { shouldFocus: true });
  }

  const saveCustomer = useSaveCustomer(conflictingCustomer ?? openedCustomer, (error) => {
    if (hasErrorCode(error, 'phoneInUse')) {
      showPhoneOwner(customerContactSchema.parse(error.details.customer));
      return;
    }
    if (hasErrorCode(error, 'versionConflict', 'idConflict')) {
      mergeStoredCustomer(customerSchema.parse(error.details.customer));
    }
    showApiErrorToast(error);
  });

  const { dirtyFields, errors } = form.formState;
  return {
    form,
    saveCustomer,
    conflictingCustomer,
    phoneOwnerId: errors.phone?.type === 'phoneInUse' ? phoneOwnerId : undefined,
    // `keepDirtyValues` requires a subscription to `dirtyFields`, which `isDirty` does not create.
    hasUnsavedInput: Object.values(dirtyFields).some(Boolean),
  };
}
