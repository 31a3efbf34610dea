import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { ScreenContext } from './screen-context';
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
  const { widthStyle } = use(ScreenContext);
  return (
    <View style={[styles.container, { bottom: insets.bottom + SCREEN_MARGIN }]}>
      <View style={[styles.content, widthStyle]}>
        <Button {...props} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  content: { alignItems: 'flex-end', paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADIUS.full,
    boxShadow: FLOATING_SHADOW,
  },
});
