import { View } from 'react-native';

/** Scan with `fireEvent(screen.getByTestId('scanner'), 'scan', text)`. */
export function createFakeCodeScanner({ isPermissionGranted = true } = {}) {
  return {
    hasPermission: jest.fn(async () => isPermissionGranted),
    requestPermission: jest.fn(async () => isPermissionGranted),
    ScannerView: (props) => <View testID="scanner" {...props} />,
  };
}
