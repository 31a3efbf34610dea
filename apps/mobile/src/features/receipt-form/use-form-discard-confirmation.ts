import { useFormState } from 'react-hook-form';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { usePhotoQueue } from '../photos/photo-queue-context';
import { useReceiptFormContext } from './use-receipt-form';

/** Asks before a changed receipt form is left, and deletes its unsent photos if it is. */
export function useFormDiscardConfirmation({ hasUnsavedDefaults = false } = {}) {
  const { control, getValues } = useReceiptFormContext();
  const { isDirty, isSubmitted } = useFormState({ control });
  const photoQueue = usePhotoQueue();

  function discardUnsentPhotos() {
    // A save without a response may have declared the photos. If it has not, they expire.
    if (!isSubmitted) {
      photoQueue.discardPhotos(getValues('items').flatMap((item) => item.photoIds));
    }
  }

  return useDiscardConfirmation(isDirty || hasUnsavedDefaults, discardUnsentPhotos);
}
