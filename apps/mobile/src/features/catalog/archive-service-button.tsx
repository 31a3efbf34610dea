import { useLingui } from '@lingui/react/macro';
import type { Service } from '@shoe-repair/contract/catalog';
import Archive from 'lucide-react-native/icons/archive';
import { SaveButton } from '../../forms/save-button';
import { showSuccessToast } from '../../ui/toast';
import { useUpdateService } from './catalog-queries';

interface ArchiveServiceButtonProps {
  service: Service;
  onArchived: () => void;
}

export function ArchiveServiceButton({ service, onArchived }: ArchiveServiceButtonProps) {
  const { t } = useLingui();
  const serviceName = service.name;
  const updateService = useUpdateService({
    onSaved() {
      showSuccessToast(t`${serviceName} was moved to Archived.`);
      onArchived();
    },
  });
  return (
    <SaveButton
      variant="secondary"
      icon={Archive}
      label={t({ message: 'Archive', comment: 'Verb: stops offering a service' })}
      pending={updateService.isPending}
      onPress={() => updateService.mutate({ serviceId: service.id, archived: true })}
    />
  );
}
