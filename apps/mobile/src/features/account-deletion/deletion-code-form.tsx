import { Trans, useLingui } from '@lingui/react/macro';
import { requestDeletionEndpoint } from '@shoe-repair/contract/account-deletion';
import { SaveButton } from '../../forms/save-button';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useAccountQuery } from '../../session/use-account-query';
import { Text } from '../../ui/text';
import { showSuccessToast } from '../../ui/toast';
import { EmailCodeField } from '../auth/email-code-field';
import { useRequestDeletion, useSendDeletionCode } from './account-deletion-queries';

interface DeletionCodeFormProps {
  submitLabel: string;
  onRequested: () => void;
}

export function DeletionCodeForm({ submitLabel, onRequested }: DeletionCodeFormProps) {
  const { t } = useLingui();
  const email = useAccountQuery().data?.user.email;
  const form = useSchemaForm(requestDeletionEndpoint.input, { code: '' });
  const deletionRequest = useRequestDeletion((message) => form.setError('code', { message }));
  const resendCode = useSendDeletionCode(() => {
    form.reset();
    showSuccessToast(t`A new code is on its way.`);
  });
  const submitForm = form.handleSubmit(({ code }) =>
    deletionRequest.mutate(code, { onSuccess: onRequested }),
  );

  return (
    <>
      <Text color="textMuted">
        <Trans>To confirm, enter the code we sent to {email}.</Trans>
      </Text>
      <EmailCodeField control={form.control} name="code" />
      <SaveButton
        variant="danger"
        label={submitLabel}
        pending={deletionRequest.isPending}
        onPress={submitForm}
      />
      <SaveButton
        variant="ghost"
        compact
        label={t`Send a new code`}
        pending={resendCode.isPending}
        onPress={() => resendCode.mutate()}
      />
    </>
  );
}
