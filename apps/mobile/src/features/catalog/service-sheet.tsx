import { Trans, useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import { useState } from 'react';
import { FormAmountField } from '../../forms/form-amount-field';
import { FormSheet } from '../../forms/form-sheet';
import { FormTextField } from '../../forms/form-text-field';
import { SaveButton } from '../../forms/save-button';
import { useHasPermission } from '../../session/membership-context';
import { ButtonRow } from '../../ui/button-row';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { ArchiveServiceButton } from './archive-service-button';
import { useServiceForm } from './use-service-form';

interface ServiceSheetProps {
  /** Omitted for a new service. */
  service?: Service;
  onDismissed: () => void;
}

/** Opens when mounted. Unmount it in `onDismissed`. */
export function ServiceSheet({ service, onDismissed }: ServiceSheetProps) {
  const { t } = useLingui();
  const canManageServices = useHasPermission('manageServices');
  const [isVisible, setIsVisible] = useState(true);
  const closeSheet = () => setIsVisible(false);
  const { form, submitForm, isPending } = useServiceForm(service, closeSheet);

  return (
    <FormSheet
      visible={isVisible && canManageServices}
      title={service ? t`Edit service` : t`New service`}
      hasUnsavedInput={form.formState.isDirty}
      onClose={closeSheet}
      onDismissed={onDismissed}
      footer={
        <ButtonRow>
          {service && <ArchiveServiceButton service={service} onArchived={closeSheet} />}
          <SaveButton label={t`Save`} pending={isPending} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t`Service name`}
        placeholder={t`For example, Zipper repair`}
        autoFocus={!service}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('listPrice')}
      />
      <Card inset>
        <FormAmountField
          control={form.control}
          name="listPrice"
          label={t`List price`}
          placeholder="0"
          autoFocus={Boolean(service)}
        />
        <Text variant="small" color="textMuted">
          <Trans>Filled in on new receipts. Past receipts keep their names and prices.</Trans>
        </Text>
      </Card>
    </FormSheet>
  );
}
