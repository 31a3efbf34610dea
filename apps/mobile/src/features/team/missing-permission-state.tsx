import { useLingui } from '@lingui/react/macro';
import type { Permission } from '@shoe-repair/domain/permissions';
import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../ui/empty-state';
import { PERMISSION_MESSAGES } from './permission-messages';

interface MissingPermissionStateProps {
  permission: Permission;
  title: string;
}

export function MissingPermissionState({ permission, title }: MissingPermissionStateProps) {
  const { t } = useLingui();
  const permissionName = t(PERMISSION_MESSAGES[permission].title);
  return (
    <EmptyState
      icon={Lock}
      title={title}
      message={t`Ask the owner to turn on “${permissionName}” for you.`}
    />
  );
}
