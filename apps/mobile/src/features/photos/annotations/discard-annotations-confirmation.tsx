import { useLingui } from '@lingui/react/macro';
import { Button } from '../../../ui/button';
import { ConfirmationFooter } from '../viewer/confirmation-footer';

interface DiscardAnnotationsConfirmationProps {
  onCancel: () => void;
  onDiscard: () => void;
}

export function DiscardAnnotationsConfirmation({
  onCancel,
  onDiscard,
}: DiscardAnnotationsConfirmationProps) {
  const { t } = useLingui();
  return (
    <ConfirmationFooter
      title={t`Discard your changes?`}
      message={t`What you entered has not been saved.`}
    >
      <Button variant="secondary" label={t`Keep editing`} onPress={onCancel} />
      <Button variant="danger" label={t`Discard`} onPress={onDiscard} />
    </ConfirmationFooter>
  );
}
