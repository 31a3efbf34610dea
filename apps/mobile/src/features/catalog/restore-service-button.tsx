import { useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import { SaveButton } from '../../forms/save-button';
import { showSuccessToast } from '../../ui/toast';
import { useUpdateService } from './catalog-queries';

export function RestoreServiceButton({ service }: { service: Service }) {
  const { t } = useLingui();
  const serviceName = service.name;
  const updateService = useUpdateService({
    onSaved: () => showSuccessToast(t`${serviceName} is offered again.`),
  });
  return (
    <SaveButton
      variant="secondary"
      compact
      label={t({ message: 'Restore', comment: 'Takes a service out of the archive' })}
      aria-label={t`Restore ${serviceName}`}
      pending={updateService.isPending}
      onPress={() => updateService.mutate({ serviceId: service.id, archived: false })}
    />
  );
}
