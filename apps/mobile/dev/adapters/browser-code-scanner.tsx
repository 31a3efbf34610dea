import type { CodeScanner, ScannerViewProps } from '../../src/adapters/code-scanner';

/** Set `preview.cameraPermission` to `denied` in localStorage to see the refused state. */
function hasPermission() {
  return Promise.resolve(localStorage.getItem('preview.cameraPermission') !== 'denied');
}

export const browserCodeScanner: CodeScanner = {
  hasPermission,
  requestPermission: hasPermission,
  ScannerView,
};

/** A text field takes the place of the camera. */
function ScannerView({ onScan }: ScannerViewProps) {
  return (
    <input
      aria-label="Text of the QR code"
      placeholder="Preview: paste a status link"
      onChange={(event) => onScan(event.target.value)}
      style={{
        margin: 16,
        padding: 12,
        border: 0,
        borderRadius: 12,
        font: '14px Inter_400Regular',
      }}
    />
  );
}
