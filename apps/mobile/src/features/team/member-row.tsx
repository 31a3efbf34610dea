import { useLingui } from '@lingui/react/macro';
import type { Member } from '@shoe-repair/contract/team';
import { useRouter } from 'expo-router';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { formatPermissions } from './permission-messages';

export function MemberRow({ member }: { member: Member }) {
  const { t } = useLingui();
  const router = useRouter();
  const isOwner = member.role === 'owner';
  return (
    <ListRow
      leading={<Avatar name={member.name} accent={isOwner} />}
      title={member.name}
      subtitle={isOwner ? t`Owner, with full access` : formatPermissions(member.permissions)}
      onPress={isOwner ? undefined : () => router.navigate(`/team/members/${member.id}`)}
    />
  );
}
