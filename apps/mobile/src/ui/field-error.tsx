import { use, useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { FieldErrorContext } from './field-error-context';
import { Text } from './text';
import { SPACING } from './tokens';
import { useVoiceOverAnnouncement } from './use-voice-over-announcement';

/** Renders nothing without a `message`. An enclosing `FormScrollView` scrolls to the first one. */
export function FieldError({ message }: { message?: string | null }) {
  const registerErrorView = use(FieldErrorContext);
  const viewRef = useRef<ViewInstance>(null);
  const hasMessage = Boolean(message);
  useVoiceOverAnnouncement(message);

  useEffect(() => {
    const view = viewRef.current;
    return hasMessage && view ? registerErrorView?.(view) : undefined;
  }, [hasMessage, registerErrorView]);

  if (!hasMessage) {
    return null;
  }
  return (
    <View ref={viewRef} accessible role="alert" aria-live="polite" style={styles.container}>
      <Text variant="small" color="danger">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs },
});
