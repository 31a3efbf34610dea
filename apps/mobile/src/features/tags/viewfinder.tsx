import { useLingui } from '@lingui/react/macro';
import { DARK_COLORS } from '@shoe-repair/domain/color-tokens';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Scan from 'lucide-react-native/icons/scan';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScannerViewProps } from '../../adapters/code-scanner';
import { useDependencies } from '../../app-dependencies';
import { IconButton } from '../../ui/icon-button';
import { RADIUS, SPACING } from '../../ui/tokens';

const TARGET_SIZE = 280;

export function Viewfinder(scannerProps: Omit<ScannerViewProps, 'isTorchOn'>) {
  const { t } = useLingui();
  const { ScannerView } = useDependencies().codeScanner;
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.frame}>
      <ScannerView {...scannerProps} isTorchOn={isTorchOn} />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.target]}>
        <Scan size={TARGET_SIZE} strokeWidth={0.4} color={DARK_COLORS.accent} />
      </View>
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={isTorchOn ? t`Turn the light off` : t`Turn the light on`}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torchButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: TARGET_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: DARK_COLORS.fill,
  },
  target: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  torchButton: { position: 'absolute', end: SPACING.lg, bottom: SPACING.lg },
});
