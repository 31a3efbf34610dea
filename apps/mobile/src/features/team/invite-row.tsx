import { useLingui } from '@lingui/react/macro';
import type { Invite } from '@shoe-repair/contract/team';
import { useRouter } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useFormat } from '../../i18n/use-format';
import { IconCircle } from '../../ui/icon-circle';
import { ListRow } from '../../ui/list-row';
import { formatInviteCode } from './format-invite-code';

export function InviteRow({ invite }: { invite: Invite }) {
  const { t } = useLingui();
  const router = useRouter();
  const expiryTime = useFormat().formatDateTime(invite.expiresAt, 'weekdayDayMonth');
  return (
    <ListRow
      leading={<IconCircle icon={KeyRound} tone="accent" />}
      title={formatInviteCode(invite.inviteCode)}
      subtitle={t`Valid until ${expiryTime}`}
      onPress={() => router.navigate(`/team/invites/${invite.id}`)}
    />
  );
}
