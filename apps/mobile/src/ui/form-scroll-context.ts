import { createContext, type RefObject } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** The scroll view of the enclosing `FormScrollView`. */
export const FormScrollContext = createContext<RefObject<KeyboardAwareScrollViewRef | null>>({
  current: null,
});
