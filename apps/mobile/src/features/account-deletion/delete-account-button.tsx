import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../ui/button';

/** For users without a business, who cannot open My business. */
export function DeleteAccountButton() {
  const { t } = useLingui();
  return (
    <Button
      variant="ghost"
      compact
      icon={Trash}
      label={t`Delete account`}
      onPress={() => router.navigate('/delete-account')}
    />
  );
}
