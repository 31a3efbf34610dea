import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Surface } from './surface';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { COMPACT_MAX_FONT_SCALE, RADIUS, SCREEN_MARGIN, SPACING } from './tokens';
import { useAndroidSheetKeyboard } from './use-android-sheet-keyboard';
import { useSheetAnimation } from './use-sheet-animation';
import { useWindowSizeClass } from './use-window-size-class';

const MAX_PANEL_WIDTH = 480;

interface SheetPanelProps {
  open: boolean;
  title?: string;
  fullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ open, title, fullHeight, onClose, children }: SheetPanelProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useWindowSizeClass() === 'tablet';
  const bottomInset = isCentered ? 0 : insets.bottom;
  const { dragGesture, fadeStyle, slideStyle, measurePanel } = useSheetAnimation(open, onClose);
  useAndroidSheetKeyboard();
  return (
    // On Android a modal is a separate window, outside the app's gesture root.
    <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
        <Pressable role="button" aria-label={t`Close`} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={[
          styles.container,
          isCentered && styles.centeredContainer,
          { paddingTop: insets.top },
        ]}
      >
        <Animated.View
          onLayout={measurePanel}
          style={[styles.panel, fullHeight && styles.fill, !open && styles.inert, slideStyle]}
        >
          <Surface
            style={[
              styles.surface,
              fullHeight && styles.fill,
              isCentered && styles.centeredSurface,
              { paddingBottom: bottomInset + SPACING.lg },
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {title !== undefined && (
                  <Text
                    role="heading"
                    variant="heading"
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  >
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {children}
          </Surface>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centeredContainer: { justifyContent: 'center' },
  panel: { flexShrink: 1, width: '100%', maxWidth: MAX_PANEL_WIDTH, marginTop: SPACING.xl },
  surface: { flexShrink: 1, borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  centeredSurface: {
    marginBottom: SPACING.xl,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  header: {
    gap: SPACING.lg,
    minHeight: SPACING.xxl,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
}));
