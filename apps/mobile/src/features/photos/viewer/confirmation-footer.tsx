import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../ui/button-row';
import { Footer } from '../../../ui/footer';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

interface ConfirmationFooterProps {
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

/** Not a sheet: the viewer is a modal, and iOS cannot dismiss two nested modals at once. */
export function ConfirmationFooter({ title, message, children }: ConfirmationFooterProps) {
  return (
    <Footer>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      <ButtonRow>{children}</ButtonRow>
    </Footer>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
