import { use, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FieldErrorContext } from './field-error-context';
import { FormScrollContext } from './form-scroll-context';
import { ScreenContext } from './screen-context';
import { useCanPinFooter } from './use-can-pin-footer';
import { useContentStyle } from './use-content-style';
import { useScrollToError } from './use-scroll-to-error';

/** Room below the caret for the rest of the input and one line of its error. */
const CARET_CLEARANCE = 48;

interface FormScrollViewProps {
  /** Each change scrolls the first `FieldError` into view. Pass `formState.submitCount`. */
  submitCount?: number;
  /** Points kept visible between the caret and the keyboard or footer. */
  caretClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FormScrollView({
  submitCount = 0,
  caretClearance = CARET_CLEARANCE,
  contentStyle,
  children,
}: FormScrollViewProps) {
  const { footerHeight } = use(ScreenContext);
  const pinnedFooterHeight = useCanPinFooter() ? footerHeight : 0;
  const baseContentStyle = useContentStyle();
  const { scrollViewRef, contentRef, registerErrorView } = useScrollToError(submitCount);
  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={pinnedFooterHeight + caretClearance}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[baseContentStyle, contentStyle]}>
        <FormScrollContext value={scrollViewRef}>
          <FieldErrorContext value={registerErrorView}>{children}</FieldErrorContext>
        </FormScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
