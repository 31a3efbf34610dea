import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useIsOwner } from '../../session/membership-context';
import { ListRow } from '../../ui/list-row';
import { useDeletionScheduleQuery } from './account-deletion-queries';

export function AccountDeletionRow() {
  const { t } = useLingui();
  const isOwner = useIsOwner();
  const erasureAt = useDeletionScheduleQuery().data?.accountErasureAt;
  return (
    <ListRow
      icon={Trash}
      destructive
      title={isOwner ? t`Delete business and account` : t`Delete account`}
      subtitle={erasureAt ? t`Scheduled. You can still withdraw the request.` : undefined}
      onPress={() => router.navigate('/account-deletion')}
    />
  );
}
