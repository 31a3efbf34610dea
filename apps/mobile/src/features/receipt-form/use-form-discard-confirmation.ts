import { useFormState } from 'react-hook-form';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { usePhotoQueue } from '../photos/photo-queue-context';
import { useReceiptFormContext } from './use-receipt-form';

/** Asks before a changed receipt form is left, and deletes its unsaved photos if it is. */
export function useFormDiscardConfirmation({ hasUnsavedDefaults = false } = {}) {
  const { control, getValues } = useReceiptFormContext();
  const { isDirty } = useFormState({ control });
  const photoQueue = usePhotoQueue();
  return useDiscardConfirmation(isDirty || hasUnsavedDefaults, () =>
    photoQueue.discardPhotos(getValues('items').flatMap((item) => item.photoIds)),
  );
}
