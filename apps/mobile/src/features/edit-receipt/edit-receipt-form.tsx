import type { Item, Receipt } from '@shoe-repair/contract/receipt';
import { getFinalItems } from '@shoe-repair/domain/receipt-rules';
import { isActiveStatus } from '@shoe-repair/domain/receipt-status';
import { useState } from 'react';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { FormScrollView } from '../../ui/form-scroll-view';
import { AddItemButton } from '../receipt-form/add-item-button';
import { DatesField } from '../receipt-form/dates-field';
import { mergeFormValues } from '../receipt-form/merge-form-values';
import { NotesField } from '../receipt-form/notes-field';
import { useFormValuesFactory } from '../receipt-form/use-form-values-factory';
import { useReceiptForm } from '../receipt-form/use-receipt-form';
import { EditItemFields } from './edit-item-fields';
import { EditReceiptFooter } from './edit-receipt-footer';

/** Later values of `initialReceipt` are ignored, so that a refetch never replaces typed input. */
export function EditReceiptForm({ initialReceipt }: { initialReceipt: Receipt }) {
  const { convertToValues } = useFormValuesFactory();
  const [baseReceipt, setBaseReceipt] = useState(initialReceipt);
  const [initialValues] = useState(() => convertToValues(initialReceipt));
  const form = useReceiptForm(initialValues);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const canAddItems = isActiveStatus(baseReceipt.status);
  const savedPhotos = baseReceipt.items.flatMap((item) => item.photos);

  function canRemoveItem(itemIndex: number): boolean {
    const itemId = form.getValues(`items.${itemIndex}.id`);
    const storedItem = baseReceipt.items.find(({ id }) => id === itemId);
    return fields.length > 1 && storedItem?.status !== 'handedOver';
  }

  function findFinalItem(itemIndex: number): Item | undefined {
    const itemId = form.getValues(`items.${itemIndex}.id`);
    return getFinalItems(baseReceipt).find(({ id }) => id === itemId);
  }

  function rebaseForm(latestReceipt: Receipt) {
    const values = mergeFormValues(
      convertToValues(baseReceipt),
      form.getValues(),
      convertToValues(latestReceipt),
    );
    // Another device may have handed over an item whose description or services were edited here.
    const finalValues = convertToValues({ ...latestReceipt, items: getFinalItems(latestReceipt) });
    const items = values.items.map((item) => {
      const { description, services } = finalValues.items.find(({ id }) => id === item.id) ?? item;
      return { ...item, description, services };
    });
    form.reset({ ...values, items }, { keepDefaultValues: true });
    setBaseReceipt(latestReceipt);
  }

  return (
    <FormProvider {...form}>
      <FormScrollView submitCount={form.formState.submitCount}>
        <DatesField />
        {fields.map(({ id }, itemIndex) => (
          <EditItemFields
            key={id}
            itemIndex={itemIndex}
            hasHeading={fields.length > 1}
            savedPhotos={savedPhotos}
            finalItem={findFinalItem(itemIndex)}
            onRemove={canRemoveItem(itemIndex) ? remove : undefined}
          />
        ))}
        {canAddItems && <AddItemButton itemCount={fields.length} onAdd={append} />}
        <NotesField />
      </FormScrollView>
      <EditReceiptFooter receipt={baseReceipt} onConflict={rebaseForm} />
    </FormProvider>
  );
}
