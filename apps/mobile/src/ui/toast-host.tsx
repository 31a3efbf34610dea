import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { restoreActiveToast, type ToastAction, type ToastType } from './toast';
import { ToastCard } from './toast-card';
import { SPACING } from './tokens';

function renderToast(type: ToastType, params: ToastConfigParams<{ action?: ToastAction }>) {
  // The library keeps a hidden toast mounted off screen, where a screen reader would reach it.
  if (!params.isVisible) {
    return null;
  }
  return (
    <ToastCard
      type={type}
      message={params.text1}
      action={params.props.action}
      onHide={params.hide}
    />
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => renderToast('success', params),
  error: (params) => renderToast('error', params),
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

/** Mount as the last child of the app's root and of each native modal, which covers the root. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  // A toast outlives the modal that it was shown in.
  useEffect(() => restoreActiveToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
      topOffset={insets.top + SPACING.sm}
    />
  );
}
