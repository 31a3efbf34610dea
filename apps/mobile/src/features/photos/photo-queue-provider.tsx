import { t } from '@lingui/core/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { showApiErrorToast } from '../../api/error-messages';
import { useApi } from '../../api/use-api';
import { useDependencies } from '../../app-dependencies';
import { useSession } from '../../session/session-context';
import { showErrorToast } from '../../ui/toast';
import { getReceiptQueryKey, storeReceipt } from '../receipts/receipt-cache';
import { PhotoQueueContext } from './photo-queue-context';
import { createPhotoQueue } from './queue/create-photo-queue';

export function PhotoQueueProvider({ children }: { children: ReactNode }) {
  const dependencies = useDependencies();
  const api = useApi();
  const { refreshAccount } = useSession();
  const queryClient = useQueryClient();
  const [photoQueue] = useState(() =>
    createPhotoQueue({
      dependencies,
      api,
      onDeclared: (receipt) => storeReceipt(queryClient, receipt),
      onUploaded: (receiptId) =>
        queryClient.invalidateQueries({ queryKey: getReceiptQueryKey(receiptId) }),
      onUploadFailed(error) {
        showUploadErrorToast(error);
        // Uploads bypass `callEndpoint`, which is what detects an ended session or membership.
        void refreshAccount();
      },
      onEncodingFailed: () =>
        showErrorToast(t`That photo could not be read. Take it again or choose another.`),
    }),
  );

  useEffect(() => {
    const abortController = new AbortController();
    void photoQueue.startUploads(abortController.signal);
    return () => abortController.abort();
  }, [photoQueue]);

  return <PhotoQueueContext value={photoQueue}>{children}</PhotoQueueContext>;
}

function showUploadErrorToast(error: unknown): void {
  if (hasErrorCode(error, 'photoLimitExceeded', 'invalidPhoto')) {
    showApiErrorToast(error);
  } else {
    showErrorToast(t`A photo could not be uploaded. It is kept on this device.`);
  }
}
