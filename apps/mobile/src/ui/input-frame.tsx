import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { useControlColor } from './surface';
import { createThemedStyles } from './theme';
import { CONTROL_HEIGHT, RADIUS } from './tokens';

interface InputFrameProps {
  icon?: LucideIcon;
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function InputFrame({ icon, focused, invalid, style, children }: InputFrameProps) {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  return (
    <View
      style={[
        styles.frame,
        { backgroundColor },
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {icon && <Icon icon={icon} color="textMuted" />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: CONTROL_HEIGHT,
    paddingStart: 14,
    paddingEnd: 14,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
