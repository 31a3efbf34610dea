import { Trans, useLingui } from '@lingui/react/macro';
import type { Member } from '@shoe-repair/contract/team';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../api/use-is-offline';
import { Avatar } from '../../ui/avatar';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { PermissionSwitches } from './permission-switches';
import { RemovalCard } from './removal-card';
import { useRemoveMember, useUpdatePermissions } from './team-queries';

export function EmployeeDetails({ employee }: { employee: Member }) {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const updatePermissions = useUpdatePermissions(employee.id);
  const removeMember = useRemoveMember(employee.id);
  const memberName = employee.name;

  return (
    <ScreenScrollView>
      <View style={styles.header}>
        <Avatar name={memberName} size="large" accent />
        <Text role="heading" variant="title" align="center">
          {memberName}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          <Trans>Changes to permissions apply at once.</Trans>
        </Text>
      </View>
      <PermissionSwitches
        value={updatePermissions.isPending ? updatePermissions.variables : employee.permissions}
        disabled={isOffline}
        onChange={updatePermissions.mutate}
      />
      <RemovalCard
        icon={UserRoundMinus}
        label={t`Remove from team`}
        confirmation={{
          title: t`Remove ${memberName}?`,
          message: t`They lose access at once. Their name stays on the receipts and payments they took, and you can invite them again.`,
          confirmLabel: t({ message: 'Remove', context: 'team member' }),
        }}
        successMessage={t`${memberName} was removed from the team.`}
        mutation={removeMember}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
});
