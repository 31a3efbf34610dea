import { useLingui } from '@lingui/react/macro';
import { PERMISSIONS } from '@shoe-repair/domain/permissions';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useMembership } from '../../session/membership-context';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { SectionHeader } from '../../ui/section-header';
import {
  BASE_ACCESS_MESSAGES,
  formatPermissions,
  PERMISSION_MESSAGES,
} from './permission-messages';

/** Tells an employee what they may do. */
export function OwnPermissionsSection() {
  const { t } = useLingui();
  const { permissions } = useMembership().member;
  const grantedMessages = permissions.map((permission) => PERMISSION_MESSAGES[permission]);
  const missingPermissions = PERMISSIONS.filter((permission) => !permissions.includes(permission));

  return (
    <>
      <SectionHeader title={t`What you can do`} />
      <RowGroup>
        {[BASE_ACCESS_MESSAGES, ...grantedMessages].map(({ title, description }) => (
          <ListRow
            key={title.id}
            leading={<IconCircle icon={Check} tone="success" />}
            title={t(title)}
            subtitle={t(description)}
          />
        ))}
        {missingPermissions.length > 0 && (
          <ListRow
            icon={Lock}
            title={t`Needs the owner's permission`}
            subtitle={formatPermissions(missingPermissions)}
          />
        )}
      </RowGroup>
    </>
  );
}
