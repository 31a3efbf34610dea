import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { RADIUS, SPACING } from '../ui/tokens';

interface TabButtonProps {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: ViewStyle;
}

export function TabButton({ icon, label, isSelected, onPress, style }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} size={22} color={color} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.accentSubtle },
}));
