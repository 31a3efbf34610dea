import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type PressableProps = Omit<NativePressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control. `role` defaults to `button`, and the pressed state lowers opacity. */
export function Pressable({ role = 'button', style, ...pressableProps }: PressableProps) {
  return (
    <NativePressable
      {...pressableProps}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
