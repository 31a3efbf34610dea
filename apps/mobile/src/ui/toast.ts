import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastType = 'success' | 'error';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const DURATIONS_MS = { success: 2_500, error: 5_000, withAction: 8_000 };

let activeToast: ToastShowParams | null = null;

function showToast(type: ToastType, message: string, action?: ToastAction): void {
  const toast: ToastShowParams = {
    type,
    text1: message,
    props: { action },
    visibilityTime: action ? DURATIONS_MS.withAction : DURATIONS_MS[type],
    onHide: () => {
      if (activeToast === toast) {
        activeToast = null;
      }
    },
  };
  activeToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  showToast('error', message, action);
}

/** Shows the active toast, if any, in the topmost mounted `ToastHost`. */
export function restoreActiveToast(): void {
  if (activeToast) {
    Toast.show(activeToast);
  }
}
