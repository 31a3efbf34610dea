import { useLingui } from '@lingui/react/macro';
import { updateAccountEndpoint } from '@shoe-repair/contract/account';
import { useState } from 'react';
import { FormSheet } from '../../forms/form-sheet';
import { FormTextField } from '../../forms/form-text-field';
import { SaveButton } from '../../forms/save-button';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useMembership } from '../../session/membership-context';
import { useUpdateAccount } from './account-queries';

/** Opens when mounted. Unmount it in `onDismissed`. */
export function MemberNameSheet({ onDismissed }: { onDismissed: () => void }) {
  const { t } = useLingui();
  const { member } = useMembership();
  const form = useSchemaForm(updateAccountEndpoint.input, { name: member.name });
  const updateAccount = useUpdateAccount();
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const submitForm = form.handleSubmit((changes) =>
    updateAccount.mutate(changes, { onSuccess: closeSheet }),
  );

  return (
    <FormSheet
      visible={isVisible}
      title={t`Change your name`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={closeSheet}
      onDismissed={onDismissed}
      footer={<SaveButton label={t`Save`} pending={updateAccount.isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t`Your name`}
        hint={t`Your team sees it in the history of each receipt.`}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
