import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_EXIT_DURATION_MS } from './use-sheet-presentation';

export const SHEET_ENTER_DURATION_MS = 280;

// `withTiming` skips to its end value when the system's reduced motion setting is on.
const ENTER_TIMING = { duration: SHEET_ENTER_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_DURATION_MS, easing: Easing.linear };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

export function useSheetAnimation(isOpen: boolean, onClose: () => void) {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    progress.set(isOpen ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING));
  }, [isOpen, progress]);

  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      'worklet';
      dragOffset.set(Math.max(event.translationY, 0));
    },
    onDeactivate: (event) => {
      'worklet';
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // The offset also resets after `onClose`, because the caller may keep the sheet open.
      dragOffset.set(withTiming(0));
    },
  });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get() * 4, 1),
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  function measurePanel(event: LayoutChangeEvent) {
    panelHeight.set(event.nativeEvent.layout.height);
  }

  return { dragGesture, fadeStyle, slideStyle, measurePanel };
}
