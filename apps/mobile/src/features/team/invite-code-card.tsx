import { Trans } from '@lingui/react/macro';
import type { Invite } from '@shoe-repair/contract/team';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useMembership } from '../../session/membership-context';
import { Card } from '../../ui/card';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { AwningIllustration } from '../businesses/awning-illustration';
import { formatInviteCode } from './format-invite-code';

export function InviteCodeCard({ invite }: { invite: Invite }) {
  const businessName = useMembership().business.name;
  const expiryTime = useFormat().formatDateTime(invite.expiresAt, 'weekdayDayMonth');
  return (
    <Card padded={false}>
      <AwningIllustration />
      <View style={styles.content}>
        <Text variant="heading" align="center">
          <Trans>Join {businessName}</Trans>
        </Text>
        <Tag label={formatInviteCode(invite.inviteCode)} size="xlarge" />
        <Text variant="small" color="textMuted" align="center">
          <Trans>For one person, until {expiryTime}</Trans>
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
});
