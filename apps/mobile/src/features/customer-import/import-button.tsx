import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useHasPermission } from '../../session/membership-context';
import { IconButton } from '../../ui/icon-button';

export function ImportButton() {
  const { t } = useLingui();
  const router = useRouter();
  if (!useHasPermission('manageCustomers')) {
    return null;
  }
  return (
    <IconButton
      icon={FileUp}
      label={t`Import customers`}
      onPress={() => router.navigate('/customers/import')}
    />
  );
}
