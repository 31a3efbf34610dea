import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ListRow } from '../../ui/list-row';

export function TeamRow() {
  const { t } = useLingui();
  const router = useRouter();
  return (
    <ListRow
      icon={UsersRound}
      title={t`Team`}
      subtitle={t`Employees and permissions`}
      onPress={() => router.navigate('/team')}
    />
  );
}
