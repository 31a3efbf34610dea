import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { FLOATING_SHADOW, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';

const BUTTON_HEIGHT = 56;

/** The extra bottom padding that lets a list scroll its last row above the button. */
export const FLOATING_ACTION_INSET = BUTTON_HEIGHT + SCREEN_MARGIN;

interface FloatingActionButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
}

export function FloatingActionButton(props: FloatingActionButtonProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: insets.bottom + SCREEN_MARGIN }]}>
      <Button {...props} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
});
