import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { Keyboard } from 'react-native';
import { IconButton } from '../../ui/icon-button';

export function ScanButton() {
  const { t } = useLingui();
  return (
    <IconButton icon={ScanLine} label={t`Scan a code`} variant="ghost" onPress={openScanner} />
  );
}

function openScanner() {
  Keyboard.dismiss();
  router.navigate('/scan');
}
