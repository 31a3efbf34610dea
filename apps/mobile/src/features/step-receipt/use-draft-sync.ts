import { hasErrorCode } from '@shoe-repair/contract/api-error';
import {
  finishDraftEndpoint,
  getDraftEndpoint,
  saveDraftEndpoint,
  type Draft,
} from '@shoe-repair/contract/drafts';
import { clampPosition, type DraftPosition } from '@shoe-repair/domain/draft-steps';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApi } from '../../api/use-api';
import { useFormat } from '../../i18n/use-format';
import { useMembership } from '../../session/membership-context';
import { usePhotoQueue } from '../photos/photo-queue-context';
import { isSameValue, mergeFormValues } from '../receipt-form/merge-form-values';
import {
  createFormContentSchema,
  type ReceiptFormOutput,
} from '../receipt-form/receipt-form-schema';
import {
  receiptFormValuesSchema,
  type ReceiptFormValues,
} from '../receipt-form/receipt-form-values';
import { useFormValuesFactory } from '../receipt-form/use-form-values-factory';
import { useReceiptFormContext } from '../receipt-form/use-receipt-form';

/** What another device has done to the draft. */
export type RemoteChange = 'edited' | 'discarded' | 'finished';
export type DraftSync = ReturnType<typeof useDraftSync>;

/** Writes the form to its draft, one request at a time, and merges in other devices' changes. */
export function useDraftSync(initialDraft: Draft | null, initialValues: ReceiptFormValues) {
  const form = useReceiptFormContext();
  const { callEndpoint } = useApi();
  const format = useFormat();
  const { countryCode } = useMembership().business;
  const photoQueue = usePhotoQueue();
  const { convertToValues } = useFormValuesFactory();
  const draftId = useWatch({ control: form.control, name: 'id' });
  const schema = useMemo(() => createFormContentSchema(format, countryCode), [format, countryCode]);
  const [savedDraft, setSavedDraft] = useState(initialDraft);
  const [remoteChange, setRemoteChange] = useState<RemoteChange | null>(null);
  // A queued request starts before the next render, so it cannot read these from state.
  const baseRef = useRef({ version: initialDraft?.version ?? 0, values: initialValues });

  function setBase(draft: Draft, values: ReceiptFormValues) {
    baseRef.current = { version: draft.version, values };
    // A draft stores no payment, so an entered payment remains unsaved input.
    form.resetDefaultValues({ ...values, payment: initialValues.payment });
    photoQueue.attachPhotos(draft);
    setSavedDraft(draft);
  }

  function mergeDraft(latestDraft: Draft) {
    const values = form.getValues();
    const latestValues = convertToValues(latestDraft);
    const mergedValues = mergeFormValues(baseRef.current.values, values, latestValues);
    // Nothing differs when the conflict was this form's own save, whose response was lost.
    if (!isSameValue(schema.safeParse(values).data, schema.safeParse(mergedValues).data ?? null)) {
      form.reset(mergedValues, { keepDefaultValues: true });
      setRemoteChange('edited');
    }
    setBase(latestDraft, latestValues);
  }

  /** Passes the base version to `sendRequest`. After a failure, the base is current again. */
  async function runWrite<Result>(id: string, sendRequest: (version: number) => Promise<Result>) {
    const { version, values } = baseRef.current;
    try {
      return await sendRequest(values.id === id ? version : 0);
    } catch (error) {
      if (hasErrorCode(error, 'versionConflict')) {
        mergeDraft(await callEndpoint(getDraftEndpoint, { id }));
      } else if (hasErrorCode(error, 'notFound')) {
        baseRef.current = { version: 0, values };
        setSavedDraft(null);
        setRemoteChange('discarded');
      } else if (hasErrorCode(error, 'invalidStatus')) {
        setRemoteChange('finished');
      }
      throw error;
    }
  }

  const saveMutation = useMutation({
    scope: { id: draftId },
    async mutationFn(enteredPosition: DraftPosition) {
      // Parsing copies the values, which the form goes on changing in place.
      const values = receiptFormValuesSchema.parse(form.getValues());
      const position = clampPosition(enteredPosition, values.items.length);
      const draft = await runWrite(values.id, (version) =>
        callEndpoint(saveDraftEndpoint, { ...schema.parse(values), position, version }),
      );
      setBase(draft, values);
    },
    retry: (retryCount, error) => retryCount === 0 && hasErrorCode(error, 'versionConflict'),
    retryDelay: 0,
    // `status` shows a failure, in place of the default toast.
    onError: undefined,
  });

  const finishMutation = useMutation({
    scope: { id: draftId },
    mutationFn: (input: ReceiptFormOutput) =>
      runWrite(input.id, (version) => callEndpoint(finishDraftEndpoint, { ...input, version })),
    onError: undefined,
  });

  return {
    draftId,
    savedPhotos: savedDraft?.items.flatMap((item) => item.photos) ?? [],
    hasSavedDraft: savedDraft !== null,
    remoteChange,
    status: saveMutation.status,
    /** A draft may be incomplete, but each of its fields must be readable. */
    canSaveDraft: () => schema.safeParse(form.getValues()).success,
    saveDraft(...parameters: Parameters<typeof saveMutation.mutate>) {
      setRemoteChange(null);
      saveMutation.mutate(...parameters);
    },
    finishDraft: finishMutation.mutateAsync,
  };
}
