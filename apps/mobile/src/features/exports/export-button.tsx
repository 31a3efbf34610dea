import { useLingui } from '@lingui/react/macro';
import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useIsOwner } from '../../session/membership-context';
import { IconButton } from '../../ui/icon-button';

export function ExportButton() {
  const { t } = useLingui();
  const router = useRouter();
  if (!useIsOwner()) {
    return null;
  }
  return (
    <IconButton
      icon={Download}
      label={t`Export records`}
      onPress={() => router.navigate('/business/export')}
    />
  );
}
