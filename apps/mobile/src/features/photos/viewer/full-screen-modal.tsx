import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../../../ui/toast-host';

interface FullScreenModalProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is a separate window, with its own insets and outside the app's gesture root. */}
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
          {children}
          <ToastHost />
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
