import { useRef } from 'react';
import { Platform, TextInput, type LayoutChangeEvent, type ScrollViewInstance } from 'react-native';

import { SPACING } from './tokens';

/** Keeps the focused input visible when the keyboard shrinks a scroll view, as Android does natively. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    const input = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
    const content = scrollViewRef.current?.getInnerViewRef();
    if (!input || !content) {
      return;
    }
    const viewportHeight = event.nativeEvent.layout.height;
    input.measureLayout(content, (_left, top, _width, height) => {
      const y = Math.max(top + height + SPACING.sm - viewportHeight, 0);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return { scrollViewRef, scrollToFocusedInput };
}
