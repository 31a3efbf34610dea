import { use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenContext } from './screen-context';
import { Surface } from './surface';
import { createThemedStyles } from './theme';
import { SCREEN_MARGIN, SPACING } from './tokens';
import { useCanPinFooter } from './use-can-pin-footer';

/** The last child of a `Screen`. It stays above the home bar and, given room, the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { widthStyle, setFooterHeight } = use(ScreenContext);
  const canPinFooter = useCanPinFooter();

  useEffect(() => () => setFooterHeight?.(0), [setFooterHeight]);

  return (
    <KeyboardStickyView enabled={canPinFooter} offset={{ opened: insets.bottom }}>
      <Surface style={[styles.footer, { paddingBottom: insets.bottom }]}>
        <View
          onLayout={(event) => setFooterHeight?.(event.nativeEvent.layout.height)}
          style={[styles.content, widthStyle]}
        >
          {children}
        </View>
      </Surface>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
}));
