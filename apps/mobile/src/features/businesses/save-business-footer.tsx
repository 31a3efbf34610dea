import { useLingui } from '@lingui/react/macro';
import type { updateBusinessEndpoint } from '@shoe-repair/contract/businesses';
import type { EndpointInput } from '@shoe-repair/contract/endpoint';
import { useRouter } from 'expo-router';
import { SaveButton } from '../../forms/save-button';
import { useDiscardConfirmation } from '../../forms/use-discard-confirmation';
import { Footer } from '../../ui/footer';
import { showSuccessToast } from '../../ui/toast';
import { useUpdateBusiness } from './business-queries';

type BusinessChanges = EndpointInput<typeof updateBusinessEndpoint>;

interface SaveBusinessFooterProps {
  hasUnsavedInput: boolean;
  /** The `handleSubmit` of a form whose output is the changes to save. */
  handleSubmit: (onValid: (changes: BusinessChanges) => void) => () => Promise<unknown>;
}

/** Saves a settings form and leaves its screen. Leaving without saving asks first. */
export function SaveBusinessFooter({ hasUnsavedInput, handleSubmit }: SaveBusinessFooterProps) {
  const { t } = useLingui();
  const router = useRouter();
  const updateBusiness = useUpdateBusiness();
  const { discardSheet, allowRemoval } = useDiscardConfirmation(hasUnsavedInput);

  function leaveScreen() {
    showSuccessToast(t`Your changes are saved.`);
    allowRemoval();
    router.back();
  }

  return (
    <>
      <Footer>
        <SaveButton
          label={t`Save`}
          pending={updateBusiness.isPending}
          onPress={handleSubmit((changes) =>
            updateBusiness.mutate(changes, { onSuccess: leaveScreen }),
          )}
        />
      </Footer>
      {discardSheet}
    </>
  );
}
