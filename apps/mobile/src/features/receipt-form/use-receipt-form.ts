import { useEffect, useMemo } from 'react';
import { useFormContext, type UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useFormat } from '../../i18n/use-format';
import { useMembership } from '../../session/membership-context';
import { createReceiptFormSchema, type ReceiptFormOutput } from './receipt-form-schema';
import { receiptFormValuesSchema, type ReceiptFormValues } from './receipt-form-values';

export type ReceiptForm = UseFormReturn<ReceiptFormValues, unknown, ReceiptFormOutput>;

const FIELD_NAMES = receiptFormValuesSchema.keyof().options;

/** Pass the result to `FormProvider`; the fields read it with `useReceiptFormContext`. */
export function useReceiptForm(defaultValues: ReceiptFormValues): ReceiptForm {
  const format = useFormat();
  const { countryCode } = useMembership().business;
  const schema = useMemo(() => createReceiptFormSchema(format, countryCode), [format, countryCode]);
  // Fields mount out of screen order, so focusing the first registered error would scroll past
  // the topmost one.
  const form = useSchemaForm<ReceiptFormValues, ReceiptFormOutput>(schema, defaultValues, {
    shouldFocusError: false,
  });

  // One field can resolve another's error, and react-hook-form revalidates only the changed one.
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => revalidateErrors(form) }),
    [form],
  );
  return form;
}

export function useReceiptFormContext(): ReceiptForm {
  return useFormContext();
}

function revalidateErrors(form: ReceiptForm): void {
  const invalidNames = FIELD_NAMES.filter((name) => form.getFieldState(name).invalid);
  if (invalidNames.length > 0) {
    void form.trigger(invalidNames);
  }
}
