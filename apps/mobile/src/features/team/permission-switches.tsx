import { useLingui } from '@lingui/react/macro';
import { PERMISSIONS, type Permission } from '@shoe-repair/domain/permissions';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SwitchRow } from '../../ui/switch-row';
import { BASE_ACCESS_MESSAGES, PERMISSION_MESSAGES } from './permission-messages';

interface PermissionSwitchesProps {
  value: Permission[];
  onChange: (permissions: Permission[]) => void;
  disabled?: boolean;
  inset?: boolean;
}

export function PermissionSwitches({ value, onChange, disabled, inset }: PermissionSwitchesProps) {
  const { t } = useLingui();

  function setPermission(permission: Permission, isGranted: boolean) {
    onChange(isGranted ? [...value, permission] : value.filter((other) => other !== permission));
  }

  return (
    <RowGroup inset={inset}>
      <ListRow
        title={t(BASE_ACCESS_MESSAGES.title)}
        subtitle={t(BASE_ACCESS_MESSAGES.description)}
        trailing={
          <Badge tone="success" label={t({ message: 'Always', comment: 'Always allowed' })} />
        }
      />
      {PERMISSIONS.map((permission) => (
        <SwitchRow
          key={permission}
          title={t(PERMISSION_MESSAGES[permission].title)}
          subtitle={t(PERMISSION_MESSAGES[permission].description)}
          value={value.includes(permission)}
          disabled={disabled}
          onValueChange={(isGranted) => setPermission(permission, isGranted)}
        />
      ))}
    </RowGroup>
  );
}
