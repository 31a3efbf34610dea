import { useLingui } from '@lingui/react/macro';
import { parseStatusToken } from '@shoe-repair/domain/status-link';
import { router } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { useDependencies } from '../../app-dependencies';
import { ErrorState } from '../../ui/error-state';
import { ScanStatus } from './scan-status';
import { useScannedReceiptQuery } from './tag-queries';
import { Viewfinder } from './viewfinder';

/** Keeps scanning until a code belongs to a receipt, then replaces the screen with that receipt. */
export function ReceiptScanner() {
  const { t } = useLingui();
  const { haptics } = useDependencies();
  const [scannedText, setScannedText] = useState('');
  const [hasCameraError, setHasCameraError] = useState(false);
  const token = parseStatusToken(scannedText);
  const receiptQuery = useScannedReceiptQuery(token);
  const receiptId = receiptQuery.data?.id;

  useEffect(() => {
    if (receiptId) {
      haptics.playConfirmation();
      router.replace(`/receipts/${receiptId}`);
    }
  }, [receiptId, haptics]);

  if (hasCameraError) {
    return (
      <ErrorState
        icon={CameraOff}
        title={t`The camera is not available`}
        message={t`Try again, or search for the number on the tag.`}
        onRetry={() => setHasCameraError(false)}
      />
    );
  }
  return (
    <>
      <Viewfinder onScan={setScannedText} onCameraError={() => setHasCameraError(true)} />
      <ScanStatus isForeignCode={scannedText !== '' && token === null} query={receiptQuery} />
    </>
  );
}
