import { useLingui } from '@lingui/react/macro';
import type { Permission } from '@shoe-repair/domain/permissions';
import { useRouter } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useRequestId } from '../../api/use-request-id';
import { SaveButton } from '../../forms/save-button';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { PermissionSwitches } from './permission-switches';
import { useCreateInvite } from './team-queries';

/** Asks for the new employee's permissions in a sheet, then opens the created invite. */
export function CreateInviteButton() {
  const { t } = useLingui();
  const router = useRouter();
  const createInvite = useCreateInvite();
  const { requestId, renewRequestId } = useRequestId();
  const [permissions, setPermissions] = useState<Permission[]>([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  // An invite's permissions are fixed, so other permissions make another invite.
  function changePermissions(nextPermissions: Permission[]) {
    setPermissions(nextPermissions);
    renewRequestId();
  }

  function openSheet() {
    createInvite.reset();
    changePermissions([]);
    setIsSheetVisible(true);
  }

  function openCreatedInvite() {
    if (createInvite.isSuccess) {
      router.navigate(`/team/invites/${createInvite.data.id}`);
    }
  }

  return (
    <>
      <Button label={t`Invite an employee`} icon={UserRoundPlus} onPress={openSheet} />
      <Sheet
        visible={isSheetVisible}
        title={t`What can they do?`}
        onClose={closeSheet}
        onDismissed={openCreatedInvite}
        footer={
          <SaveButton
            label={t`Create invite code`}
            pending={createInvite.isPending}
            onPress={() =>
              createInvite.mutate({ id: requestId, permissions }, { onSuccess: closeSheet })
            }
          />
        }
      >
        <PermissionSwitches
          inset
          value={permissions}
          disabled={createInvite.isPending}
          onChange={changePermissions}
        />
      </Sheet>
    </>
  );
}
