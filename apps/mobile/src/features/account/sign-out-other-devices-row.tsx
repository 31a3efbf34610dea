import { useLingui } from '@lingui/react/macro';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useIsOffline } from '../../api/use-is-offline';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ListRow } from '../../ui/list-row';
import { showSuccessToast } from '../../ui/toast';
import { useDeleteOtherSessions } from './account-queries';

export function SignOutOtherDevicesRow() {
  const { t } = useLingui();
  const isOffline = useIsOffline();
  const deleteOtherSessions = useDeleteOtherSessions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function reportSuccess() {
    setIsSheetVisible(false);
    showSuccessToast(t`Your other devices are signed out.`);
  }

  return (
    <>
      <ListRow
        icon={MonitorSmartphone}
        title={t`Sign out other devices`}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t`Sign out other devices?`}
        message={t`You stay signed in here, and your team is not affected. Photos that your other devices have not uploaded yet will be lost.`}
        confirmLabel={t`Sign them out`}
        pending={deleteOtherSessions.isPending}
        disabled={isOffline}
        onConfirm={() => deleteOtherSessions.mutate(undefined, { onSuccess: reportSuccess })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
