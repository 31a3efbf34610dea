import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@shoe-repair/contract/api-error';
import type { Service } from '@shoe-repair/contract/catalog';
import { nameSchema } from '@shoe-repair/contract/field-schemas';
import { z } from 'zod';
import { getErrorMessage, showApiErrorToast } from '../../api/error-messages';
import { useRequestId } from '../../api/use-request-id';
import { useDependencies } from '../../app-dependencies';
import { createAmountOrZeroSchema } from '../../forms/amount-text-schema';
import { useSchemaForm } from '../../forms/use-schema-form';
import { useFormat } from '../../i18n/use-format';
import { useCreateService, useUpdateService } from './catalog-queries';

/** Edits `service`, or creates a service if it is undefined. A blank price is saved as 0. */
export function useServiceForm(service: Service | undefined, onSaved: () => void) {
  const { t } = useLingui();
  const { haptics } = useDependencies();
  const format = useFormat();
  const { requestId } = useRequestId();
  const form = useSchemaForm(
    z.object({
      name: nameSchema,
      listPrice: createAmountOrZeroSchema(format),
    }),
    {
      name: service?.name ?? '',
      listPrice: service?.listPrice ? format.formatAmountInput(service.listPrice) : '',
    },
  );

  const callbacks = {
    onSaved() {
      haptics.playConfirmation();
      onSaved();
    },
    onError(error: Error) {
      if (!hasErrorCode(error, 'serviceNameInUse')) {
        showApiErrorToast(error);
        return;
      }
      const message = error.details.archived
        ? t`An archived service has this name. Restore it from Archived instead.`
        : getErrorMessage(error);
      form.setError('name', { message }, { shouldFocus: true });
    },
  };
  const createService = useCreateService(callbacks);
  const updateService = useUpdateService(callbacks);

  const submitForm = form.handleSubmit(({ name, listPrice }) => {
    if (service) {
      // Omitting an unchanged field keeps a change that another member made in the meantime.
      updateService.mutate({
        serviceId: service.id,
        name: name === service.name ? undefined : name,
        listPrice: listPrice === service.listPrice ? undefined : listPrice,
      });
    } else {
      createService.mutate({ id: requestId, name, listPrice });
    }
  });
  return { form, submitForm, isPending: createService.isPending || updateService.isPending };
}
