import { idSchema } from '@shoe-repair/contract/field-schemas';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { z } from 'zod';
import { useDependencies } from '../../app-dependencies';
import { readStoredJson, writeStoredJson } from '../../storage/stored-json';
import { receiptFormValuesSchema } from '../receipt-form/receipt-form-values';
import type { ReceiptForm } from '../receipt-form/use-receipt-form';

// Android may end the app while the camera is open, so the form is also kept on the device.
const STORAGE_KEY = 'app.quickReceipt';
const QUERY_KEY = ['storedQuickReceipt'];

const quickReceiptSchema = z.object({
  values: receiptFormValuesSchema,
  /** The receipts that "Save and next pair" has saved before this one. */
  receiptBatch: z.array(z.object({ id: idSchema, number: z.int(), customerId: idSchema })),
});
export type QuickReceipt = z.output<typeof quickReceiptSchema>;
export type ReceiptBatch = QuickReceipt['receiptBatch'];

/** `data` is the form that was open when the app last ended, or `null`. */
export function useStoredQuickReceiptQuery() {
  const { keyValueStorage } = useDependencies();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readStoredJson(keyValueStorage, STORAGE_KEY, quickReceiptSchema),
    networkMode: 'always',
    staleTime: 'static',
  });
}

export function useDeleteStoredQuickReceipt(): () => void {
  const { keyValueStorage } = useDependencies();
  const queryClient = useQueryClient();
  return useCallback(() => {
    queryClient.setQueryData(QUERY_KEY, null);
    void keyValueStorage.removeItem(STORAGE_KEY);
  }, [queryClient, keyValueStorage]);
}

/** Stores `form` on every change, and deletes it when the user leaves the screen. */
export function useQuickReceiptPersistence(form: ReceiptForm, receiptBatch: ReceiptBatch): void {
  const { keyValueStorage } = useDependencies();
  const deleteStoredQuickReceipt = useDeleteStoredQuickReceipt();
  const navigation = useNavigation();

  useEffect(() => {
    function storeForm() {
      void writeStoredJson(keyValueStorage, STORAGE_KEY, {
        values: form.getValues(),
        receiptBatch,
      });
    }
    if (receiptBatch.length > 0) {
      storeForm();
    }
    return form.subscribe({ formState: { values: true }, callback: storeForm });
  }, [form, receiptBatch, keyValueStorage]);

  useEffect(() => {
    const unsubscribe = navigation.addListener('removed', deleteStoredQuickReceipt);
    // expo-router emits `removed` after this cleanup has run.
    return () => queueMicrotask(unsubscribe);
  }, [navigation, deleteStoredQuickReceipt]);
}
