import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useDependencies } from '../../app-dependencies';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ScreenScrollView } from '../../ui/screen-scroll-view';
import { ReceiptScanner } from './receipt-scanner';
import { useCameraPermission } from './use-camera-permission';

export function ScanScreen() {
  const { t } = useLingui();
  const { urlOpener } = useDependencies();
  const isPermissionGranted = useCameraPermission();

  return (
    <Screen>
      <ScreenHeader title={t`Scan a code`} onClose={() => router.back()} />
      <ScreenScrollView>
        {isPermissionGranted === true && <ReceiptScanner />}
        {isPermissionGranted === false && (
          <EmptyState
            icon={Camera}
            title={t`Allow camera access`}
            message={t`To open a receipt from its QR code, allow this app to use the camera in Settings.`}
            action={{ label: t`Open Settings`, onPress: urlOpener.openAppSettings }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
