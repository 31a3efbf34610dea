import { useState } from 'react';
import { useMembership } from '../../session/membership-context';
import { Avatar } from '../../ui/avatar';
import { ListRow } from '../../ui/list-row';
import { MemberNameSheet } from './member-name-sheet';

export function ProfileRow() {
  const { member, user } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        leading={<Avatar name={member.name} accent />}
        title={member.name}
        subtitle={user.email}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <MemberNameSheet onDismissed={() => setIsEditing(false)} />}
    </>
  );
}
