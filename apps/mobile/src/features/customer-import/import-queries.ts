import {
  getImportProgressEndpoint,
  importCustomersEndpoint,
  type ColumnMapping,
} from '@shoe-repair/contract/customer-import';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../api/use-api';
import { CUSTOMERS_QUERY_KEY } from '../receipts/receipt-cache';
import type { ImportFile } from './use-import-file';

const PREVIEW_QUERY_KEY = ['importPreview'];
const PROGRESS_POLL_INTERVAL_MILLISECONDS = 500;

/** The user's corrections. The server detects whatever is omitted. */
export interface ImportOptions {
  hasHeader?: boolean;
  mapping?: ColumnMapping;
  prefersNationalPhones?: boolean;
}

function buildImportInput({ name, content }: ImportFile, { mapping, ...options }: ImportOptions) {
  return {
    ...options,
    content,
    fileName: name,
    nameColumns: mapping?.name.join(','),
    phoneColumns: mapping?.phone.join(','),
    notesColumns: mapping?.notes.join(','),
  };
}

export function useImportPreviewQuery(file: ImportFile, options: ImportOptions) {
  const { callEndpoint } = useApi();
  return useQuery({
    queryKey: [...PREVIEW_QUERY_KEY, file.id, options],
    queryFn: () =>
      callEndpoint(importCustomersEndpoint, { ...buildImportInput(file, options), dryRun: true }),
    placeholderData: keepPreviousData,
    // Each request uploads the whole file.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useImportCustomers(file: ImportFile, options: ImportOptions) {
  const { callEndpoint } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (importId: string) =>
      callEndpoint(importCustomersEndpoint, { ...buildImportInput(file, options), importId }),
    gcTime: 0,
    onSettled(_result, error) {
      void queryClient.invalidateQueries({ queryKey: CUSTOMERS_QUERY_KEY });
      // A failed import may have added some rows, which the preview must now list as known.
      if (error) {
        void queryClient.invalidateQueries({ queryKey: PREVIEW_QUERY_KEY });
      }
    },
  });
}

export function useImportedCount(importId: string): number {
  const { callEndpoint } = useApi();
  const { data } = useQuery({
    queryKey: ['importProgress', importId],
    queryFn: () => callEndpoint(getImportProgressEndpoint, { importId }),
    refetchInterval: PROGRESS_POLL_INTERVAL_MILLISECONDS,
    gcTime: 0,
  });
  return data?.createdCount ?? 0;
}
