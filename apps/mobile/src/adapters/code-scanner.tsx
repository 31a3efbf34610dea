import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Fires repeatedly for as long as a QR code is in view. */
  onScan: (text: string) => void;
  onCameraError: () => void;
}

export interface CodeScanner {
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether the camera permission is granted. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent with the camera's picture. */
  ScannerView: ComponentType<ScannerViewProps>;
}

export const nativeCodeScanner: CodeScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  ScannerView,
};

function ScannerView({ isTorchOn, onScan, onCameraError }: ScannerViewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onCameraError}
      style={StyleSheet.absoluteFill}
    />
  );
}
